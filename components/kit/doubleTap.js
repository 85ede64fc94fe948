// A glove often taps twice. The second tap falls on the same place, whatever lies there by then.
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 400;
// How far a second tap strays. The middle of a neighbouring target is further away than this.
export const DOUBLE_TAP_REACH = 32;

/** `tap` is the `{ x, y, at }` of the last one that acted, and `fresh` while a second may follow. */
export const useLastTap = create(() => ({ tap: null, fresh: false }));

// A press by keyboard or screen reader has no place. The time is the event's own, since a busy
// phone handles it late.
function tapOf(event) {
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return x || y ? { x, y, at: timestamp ?? timeStamp } : null;
}

const repeats = (first, second) =>
  Math.abs(second.at - first.at) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_REACH;

let timer;
function remember(tap) {
  useLastTap.setState({ tap, fresh: true });
  clearTimeout(timer);
  timer = setTimeout(() => useLastTap.setState({ fresh: false }), DOUBLE_TAP_MS);
}

/** For a key that may repeat: whatever follows it is a first tap. */
export const forgetTap = () => useLastTap.setState({ tap: null, fresh: false });

/** A press handler that runs `act` for a first tap, and not for a second. */
export const onFirstTap = (act) => (event) => {
  const tap = tapOf(event);
  const last = useLastTap.getState().tap;
  if (tap && last && repeats(last, tap)) return;
  if (tap) remember(tap);
  act(event);
};
