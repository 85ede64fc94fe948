// Group commit: requests that arrive together for one site share a transaction, and one fsync.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { writeCursor } from '../../domain/cursor.js';
import { decideBatch } from './batch.js';
import { openOutcomes } from './outcomes.js';
import { isFromLostEpoch } from './pages.js';
import { SiteLedger } from './SiteLedger.js';

const CHANGES_PER_COMMIT = 1000;

const commit = (db, siteId, requests) =>
  db.transaction().execute(async (trx) => {
    const all = requests.flatMap(({ changes }) => changes);
    const ledger = await SiteLedger.open(trx, siteId, all);
    const head = { ...ledger.site };
    const desk = { ledger, outcomes: await openOutcomes(trx, siteId, all) };
    const answers = [];
    for (const { user, changes, since } of requests) {
      // A phone that has not noticed a restore must resend its older changes first.
      const reset = isFromLostEpoch(since, head);
      const results = reset ? [] : await decideBatch(desk, user, changes);
      answers.push({ results, cursor: writeCursor(ledger.site), ...(reset && { reset }) });
    }
    await ledger.store();
    await desk.outcomes.store();
    return answers;
  });

async function answer(db, siteId, requests) {
  try {
    const answers = await commit(db, siteId, requests);
    requests.forEach((request, n) => request.resolve(answers[n]));
  } catch (error) {
    if (requests.length === 1) return requests[0].reject(error);
    // One faulty request must not fail its neighbours.
    for (const request of requests) await answer(db, siteId, [request]);
  }
}

function takeGroup(waiting) {
  let changes = 0;
  const end = waiting.findIndex(
    (request, n) => (changes += request.changes.length) > CHANGES_PER_COMMIT && n > 0,
  );
  return waiting.splice(0, end < 0 ? waiting.length : end);
}

export function createWriter(db) {
  const waitingBySite = new Map();

  async function drain(siteId, waiting) {
    while (waiting.length > 0) {
      await nextTurn();
      await answer(db, siteId, takeGroup(waiting));
    }
    waitingBySite.delete(siteId);
  }

  return (user, changes, since) =>
    new Promise((resolve, reject) => {
      const request = { user, changes, since, resolve, reject };
      if (waitingBySite.has(user.siteId)) return waitingBySite.get(user.siteId).push(request);
      waitingBySite.set(user.siteId, [request]);
      drain(user.siteId, waitingBySite.get(user.siteId));
    });
}
