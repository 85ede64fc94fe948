// Waits for something that another process does in its own time.
import { setTimeout as pause } from 'node:timers/promises';

/** Runs `check` until it stops throwing, and answers with what it gave. */
export async function eventually(check, patience = 60_000) {
  for (const deadline = performance.now() + patience; ; await pause(100)) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
  }
}
