// How a shared phone changes hands: locking, a person's PIN, and choosing one.
import { sharingWords as words } from '../locales/sharing.js';
import { keep, readKept } from '../services/device/deviceStorage';
import { forgetPin, keepPin, triesLeft, tryPin } from '../services/device/pins.js';
import { startStopwatch } from '../utils/stopwatch.js';
import { showToast } from './promptStore.js';
import { personOf, proofOf, settle, useSession } from './sessionStore.js';

const MINUTE_MS = 60_000;
const PROOF_LASTS_MS = 5 * MINUTE_MS;
// 0 is never.
export const IDLE_MINUTES = [1, 5, 15, 0];
const USUAL_IDLE_MINUTES = 5;

const { getState, setState } = useSession;

let idleFor = startStopwatch();

/** Nobody holds the phone from now on. Without `asking`, it shows everyone's names. */
export const lock = (asking = null) =>
  settle({ holderId: null, shared: true, asking, proof: null, expired: false });

export const canUsePin = (id) => Boolean(personOf(id)?.api) && triesLeft(id) > 0;

function letIn(id) {
  const shared = getState().people.length > 1;
  idleFor = startStopwatch();
  settle({ holderId: id, shared, asking: null });
  if (shared) return;
  forgetPin(id).catch(() => {});
  showToast(words.unshared, { tone: 'primary', detail: words.unsharedHelp });
}

/** Whether it is theirs. `slips` is tryPin's. */
export async function checkPin(id, pin, slips) {
  const right = await tryPin(id, pin, slips);
  if (!right) return false;
  setState({ proof: proofOf(id) });
  if (right.byOthers > 0) showToast(words.triedByOthers(right.byOthers), { tone: 'warning' });
  return true;
}

export function unlock(id) {
  const { proof, asking } = getState();
  if (proof?.id === id && asking?.id === id && personOf(id)?.api) letIn(id);
}

/**
 * Only someone who has just shown who they are, or else anyone who found a phone open could give
 * its owner a PIN and come back. An operator's first PIN opens no more than any role has.
 */
export function mayChoosePin(id) {
  const { proof, user, shared } = getState();
  if (proof?.id === id && proof.age() < PROOF_LASTS_MS) return true;
  return !shared && user?.id === id && user.role === 'operator';
}

export async function choosePin(id, pin) {
  if (!mayChoosePin(id)) throw new Error(words.tooLate);
  await keepPin(id, pin);
}

// Each person's own, so that nobody can leave a supervisor's turn open for ever.
const idleKey = (id) => `idleMinutes.${id}`;
export const idleMinutesOf = (id) => readKept(idleKey(id)) ?? USUAL_IDLE_MINUTES;
export const keepIdleMinutes = (id, minutes) => keep(idleKey(id), minutes);

export function lockIfIdle() {
  const { shared, user } = getState();
  if (!shared || !user || idleFor() < MINUTE_MS) return;
  const minutes = idleMinutesOf(user.id);
  if (minutes > 0 && idleFor() >= minutes * MINUTE_MS) lock();
}

// Timers stop while a phone sleeps, so the touch that wakes it may come first.
export function noteActivity() {
  lockIfIdle();
  idleFor = startStopwatch();
}
