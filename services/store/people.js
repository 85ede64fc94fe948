// Who uses this phone, and what becomes of the work of someone who has left it.
import { SUPERVISORS } from '../../domain/roles.js';
import { refuse, wrongRole } from '../../domain/rules/guards.js';
import { forgetRecords } from './inbox.js';
import { readValue, writeValue } from './keyValues.js';
import { refuseChanges } from './outbox.js';
import { dropFromReview, QUEUE_TOPIC, readChanges } from './pending.js';

const UNSENT_BY = `state IN ('queued', 'review') AND authorId = ?`;

// Release 0.1.0 kept no list, but its queue names whoever saved lately.
const readUsers = async (tx) =>
  (await readValue(tx, 'users')) ??
  (await tx.all('SELECT DISTINCT authorId FROM savedChanges')).map(({ authorId }) => authorId);

export const admit = async (tx, userId) =>
  writeValue(tx, 'users', [...new Set([...(await readUsers(tx)), userId])]);

/** Their unsent work is kept, and marked for the history. True if the records were removed. */
export async function endAccess(tx, userId) {
  const users = (await readUsers(tx)).filter((id) => id !== userId);
  await writeValue(tx, 'users', users);
  await tx.run(
    `UPDATE savedChanges SET lapsed = 1 WHERE state = 'queued' AND authorId = ?`,
    userId,
  );
  await tx.run(`UPDATE savedChanges SET senderId = NULL WHERE senderId = ?`, userId);
  if (users.length === 0) await forgetRecords(tx);
  return users.length === 0;
}

export async function sendFor(tx, supervisor, authorId) {
  refuse(wrongRole(supervisor, SUPERVISORS));
  await tx.run(`UPDATE savedChanges SET senderId = ? WHERE ${UNSENT_BY}`, supervisor.id, authorId);
  tx.changed.add(QUEUE_TOPIC);
}

export async function discardFor(tx, supervisor, authorId) {
  refuse(wrongRole(supervisor, SUPERVISORS));
  const theirs = await readChanges(tx, { columns: 'id', where: UNSENT_BY }, authorId);
  await refuseChanges(
    tx,
    theirs.map(({ id }) => ({ id, code: 'discarded', message: null })),
  );
  await dropFromReview(
    tx,
    theirs.map(({ id }) => id),
  );
}
