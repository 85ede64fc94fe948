// The queue, which the specification calls PendingChange. A change's `state` is one of:
//   queued  not yet accepted by the server
//   sent    accepted, and laid over the tables until a pull brings its rows
//   done    kept for a while, in case the server is restored from a backup
//   review  refused, and waiting for its author to apply it again or discard it
import { TABLE_STEP } from '../../domain/tables/index.js';
import { asList, IN_LIST, insertAll } from './connection.js';

export const QUEUE_TOPIC = 'queue';

// What a newer app saved, before a rollback, is kept untouched until that app is back.
export const UNDERSTOOD = `coalesce(step, 0) <= ${TABLE_STEP}`;

const JSON_COLUMNS = ['payload', 'after', 'patch', 'saw', 'base'];

export async function readChanges(tx, { columns = '*', where, most = -1 }, ...values) {
  const sql = `SELECT ${columns} FROM savedChanges WHERE ${where} ORDER BY position LIMIT ${most}`;
  const changes = await tx.all(sql, ...values);
  for (const change of changes) {
    for (const name of JSON_COLUMNS) if (change[name]) change[name] = JSON.parse(change[name]);
  }
  return changes;
}

/** `changes` all have the same columns. */
export async function queueChanges(tx, changes) {
  const columns = ['state', 'step', ...Object.keys(changes[0])];
  const rows = changes.map((change) => ['queued', TABLE_STEP, ...Object.values(change)]);
  await insertAll(tx, 'INSERT', 'savedChanges', columns, rows);
  tx.changed.add(QUEUE_TOPIC);
}

export async function updateChanges(tx, ids, { set, state }, ...values) {
  if (ids.length === 0) return;
  const sql = `UPDATE savedChanges SET ${set} WHERE id ${IN_LIST} AND +state = '${state}'`;
  await tx.run(sql, ...values, asList(ids));
  tx.changed.add(QUEUE_TOPIC);
}

export async function dropFromReview(tx, ids) {
  await tx.run(`DELETE FROM savedChanges WHERE id ${IN_LIST} AND +state = 'review'`, asList(ids));
  tx.changed.add(QUEUE_TOPIC);
}

/** Theirs to send and to review: their own, and what they took over as a supervisor. */
export const isHandledBy = (change, userId) =>
  change.authorId === userId || change.senderId === userId;

// The changes in `candidates` that build on any of `ids`, however indirectly.
export function dependentsOf(ids, candidates) {
  const roots = new Set(ids);
  return candidates.filter(
    ({ id, after }) =>
      !roots.has(id) && after.some((earlier) => roots.has(earlier)) && roots.add(id),
  );
}
