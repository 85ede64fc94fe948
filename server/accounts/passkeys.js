// Registering a passkey and signing in with one. A challenge works once, so a replay fails.
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { inTurn } from './inTurn.js';
import { startSession } from './sessions.js';
import { findUser } from './users.js';

const CHALLENGE_LIFETIME = 5 * 60_000;
const MOST_PER_USER = 20;
const ALGORITHMS = [-7, -8, -257]; // ES256, EdDSA and RS256
const LISTED = ['id', 'name', 'createdAt', 'lastUsedAt'];

// Loaded on first use: it takes longer to load than the rest of the server.
const webauthn = () => import('@simplewebauthn/server');
const webauthnHelpers = () => import('@simplewebauthn/server/helpers');

/** `userId` is null for a sign-in, where the passkey itself says who is there. */
async function rememberChallenge(db, options, userId) {
  const now = Date.now();
  await inTurn(db, async (trx) => {
    await trx.deleteFrom('passkeyChallenges').where('expiresAt', '<=', now).execute();
    await trx
      .insertInto('passkeyChallenges')
      .values({ challenge: options.challenge, userId, expiresAt: now + CHALLENGE_LIFETIME })
      .execute();
  });
  return options;
}

/** Runs one of the library's checks, which throw for anything wrong, and answers null on failure. */
async function verified(db, verify, { party, userId, ...options }) {
  let challenge;
  const result = await verify({
    ...options,
    expectedRPID: party.id,
    expectedOrigin: party.origins,
    expectedChallenge: (given) => /^[\w-]+$/.test((challenge = String(given))),
  }).catch(() => null);
  if (!result?.verified) return null;
  const spent = await db
    .deleteFrom('passkeyChallenges')
    .where((eb) => eb.and({ challenge, userId }))
    .where('expiresAt', '>', Date.now())
    .returning('challenge')
    .executeTakeFirst();
  return spent ? result : null;
}

export const listPasskeys = (db, user) =>
  db
    .selectFrom('passkeys')
    .select(LISTED)
    .where('userId', '=', user.id)
    .orderBy('createdAt')
    .execute();

export const removePasskey = (db, user, id) =>
  db.deleteFrom('passkeys').where('userId', '=', user.id).where('id', '=', id).execute();

export async function registrationOptions(db, party, user) {
  const { generateRegistrationOptions } = await webauthn();
  const known = await listPasskeys(db, user);
  const options = await generateRegistrationOptions({
    rpName: accountWords.productName,
    rpID: party.id,
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.name,
    excludeCredentials: known.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHMS,
  });
  return rememberChallenge(db, options, user.id);
}

// We ask for no attestation. Checking a certificate would fetch whatever addresses it names.
async function verifyWithoutCertificates(options) {
  const { decodeAttestationObject } = await webauthnHelpers();
  const bytes = Buffer.from(options.response.response.attestationObject, 'base64url');
  const attestation = decodeAttestationObject(new Uint8Array(bytes));
  const isPlain = ['none', 'packed'].includes(attestation.get('fmt'));
  if (!isPlain || attestation.get('attStmt').get('x5c')) return null;
  return (await webauthn()).verifyRegistrationResponse(options);
}

export async function addPasskey(db, party, user, { name, credential }) {
  if ((await listPasskeys(db, user)).length >= MOST_PER_USER) {
    throw new Refusal(422, 'too_many_passkeys', accountWords.tooManyPasskeys(MOST_PER_USER));
  }
  const result = await verified(db, verifyWithoutCertificates, {
    party,
    userId: user.id,
    response: credential,
    supportedAlgorithmIDs: ALGORITHMS,
  });
  const made = result?.registrationInfo.credential;
  const added =
    made &&
    (await db
      .insertInto('passkeys')
      .values({
        id: made.id,
        userId: user.id,
        name: name || accountWords.unnamedPasskey,
        publicKey: Buffer.from(made.publicKey).toString('base64url'),
        counter: made.counter,
        createdAt: new Date().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(LISTED)
      .executeTakeFirst());
  if (!added) throw new Refusal(422, 'wrong_passkey', accountWords.passkeyNotAdded);
  return added;
}

export async function signInOptions(db, party) {
  const { generateAuthenticationOptions } = await webauthn();
  const options = { rpID: party.id, userVerification: 'required' };
  return rememberChallenge(db, await generateAuthenticationOptions(options), null);
}

export async function signInWithPasskey(db, party, assertion) {
  const { verifyAuthenticationResponse } = await webauthn();
  return inTurn(db, async (trx) => {
    const { id } = assertion;
    const known = await trx
      .selectFrom('passkeys')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    const result =
      known &&
      (await verified(trx, verifyAuthenticationResponse, {
        party,
        userId: null,
        response: assertion,
        credential: {
          ...known,
          publicKey: new Uint8Array(Buffer.from(known.publicKey, 'base64url')),
        },
      }));
    if (!result) throw new Refusal(401, 'wrong_passkey', accountWords.wrongPasskey);
    await trx
      .updateTable('passkeys')
      .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: new Date().toISOString() })
      .where('id', '=', id)
      .execute();
    return startSession(trx, await findUser(trx, 'id', known.userId));
  });
}
