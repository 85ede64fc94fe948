// Asks after everyone on a shared phone, so that a role changes here before they next pick it up.
import { watchDevice } from '../services/sync/triggers.js';

const EVERY_MS = 30_000;

/** `apis()` answers each live session. A session that has ended shows itself in being asked. */
export function startRollCall(apis, onUser) {
  let askedAt = -Infinity;
  function ask({ force = false } = {}) {
    if (!force && performance.now() - askedAt < EVERY_MS) return;
    askedAt = performance.now();
    for (const api of apis()) api.get('/me').then(onUser, () => {});
  }
  ask();
  return watchDevice(ask);
}
