// The PendingChange table. A change's `state` is one of:
//   queued  not yet accepted by the server
//   sent    accepted, and laid over the tables until a pull brings its rows
//   done    kept for a while, in case the server is restored from a backup
//   review  refused, and waiting for its author to apply it again or discard it
import { asList, IN_LIST } from './connection.js';

export const QUEUE_TOPIC = 'queue';
const STUCK_AFTER_TRIES = 5;

const JSON_COLUMNS = ['payload', 'after', 'patch'];

export async function readChanges(tx, { columns = '*', where }, ...values) {
  const sql = `SELECT ${columns} FROM pendingChanges WHERE ${where} ORDER BY position`;
  const changes = await tx.all(sql, ...values);
  for (const change of changes) {
    for (const name of JSON_COLUMNS) if (change[name]) change[name] = JSON.parse(change[name]);
  }
  return changes;
}

export async function queueChange(tx, row) {
  const names = Object.keys(row);
  await tx.run(
    `INSERT INTO pendingChanges (state, "${names.join('","')}")
     VALUES ('queued', ${names.map(() => '?')})`,
    ...Object.values(row),
  );
  tx.changed.add(QUEUE_TOPIC);
}

export async function updateChanges(tx, ids, { set, state }, ...values) {
  if (ids.length === 0) return;
  const sql = `UPDATE pendingChanges SET ${set} WHERE id ${IN_LIST} AND +state = '${state}'`;
  await tx.run(sql, ...values, asList(ids));
  tx.changed.add(QUEUE_TOPIC);
}

export async function dropFromReview(tx, ids) {
  await tx.run(`DELETE FROM pendingChanges WHERE id ${IN_LIST} AND +state = 'review'`, asList(ids));
  tx.changed.add(QUEUE_TOPIC);
}

// The changes in `candidates` that build on any of `ids`, however indirectly.
export function dependentsOf(ids, candidates) {
  const roots = new Set(ids);
  return candidates.filter(
    ({ id, after }) =>
      !roots.has(id) && after.some((earlier) => roots.has(earlier)) && roots.add(id),
  );
}

const markOf = ({ state, tries }) =>
  state === 'review' ? 'review' : tries >= STUCK_AFTER_TRIES ? 'stuck' : 'local';

export async function readUnsent(tx) {
  const changes = await readChanges(tx, { where: `state IN ('queued', 'review')` });
  return changes.map((change) => ({ ...change, mark: markOf(change) }));
}

// By record id. A record with no mark is synced.
export async function readMarks(tx) {
  const rows = await tx.all(`
    SELECT recordId, state, tries FROM pendingChanges WHERE state IN ('queued', 'review')
    UNION ALL SELECT touches.recordId, state, tries FROM touches
      JOIN pendingChanges ON id = changeId WHERE effect = 'created' AND +state = 'queued'`);
  const marks = new Map();
  for (const row of rows)
    if (marks.get(row.recordId) !== 'review') marks.set(row.recordId, markOf(row));
  return marks;
}

// The gravest mark among everything unsent on one job.
export async function readJobMark(tx, jobId) {
  const [worst] = await tx.all(
    `SELECT state, tries FROM pendingChanges WHERE state IN ('queued', 'review') AND lane = ?
     ORDER BY state = 'review' DESC, tries DESC LIMIT 1`,
    jobId,
  );
  return worst ? markOf(worst) : 'synced';
}

export async function countUnsent(tx, userId) {
  const [counts] = await tx.all(
    `SELECT count(*) FILTER (WHERE mine AND state = 'queued') AS queued,
       count(*) FILTER (WHERE mine AND state = 'queued' AND tries >= ?) AS stuck,
       count(*) FILTER (WHERE mine AND state = 'review') AS review,
       count(*) FILTER (WHERE NOT mine) AS others
     FROM (SELECT authorId = ? AS mine, state, tries FROM pendingChanges
       WHERE state IN ('queued', 'review'))`,
    STUCK_AFTER_TRIES,
    userId,
  );
  return counts;
}
