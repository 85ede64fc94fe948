// Tells the server how this device stands. Each report is a write there, so few syncs make one.
import { dequal } from 'dequal/lite';
import { Unreachable } from '../api/client.js';

const REPEAT_MS = 2 * 60_000;

/**
 * Answers a function to call after each sync. `describe()` answers { name, release, unsent }.
 * Each of `people()` reports once, which ties their session to the device, and the first goes on.
 */
export function createReporter({ people, deviceId, describe, ticks = () => performance.now() }) {
  const tied = new WeakSet();
  let last = { at: -Infinity };
  let busy = false;

  async function report() {
    const facts = await describe();
    const isDue = ticks() - last.at >= REPEAT_MS || !dequal(facts, last.facts);
    const senders = people().filter(({ api }, n) => !tied.has(api) || (n === 0 && isDue));
    for (const { api } of senders) {
      // A refusal, as from a 0.1.0 server, would only be repeated at every poll.
      await api.put('/me/device', { id: deviceId(), ...facts }).catch((error) => {
        if (error instanceof Unreachable) throw error;
      });
      tied.add(api);
      last = { at: ticks(), facts };
    }
  }

  return async () => {
    if (busy) return;
    busy = true;
    await report().catch(() => {});
    busy = false;
  };
}
