// Group commit: requests that arrive together for one site share a transaction, and one fsync.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { writeCursor } from '../../domain/cursor.js';
import { decideBatch } from './batch.js';
import { openOutcomes } from './outcomes.js';
import { isFromLostEpoch } from './pages.js';
import { RecentCards } from './RecentCards.js';
import { SiteTransaction } from './SiteTransaction.js';

const CHANGES_PER_COMMIT = 1000;

const commit = (db, { siteId, recentCards }, requests) =>
  db.transaction().execute(async (trx) => {
    const all = requests.flatMap(({ changes }) => changes);
    const buffer = await SiteTransaction.open(trx, siteId, { changes: all, recentCards });
    const head = { ...buffer.site };
    const desk = { buffer, outcomes: await openOutcomes(trx, siteId, all) };
    const answers = [];
    for (const { user, changes, since } of requests) {
      // A phone that has not noticed a restore must resend its older changes first.
      const reset = isFromLostEpoch(since, head);
      const results = reset ? [] : await decideBatch(desk, user, changes);
      answers.push({ results, cursor: writeCursor(buffer.site), ...(reset && { reset }) });
    }
    await buffer.store();
    await desk.outcomes.store();
    return { answers, buffer };
  });

async function answer(db, line, requests) {
  try {
    const { answers, buffer } = await commit(db, line, requests);
    line.recentCards.follow(buffer);
    requests.forEach((request, n) => request.resolve(answers[n]));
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

export function createWriter(db) {
  const lines = new Map();

  return (user, changes, since) =>
    new Promise((resolve, reject) => {
      const { siteId } = user;
      if (!lines.has(siteId)) {
        lines.set(siteId, { siteId, waiting: [], busy: false, recentCards: new RecentCards() });
      }
      const line = lines.get(siteId);
      line.waiting.push({ user, changes, since, resolve, reject });
      if (!line.busy) drain(db, line);
    });
}
