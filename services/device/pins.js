// Each person's PIN on this device, and the count of wrong ones, which no restart or wait clears.
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { forget, keep, readKept } from './deviceStorage';

export const PIN_LENGTH = 4;
const MOST_IN_A_ROW = 5;
// Otherwise someone could guess a few each day, and let the owner clear the count.
const MOST_BY_OTHERS = 20;

const keyOf = (userId) => `pin.${userId}`;
const digest = (salt, pin) => digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);
const triesLeftOn = (kept) =>
  kept ? Math.min(MOST_IN_A_ROW - kept.inARow, MOST_BY_OTHERS - kept.inAll) : 0;

/** None for someone who has no PIN here, or whose PIN is blocked. */
export const triesLeft = (userId) => triesLeftOn(readKept(keyOf(userId)));

export const isEasyToGuess = (pin) =>
  new Set(pin).size === 1 || '01234567890'.includes(pin) || '09876543210'.includes(pin);

export async function keepPin(userId, pin) {
  const salt = randomUUID();
  keep(keyOf(userId), { salt, hash: await digest(salt, pin), inARow: 0, inAll: 0 });
}

export const forgetPin = (userId) => forget(keyOf(userId));

/**
 * `slips` are the wrong PINs that were typed at this same sitting, which the right one forgives.
 * Answers null if it is wrong, and otherwise how many others were tried since the last right one.
 */
export async function tryPin(userId, pin, slips) {
  const kept = readKept(keyOf(userId));
  if (triesLeftOn(kept) <= 0) return null;
  // Counted first, so that closing the app in between gains no try.
  keep(keyOf(userId), { ...kept, inARow: kept.inARow + 1, inAll: kept.inAll + 1 });
  if ((await digest(kept.salt, pin)) !== kept.hash) return null;
  keep(keyOf(userId), { ...kept, inARow: 0, inAll: kept.inAll - slips });
  return { byOthers: kept.inARow - slips };
}
