// Whether a typed temperature looks as if a digit was dropped or added. All values are in °C.
const HOT = 150;

export function isSlip(celsius, { last, soakLowC, soakHighC }) {
  const dropped = last >= HOT && celsius < last / 5;
  return dropped || celsius > 3 * Math.max(HOT, soakHighC ?? soakLowC);
}
