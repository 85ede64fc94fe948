// The account log: who added whom, who changed a role, and who issued a code.
import { v7 as orderedUuid } from 'uuid';

const SHOWN = 200;

/** `by` is left out for what the server or its command line did. */
export const logAccountEvent = (trx, { user, by, action, detail }) =>
  trx
    .insertInto('accountEvents')
    .values({
      id: orderedUuid(),
      siteId: user.siteId,
      userId: user.id,
      byUserId: by?.id,
      action,
      detail,
      at: new Date().toISOString(),
    })
    .execute();

export const listAccountEvents = (db, siteId) =>
  db
    .selectFrom('accountEvents')
    .select(['id', 'userId', 'byUserId', 'action', 'detail', 'at'])
    .where('siteId', '=', siteId)
    .orderBy('id', 'desc')
    .limit(SHOWN)
    .execute();

/** Newest first. Every change of role is logged, so each starts from the one before it. */
export async function listRoleChanges(db, siteId) {
  const events = await db
    .selectFrom('accountEvents')
    .select(['id', 'userId', 'byUserId', 'detail as to', 'at'])
    .where('siteId', '=', siteId)
    .where('action', '=', 'role_set')
    .orderBy('id')
    .execute();
  const roles = new Map();
  for (const event of events) {
    event.from = roles.get(event.userId) ?? null;
    roles.set(event.userId, event.to);
  }
  return events.reverse();
}
