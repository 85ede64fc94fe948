// When each lane may be tried again. It lives in memory, so a restart tries everything at once.
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

// `ticks` is a clock that only runs forward, unlike the phone's date.
export function createBackOff(ticks = () => performance.now()) {
  const notBefore = new Map();
  const suspects = new Set();

  return {
    // A lane whose batch failed on the server travels alone, so that it holds up no other.
    mayGo: (lane, leader = lane) =>
      !(ticks() < notBefore.get(lane)) &&
      (lane === leader || !(suspects.has(lane) || suspects.has(leader))),
    failed(changes, { suspect = false } = {}) {
      for (const { lane, tries } of [...changes].reverse()) {
        notBefore.set(lane, ticks() + Math.min(FIRST_WAIT_MS * 2 ** tries, LONGEST_WAIT_MS));
        if (suspect) suspects.add(lane);
      }
    },
    cleared: (lane) => suspects.delete(lane),
    reset: () => notBefore.clear(),
  };
}
