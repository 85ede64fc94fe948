// The queue as the sender sees it: what may go next, and what became of it.
import { readCursor } from '../../domain/cursor.js';
import { LIMITS } from '../../domain/limits.js';
import { ruleWords } from '../../locales/workflow.js';
import { asList, IN_LIST } from './connection.js';
import { dependentsOf, isHandledBy, readChanges, UNDERSTOOD, updateChanges } from './pending.js';
import { hearOf, readPlace } from './place.js';
import { underPredictions } from './prediction.js';

// Small enough to get through a weak signal before the time-out.
const BATCH_BYTES = 1024 * 1024;
const BYTES_PER_ID = 40;
const RESEND_PATIENCE_MS = 24 * 60 * 60 * 1000;

const HEAD = `id, lane, authorId, senderId, "after", size, urgent, resentAt, ${UNDERSTOOD} AS understood`;
const queuedHeads = (tx, most) =>
  readChanges(tx, { columns: HEAD, where: `state = 'queued'`, most });

// A person's changes keep their order within a lane, and wait for those they build on. One that waits
// for a colleague, who may never come back, holds up only what builds on it.
function pick(queued, userId, mayGo) {
  const notOurs = queued.filter((change) => !isHandledBy(change, userId) || !change.understood);
  const waiting = new Set(queued.map(({ id }) => id));
  const ids = notOurs.map(({ id }) => id);
  const setAside = new Set([...ids, ...dependentsOf(ids, queued).map(({ id }) => id)]);
  const heldLanes = new Set();
  const picked = [];
  let bytes = 0;
  for (const change of queued) {
    if (setAside.has(change.id)) continue;
    // A resend is history, and keeps its place.
    const passes = change.urgent && !change.resentAt;
    if (heldLanes.has(change.lane) && !passes) continue;
    if (change.after.some((id) => waiting.has(id)) || !mayGo(change.lane, picked[0]?.lane)) {
      heldLanes.add(change.lane);
      continue;
    }
    bytes += change.size + change.after.length * BYTES_PER_ID;
    if (picked.length > 0 && bytes > BATCH_BYTES) break;
    waiting.delete(change.id);
    if (picked.push(change) === LIMITS.changesPerBatch) break;
  }
  return picked;
}

const SENT =
  'id, entity, op, payload, "after", at, seenAt, saw, lapsed, authorId, authorRole, lane, tries, resentAt';

export async function nextBatch(tx, userId, mayGo, now) {
  // The front of a long queue usually fills a batch, and then the rest need not be read.
  const front = await queuedHeads(tx, LIMITS.changesPerBatch);
  let picked = pick(front, userId, mayGo);
  if (front.length === LIMITS.changesPerBatch && picked.length < front.length) {
    picked = pick(await queuedHeads(tx), userId, mayGo);
  }
  const ids = picked.map(({ id }) => id);
  if (ids.length === 0) return { changes: [] };
  const changes = await readChanges(tx, { columns: SENT, where: `id ${IN_LIST}` }, asList(ids));
  for (const change of changes) {
    change.resent = change.resentAt !== null && now - change.resentAt < RESEND_PATIENCE_MS;
  }
  return { changes, ...(await readPlace(tx)) };
}

/** Queued changes that none of the users `present` can send. */
export async function leftBehind(tx, present) {
  const queued = await readChanges(
    tx,
    {
      columns: 'id, authorId, senderId, resentAt',
      where: `state = 'queued' AND authorId NOT ${IN_LIST}`,
    },
    asList(present),
  );
  return queued.filter(({ senderId }) => !present.includes(senderId));
}

export const countTry = (tx, ids, message) =>
  updateChanges(tx, ids, { set: 'tries = tries + 1, message = ?', state: 'queued' }, message);

const sendToReview = (tx, ids, { code, message }) =>
  updateChanges(
    tx,
    ids,
    { set: `state = 'review', code = ?, message = ?`, state: 'queued' },
    code,
    message,
  );

/** `refused` are { id, code, message }. Whatever builds on one of them follows it to review. */
export async function refuseChanges(tx, refused) {
  if (refused.length === 0) return;
  const queued = await queuedHeads(tx);
  const refusedIds = refused.map(({ id }) => id);
  const dependents = dependentsOf(refusedIds, queued).map(({ id }) => id);
  for (const result of refused) await sendToReview(tx, [result.id], result);
  await sendToReview(tx, dependents, {
    code: 'earlier_refused',
    message: ruleWords.earlierRefused,
  });
  const leaving = new Set([...refusedIds, ...dependents]);
  await underPredictions(tx, () =>
    queued.filter(({ id }) => leaving.has(id)).map(({ lane }) => lane),
  );
}

export async function settleBatch(tx, { accepted, refused, cursor, now }) {
  await hearOf(tx, cursor);
  const sent = { set: `state = 'sent', visibleAt = ?, settledAt = ?`, state: 'queued' };
  await updateChanges(tx, accepted, sent, readCursor(cursor).seq, now);
  await refuseChanges(tx, refused);
}
