// Time passed, by whichever clock says more: one stops while a phone sleeps, and the other can be set.
export function startStopwatch() {
  const [ticks, date] = [performance.now(), Date.now()];
  return () => Math.max(performance.now() - ticks, Math.abs(Date.now() - date));
}
