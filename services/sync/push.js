// Sends one person's queued changes, a batch at a time.
import { readCursor } from '../../domain/cursor.js';
import { TABLE_STEP } from '../../domain/tables/index.js';
import { ruleWords } from '../../locales/workflow.js';
import { Unreachable } from '../api/client.js';
import { startOver } from '../store/inbox.js';
import { countTry, nextBatch, settleBatch } from '../store/outbox.js';
import { contact } from './contact.js';

const PUSH_TIMEOUT_MS = 60_000;

const idsOf = (changes) => changes.map(({ id }) => id);
const isRefusal = ({ status, final }) => status >= 400 && status < 500 && final !== false;
const isUndecided = (result) => result.status >= 300 && !isRefusal(result);

const onWire =
  (userId) =>
  ({ id, entity, op, payload, after, at, seenAt, saw, ...rest }) => ({
    ...{ id, entity, op, payload, after, at },
    ...(seenAt && { seenAt }),
    ...(saw && { saw }),
    ...(rest.resent && { resent: true }),
    ...(rest.lapsed && { lapsed: true }),
    ...(rest.authorId !== userId && { author: { id: rest.authorId, role: rest.authorRole } }),
  });

async function post({ api, userId }, { changes, newest }) {
  // The next pull brings the saved records.
  const body = {
    step: TABLE_STEP,
    since: newest,
    brief: true,
    changes: changes.map(onWire(userId)),
  };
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

async function onResults({ store, userId, backOff, onRefused }, changes, { results, cursor }) {
  const accepted = idsOf(results.filter(({ status }) => status < 300));
  const refused = results.filter(isRefusal);
  const waiting = changes.filter((_, n) => isUndecided(results[n]));
  await store.connection.write(async (tx) => {
    await settleBatch(tx, { accepted, refused, cursor, now: store.clock.latest() });
    await countTry(tx, idsOf(waiting), ruleWords.awaitingResend);
  });
  for (const { lane } of changes) backOff.cleared(lane);
  backOff.failed(waiting);
  if (refused.length > 0) onRefused?.(refused, userId);
  return accepted.length > 0;
}

/** `sent` if any was accepted. Not `ready` if changes wait because the server is not known to have the tables for them. */
export async function push(link) {
  const { store, userId, backOff } = link;
  // Each change goes once a round, however long the round takes.
  const tried = new Set();
  const mayGo = (lane, leader) => !tried.has(lane) && backOff.mayGo(lane, leader);
  let sent = false;
  while (!link.stopped) {
    const batch = await store.connection.read((tx) => nextBatch(tx, userId, mayGo, store.now()));
    const { changes } = batch;
    if (changes.length === 0) break;
    if (!(batch.serverStep >= TABLE_STEP)) return { ready: false, sent };
    let answer;
    try {
      answer = await contact(link, () => post(link, batch));
    } catch (error) {
      if (error.code === 'server_behind') return { ready: false, sent };
      await onFailure(link, changes, error);
    }
    if (answer?.reset) {
      await store.connection.write((tx) => startOver(tx, answer.cursor, store.now()));
      continue;
    }
    if (answer && (await onResults(link, changes, answer))) sent = true;
    changes.forEach(({ lane }, n) => {
      const result = answer?.results[n];
      if (!result || isUndecided(result)) tried.add(lane);
    });
  }
  return { ready: true, sent };
}
