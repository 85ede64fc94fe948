// Which codes are in view. A camera repeats a code many times, and only its arrival should count.

// Longer than a camera takes to refocus, so a shaky hand does not make one card arrive twice.
export const OUT_OF_VIEW_MS = 2500;

/** Its clock runs only while the camera does, so a card left in view is still known on return. */
export function createSightings(now = Date.now) {
  const lastSeen = new Map();
  let running = false;

  function forgetOld() {
    if (!running) return;
    for (const [code, at] of lastSeen) if (now() - at > OUT_OF_VIEW_MS) lastSeen.delete(code);
  }

  return {
    /** True if the code has just come into view. */
    see(code) {
      forgetOld();
      const arrived = !lastSeen.has(code);
      lastSeen.set(code, now());
      return arrived;
    },
    pause() {
      forgetOld();
      running = false;
    },
    resume() {
      if (!running) for (const code of lastSeen.keys()) lastSeen.set(code, now());
      running = true;
    },
  };
}
