// Group commit: requests that arrive together for one site share a transaction, and one fsync.
// A request that takes long is committed in parts, and others get their turn in between.
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { writeCursor } from '../../domain/cursor.js';
import { startSeries } from '../../domain/rules/decide.js';
import { decideBatch } from './batch.js';
import { isUndone } from './epochs.js';
import { openOutcomes, trimOutcomes } from './outcomes.js';
import { SiteTransaction } from './SiteTransaction.js';

const CHANGES_PER_COMMIT = 1000;
const TURN_MS = 150;
// A request needs several rounds of the event loop to get as far as the line.
const BREATH_MS = 20;
const TRIM_EVERY_MS = 60_000;

// Answers how far it got with each request that it reached.
async function commit(trx, line, requests) {
  const { siteId } = line;
  const all = requests.flatMap(({ changes, results }) => changes.slice(results.length));
  const site = await SiteTransaction.open(trx, siteId, all);
  const [now, started] = [line.now(), performance.now()];
  const desk = {
    site,
    now,
    series: startSeries(site, (writes) => site.accept(writes)),
    outcomes: await openOutcomes(trx, siteId, all, now),
    isOverTime: () => performance.now() - started > TURN_MS,
  };
  const steps = [];
  for (const request of requests) {
    // A phone that has not noticed a restore must resend its older changes first.
    const reset = await isUndone(trx, siteId, site.start, request.since);
    steps.push(reset ? { results: [], reset } : await decideBatch(desk, request));
    if (desk.isOverTime()) break;
  }
  await desk.series.finish();
  await site.store();
  await desk.outcomes.store();
  if (!(Math.abs(now - line.trimmedAt) < TRIM_EVERY_MS)) {
    await trimOutcomes(trx, siteId, (line.trimmedAt = now));
  }
  return { steps, cursor: writeCursor(site.site) };
}

async function answer(db, line, requests) {
  try {
    const { steps, cursor } = await db.transaction().execute((trx) => commit(trx, line, requests));
    line.waiting.unshift(...requests.slice(steps.length));
    for (const [n, step] of steps.entries()) {
      const { changes, results, reset, resolve } = Object.assign(requests[n], step);
      if (reset || results.length === changes.length) resolve({ results, cursor, reset });
      else await pause(BREATH_MS).then(() => line.waiting.push(requests[n]));
    }
  } catch (error) {
    if (requests.length === 1) return requests[0].reject(error);
    // One faulty request must not fail its neighbours.
    for (const request of requests) await answer(db, line, [request]);
  }
}

function takeGroup(waiting) {
  let changes = 0;
  const end = waiting.findIndex(
    (request, n) => (changes += request.changes.length) > CHANGES_PER_COMMIT && n > 0,
  );
  return waiting.splice(0, end < 0 ? waiting.length : end);
}

async function drain(db, line) {
  line.busy = true;
  while (line.waiting.length > 0) {
    await nextTurn();
    await answer(db, line, takeGroup(line.waiting));
  }
  line.busy = false;
}

/** A request is { user, changes }, and may have `since`, `brief` and `unrepeatable`. */
export function createWriter(db, now = () => Date.now()) {
  const lines = new Map();

  return (request) =>
    new Promise((resolve, reject) => {
      const { siteId } = request.user;
      if (!lines.has(siteId)) lines.set(siteId, { siteId, now, waiting: [], busy: false });
      const line = lines.get(siteId);
      line.waiting.push({ ...request, results: [], undecided: [], resolve, reject });
      if (!line.busy) drain(db, line);
    });
}
