// Someone at the phone goes before a long sync, or each of their reads would wait for a whole page.

// Covers the gaps within one action, such as a drawing or a look-up on the server.
export const LINGER_MS = 300;
// So that a sync ends however busy they are.
export const LONGEST_WAIT_MS = 2000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

export function createRightOfWay() {
  let underWay = 0;
  let endedAt = -Infinity;
  const isTaken = () => underWay > 0 || performance.now() - endedAt < LINGER_MS;

  return {
    /** Answers what `work` answers. */
    async take(work) {
      underWay += 1;
      try {
        return await work();
      } finally {
        underWay -= 1;
        endedAt = performance.now();
      }
    },
    async give() {
      const step = LINGER_MS / 6;
      for (let waited = 0; isTaken() && waited < LONGEST_WAIT_MS; waited += step) await pause(step);
    },
  };
}
