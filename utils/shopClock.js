// The time by which the app stamps and ages things: the server's, as well as this device knows it.
let read = () => Date.now();

/** Milliseconds since 1970. A device's own clock may be years out. */
export const shopNow = () => read();

export function followClock(now) {
  read = now;
}
