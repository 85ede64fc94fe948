// Who is signed in on this device, as it is kept between starts.
import { forget, keep, readKept } from './deviceStorage';
import { forgetPin } from './pins.js';

const NOBODY = { users: [], shared: false };

const tokensKey = (userId) => `tokens.${userId}`;

export const readTokens = (userId) => readKept(tokensKey(userId));
export const keepTokens = (userId, tokens) => keep(tokensKey(userId), tokens);

export const forgetSecrets = (userId) =>
  Promise.all([forget(tokensKey(userId)), forgetPin(userId)]);

/** A `shared` device opens for nobody without their PIN. */
export const keepPeople = (users, shared) => keep('people', { users, shared });

// Release 0.1.0 kept one session, under these two keys.
async function adoptOldSession() {
  const user = readKept('user');
  const tokens = user && readKept('tokens');
  if (!tokens) return;
  const { users, shared } = readKept('people') ?? NOBODY;
  const others = users.filter(({ id }) => id !== user.id);
  keepTokens(user.id, tokens);
  keepPeople([...others, user], shared || others.length > 0);
  await Promise.all([forget('user'), forget('tokens')]);
}

export async function readPeople() {
  await adoptOldSession();
  return readKept('people') ?? NOBODY;
}
