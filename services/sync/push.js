// Sends the signed-in person's queued changes, a batch at a time.
import { readCursor } from '../../domain/cursor.js';
import { ruleWords } from '../../locales/workflow.js';
import { Unreachable } from '../api/client.js';
import { startOver } from '../store/inbox.js';
import { countTry, nextBatch, settleBatch } from '../store/outbox.js';

const PUSH_TIMEOUT_MS = 60_000;

const idsOf = (changes) => changes.map(({ id }) => id);
const isRefusal = ({ status, final }) => status >= 400 && status < 500 && final !== false;
const isUndecided = (result) => result.status >= 300 && !isRefusal(result);

async function post(api, { changes, since }) {
  const wire = changes.map(({ id, entity, op, payload, after, at, seenAt, resent }) => ({
    ...{ id, entity, op, payload, after, at },
    ...(seenAt && { seenAt }),
    ...(resent && { resent }),
  }));
  // The next pull brings the saved records.
  const body = { since, brief: true, changes: wire };
  const answer = await api.post('/changes', body, { timeout: PUSH_TIMEOUT_MS });
  const whole = answer.reset || changes.every(({ id }, n) => answer.results?.[n]?.id === id);
  if (!whole || !readCursor(answer.cursor)) throw new Unreachable();
  return answer;
}

// The whole request failed, which says nothing about any one change: all stay queued.
async function onFailure({ store, backOff, isOnline }, changes, error) {
  const signedOut = error.status === 401 || error.status === 403;
  if (signedOut || (error instanceof Unreachable && !isOnline())) throw error;
  await store.connection.write((tx) => countTry(tx, idsOf(changes), error.message));
  backOff.failed(changes, { suspect: !(error instanceof Unreachable) && error.status !== 429 });
  if (error instanceof Unreachable) throw error;
}

async function onResults({ store, backOff, onRefused }, changes, { results, cursor }) {
  const accepted = idsOf(results.filter(({ status }) => status < 300));
  const refused = results.filter(isRefusal);
  const waiting = changes.filter((_, n) => isUndecided(results[n]));
  await store.connection.write(async (tx) => {
    await settleBatch(tx, { accepted, refused, cursor, now: store.now() });
    await countTry(tx, idsOf(waiting), ruleWords.awaitingResend);
  });
  for (const { lane } of changes) backOff.cleared(lane);
  backOff.failed(waiting);
  if (refused.length > 0) onRefused?.(refused);
}

export async function push(link) {
  const { store, api, userId, backOff } = link;
  // Each change goes once a round, however long the round takes.
  const tried = new Set();
  const mayGo = (lane, leader) => !tried.has(lane) && backOff.mayGo(lane, leader);
  while (!link.stopped) {
    const batch = await store.connection.read((tx) => nextBatch(tx, userId, mayGo, store.now()));
    const { changes } = batch;
    if (changes.length === 0) return;
    let answer;
    try {
      answer = await post(api, batch);
    } catch (error) {
      await onFailure(link, changes, error);
    }
    if (answer?.reset) {
      await store.connection.write((tx) => startOver(tx, answer.cursor, store.now()));
      continue;
    }
    if (answer) await onResults(link, changes, answer);
    changes.forEach(({ lane }, n) => {
      const result = answer?.results[n];
      if (!result || isUndecided(result)) tried.add(lane);
    });
  }
}
