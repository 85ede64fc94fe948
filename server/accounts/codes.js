// One-time sign-in codes: making them, limiting requests, and checking a guess.
import { randomInt } from 'node:crypto';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { digest } from './digest.js';

export const CODE_MINUTES = 10;
const GUESSES = 5;
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
// With five guesses a code, a stranger gets 100 tries in a million a day.
const REQUEST_LIMITS = [
  { within: DAY, most: 20 },
  { within: 15 * MINUTE, most: 5 },
];

export const drawCode = () => String(randomInt(1_000_000)).padStart(6, '0');

/**
 * An address holds one code of each `source`, 'requested' or 'issued', so that asking for a mail
 * does not cancel the code that a supervisor has just read out.
 */
export async function makeCode(trx, email, source, code = drawCode()) {
  const expiresAt = Date.now() + CODE_MINUTES * MINUTE;
  const fresh = { hash: digest(`${email} ${code}`), guesses: 0, expiresAt };
  await trx.deleteFrom('signInCodes').where('expiresAt', '<=', Date.now()).execute();
  await trx
    .insertInto('signInCodes')
    .values({ email, source, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'source']).doUpdateSet(fresh))
    .execute();
  return { code, expiresAt: new Date(expiresAt).toISOString() };
}

export async function countCodeRequest(trx, email) {
  const now = Date.now();
  await trx
    .deleteFrom('codeRequests')
    .where('at', '<=', now - DAY)
    .execute();
  const earlier = await trx
    .selectFrom('codeRequests')
    .select('at')
    .where('email', '=', email)
    .orderBy('at', 'desc')
    .execute();
  for (const { within, most } of REQUEST_LIMITS) {
    const wait = (earlier[most - 1]?.at ?? -Infinity) + within - now;
    if (wait <= 0) continue;
    throw new Refusal(429, 'too_many_codes', accountWords.tooManyCodes(Math.ceil(wait / MINUTE)), {
      retryAfter: Math.ceil(wait / 1000),
    });
  }
  // No two of an address share a time, so that one can be forgotten without the other.
  const request = { email, at: now };
  while (earlier.some(({ at }) => at === request.at)) request.at -= 1;
  await trx.insertInto('codeRequests').values(request).execute();
  return request;
}

export const forgetCodeRequest = (trx, request) =>
  trx
    .deleteFrom('codeRequests')
    .where((eb) => eb.and(request))
    .execute();

/** Answers false rather than throwing, because a rollback would forget the wrong guess. */
export async function spendCode(trx, email, code) {
  const live = await trx
    .updateTable('signInCodes')
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('email', '=', email)
    .where('guesses', '<', GUESSES)
    .where('expiresAt', '>', Date.now())
    .returning('hash')
    .execute();
  if (!live.some(({ hash }) => hash === digest(`${email} ${code}`))) return false;
  await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
  await trx.deleteFrom('codeRequests').where('email', '=', email).execute();
  return true;
}
