// The queue as people see it: counts, marks on records, and why each change is still here.
import { TABLE_STEP } from '../../domain/tables/index.js';
import { isHandledBy, readChanges, UNDERSTOOD } from './pending.js';
import { asOneIntent, groupByRecord } from './review.js';

const STUCK_AFTER_TRIES = 5;

const markOf = ({ state, tries }) =>
  state === 'review' ? 'review' : tries >= STUCK_AFTER_TRIES ? 'stuck' : 'local';

// By change id, the colleague whose unsent work it builds on, however indirectly. The work of
// those `present` goes out by itself, so nothing waits for it.
function awaitedPeople(queued, present = []) {
  const byId = new Map(queued.map((change) => [change.id, change]));
  const awaited = new Map();
  for (const change of queued) {
    for (const earlier of change.after.flatMap((id) => byId.get(id) ?? [])) {
      const senders = [change.senderId ?? change.authorId, ...present];
      const theirs = !senders.some((id) => isHandledBy(earlier, id));
      const person = theirs ? earlier.authorId : awaited.get(earlier.id);
      if (person) awaited.set(change.id, person);
    }
  }
  return awaited;
}

/**
 * Each has a `mark`. A queued one may have `waitsFor`, a user's id, or `fromNewerApp`. Refused changes
 * to one record come as one.
 */
export async function readUnsent(tx) {
  const queued = await readChanges(tx, { where: `state = 'queued'` });
  const refused = await readChanges(tx, { where: `state = 'review' AND ${UNDERSTOOD}` });
  const awaited = awaitedPeople(queued);
  return [...queued, ...groupByRecord(refused).map(asOneIntent)]
    .sort((a, b) => a.position - b.position)
    .map((change) => ({
      ...change,
      mark: markOf(change),
      waitsFor: awaited.get(change.id) ?? null,
      fromNewerApp: change.step > TABLE_STEP,
    }));
}

export async function countBlocked(tx, userId, present) {
  const queued = await readChanges(tx, {
    columns: 'id, "after", authorId, senderId',
    where: `state = 'queued'`,
  });
  const awaited = awaitedPeople(queued, present);
  return queued.filter((change) => isHandledBy(change, userId) && awaited.has(change.id)).length;
}

// By record id. A record with no mark is synced. A new job's mark stands for its stages and history.
export async function readMarks(tx) {
  const rows = await tx.all(`
    SELECT recordId, state, tries FROM savedChanges WHERE state IN ('queued', 'review')
    UNION ALL SELECT touches.recordId, state, tries FROM touches
      JOIN savedChanges ON id = changeId WHERE effect = 'created' AND +state = 'queued'
      AND touches.recordId != savedChanges.recordId AND touches.entity NOT IN ('stage', 'historyEvent')`);
  const marks = new Map();
  for (const row of rows)
    if (marks.get(row.recordId) !== 'review') marks.set(row.recordId, markOf(row));
  return marks;
}

// The gravest mark among everything unsent on one job.
export async function readJobMark(tx, jobId) {
  const [worst] = await tx.all(
    `SELECT state, tries FROM savedChanges WHERE state IN ('queued', 'review') AND lane = ?
     ORDER BY state = 'review' DESC, tries DESC LIMIT 1`,
    jobId,
  );
  return worst ? markOf(worst) : 'synced';
}

export async function countUnsent(tx, userId) {
  const [counts] = await tx.all(
    `SELECT count(*) FILTER (WHERE mine AND state = 'queued') AS queued,
       count(*) FILTER (WHERE mine AND state = 'queued' AND tries >= ?) AS stuck,
       count(DISTINCT card) FILTER (WHERE mine AND state = 'review' AND ${UNDERSTOOD}) AS review,
       count(*) FILTER (WHERE NOT mine) AS others
     FROM (SELECT ? IN (authorId, coalesce(senderId, '')) AS mine, state, tries, step,
         authorId || entity || recordId AS card
       FROM savedChanges WHERE state IN ('queued', 'review'))`,
    STUCK_AFTER_TRIES,
    userId,
  );
  return counts;
}
