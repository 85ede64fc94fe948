// Sessions: opaque tokens that are looked up on each request, so a change of role applies at once.
import { randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { runCompiled } from '../database/compiled.js';
import { inList, listParameter } from '../database/lists.js';
import { digest } from './digest.js';

const HOUR = 3_600_000;
export const LIFETIME = { access: 12 * HOUR, refresh: 60 * 24 * HOUR };
// A spent refresh token works this much longer, for a phone that never got the reply.
const GRACE = 120_000;

export const sessionEnded = () => new Refusal(401, 'unauthorized', accountWords.sessionEnded);

export async function startSession(trx, user, sessionId = randomUUID()) {
  const now = Date.now();
  const [token, refreshToken] = [0, 1].map(() => randomBytes(32).toString('base64url'));
  const row = (kind, secret) => ({
    hash: digest(secret),
    kind,
    sessionId,
    userId: user.id,
    expiresAt: now + LIFETIME[kind],
  });
  await trx.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
  await trx
    .insertInto('tokens')
    .values([row('access', token), row('refresh', refreshToken)])
    .execute();
  await trx
    .deleteFrom('deviceReports')
    .where('at', '<=', now - LIFETIME.refresh)
    .where('sessionId', 'not in', trx.selectFrom('tokens').select('sessionId'))
    .execute();
  return { token, refreshToken, user };
}

const holders = (db, [kind, now]) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['id', 'email', 'name', 'role', 'siteId'])
    .where('kind', '=', kind)
    .where('expiresAt', '>', now);

/** The user of each token, in their order, or undefined where it is not valid. */
export async function usersOfTokens(db, tokens) {
  const hashes = tokens.map(digest);
  const values = ['access', Date.now(), listParameter(db, hashes)];
  const rows = await runCompiled(db, 'users of tokens', values, () =>
    holders(db, values)
      .select('hash')
      .where(inList(db, 'hash', values[2])),
  );
  const users = new Map(rows.map(({ hash, ...user }) => [hash, user]));
  return hashes.map((hash) => users.get(hash));
}

export async function refreshSession(trx, refreshToken) {
  const found = await holders(trx, ['refresh', Date.now()])
    .select('sessionId')
    .where('hash', '=', digest(refreshToken))
    .executeTakeFirst();
  if (!found) throw sessionEnded();
  const { sessionId, ...user } = found;
  const graceEnds = Date.now() + GRACE;
  await trx
    .updateTable('tokens')
    .set({ expiresAt: graceEnds })
    .where('hash', '=', digest(refreshToken))
    .where('expiresAt', '>', graceEnds)
    .execute();
  return startSession(trx, user, sessionId);
}

export async function endSession(trx, refreshToken) {
  const session = trx
    .selectFrom('tokens')
    .select('sessionId')
    .where('hash', '=', digest(refreshToken));
  await trx.deleteFrom('tokens').where('sessionId', 'in', session).execute();
}
