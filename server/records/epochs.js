// Tells whether a cursor belongs to this database's past, or to one that a restore has undone.
//
// An epoch is an unbroken run of one process's writes to a site. Whatever puts older data back, the
// next write starts a new epoch, so a sequence number is never used twice under one name.
import { randomUUID } from 'node:crypto';
import { writeCursor } from '../../domain/cursor.js';

const leftAt = new Map();

/** The epoch in which to write to `site`, which is locked. */
export async function epochFor(trx, siteId, site) {
  if (leftAt.get(siteId) === writeCursor(site)) return site.epoch;
  const epoch = randomUUID();
  const ended = { siteId, id: site.epoch, lastSeq: site.seq };
  await trx.insertInto('pastEpochs').values(ended).execute();
  await trx.updateTable('sites').set({ epoch }).where('id', '=', siteId).execute();
  return epoch;
}

export const leaveEpoch = (siteId, site) => leftAt.set(siteId, writeCursor(site));

export async function isUndone(db, siteId, site, cursor) {
  if (!cursor) return false;
  if (cursor.epoch === site.epoch) return cursor.seq > site.seq;
  const past = await db
    .selectFrom('pastEpochs')
    .select('lastSeq')
    .where('siteId', '=', siteId)
    .where('id', '=', cursor.epoch)
    .executeTakeFirst();
  return !past || cursor.seq > past.lastSeq;
}
