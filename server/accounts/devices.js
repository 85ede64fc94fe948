// The devices on which a site's people are signed in, as each last described itself.
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { digest } from './digest.js';
import { logAccountEvent } from './events.js';
import { LIFETIME, sessionEnded } from './sessions.js';

export async function noteDevice(trx, token, { id, ...facts }) {
  const session = await trx
    .selectFrom('tokens')
    .select('sessionId')
    .where('hash', '=', digest(token))
    .executeTakeFirst();
  if (!session) throw sessionEnded();
  const report = { ...facts, deviceId: id, at: Date.now() };
  await trx
    .insertInto('deviceReports')
    .values({ ...session, ...report })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(report))
    .execute();
}

/** Those of one site that can still be renewed, the last to be heard from first. */
async function sessionsOf(db, siteId) {
  const rows = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .leftJoin('deviceReports', 'deviceReports.sessionId', 'tokens.sessionId')
    .select(['tokens.sessionId', 'userId', 'users.name as userName', 'expiresAt'])
    .select(['deviceId', 'deviceReports.name', 'release', 'unsent', 'at'])
    .where('siteId', '=', siteId)
    .where('kind', '=', 'refresh')
    .where('expiresAt', '>', Date.now())
    .orderBy('expiresAt')
    .execute();
  // A session that has never reported, as 0.1.0's do not, counts as a device of its own.
  const asSession = ({ deviceId, at, expiresAt, ...row }) => ({
    ...row,
    deviceId: deviceId ?? row.sessionId,
    at: at ?? expiresAt - LIFETIME.refresh,
  });
  const newest = new Map(rows.map((row) => [row.sessionId, asSession(row)]));
  return [...newest.values()].sort((a, b) => b.at - a.at);
}

export async function listDevices(db, siteId) {
  const devices = new Map();
  for (const session of await sessionsOf(db, siteId)) {
    const { deviceId: id, name, release, unsent, at, userId, userName } = session;
    const lastSyncAt = new Date(at).toISOString();
    if (!devices.has(id)) devices.set(id, { id, name, release, unsent, lastSyncAt, users: [] });
    const { users } = devices.get(id);
    if (!users.some((user) => user.id === userId)) users.push({ id: userId, name: userName });
  }
  for (const { users } of devices.values()) users.sort((a, b) => a.name.localeCompare(b.name));
  return [...devices.values()];
}

export async function signOutDevice(trx, id, by) {
  const sessions = (await sessionsOf(trx, by.siteId)).filter(({ deviceId }) => deviceId === id);
  if (sessions.length === 0) throw new Refusal(404, 'not_found', accountWords.noSuchDevice);
  for (const { sessionId, userId, name } of sessions) {
    await trx.deleteFrom('tokens').where('sessionId', '=', sessionId).execute();
    const user = { id: userId, siteId: by.siteId };
    await logAccountEvent(trx, { user, by, action: 'signed_out', detail: name });
  }
}
