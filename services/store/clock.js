// The shop's time on this device: its own clock, corrected by what the server last said.
import { readValue, writeValue } from './keyValues.js';

// Less than this is the network's delay.
const NOISE_MS = 3000;
const LONGEST_OFFLINE_MS = 30 * 24 * 60 * 60 * 1000;

/** `deviceNow` is the date, which people and flat batteries change. `ticks` only runs forward. */
export async function openClock(connection, deviceNow, ticks) {
  let { offset = 0, toldAt = null } = (await connection.read((tx) => readValue(tx, 'clock'))) ?? {};
  let ticksWhenTold = ticks();
  const isLikely = (time) => time >= toldAt - NOISE_MS && time < toldAt + LONGEST_OFFLINE_MS;

  function now() {
    const own = deviceNow();
    if (toldAt === null || isLikely(own + offset)) return own + offset;
    // The device's clock has been changed since: put right, or set back.
    if (isLikely(own)) return own;
    return Math.max(own + offset, Math.round(toldAt + ticks() - ticksWhenTold));
  }

  return {
    now,
    /** How far the device's clock is ahead of the shop's. */
    error: () => deviceNow() - now(),
    /** The earlier of the two clocks, for whatever must not be done too soon. */
    earliest: () => Math.min(deviceNow(), now()),
    /** The later of the two, for the time from which such a wait is counted. */
    latest: () => Math.max(deviceNow(), now()),
    keep: (tx) => toldAt !== null && writeValue(tx, 'clock', { offset, toldAt }),

    /** The server said `instant` at some moment in the last `waitedMs`. True if that was news. */
    learn(instant, waitedMs) {
      const said = Date.parse(instant);
      const ahead = deviceNow() + offset - said;
      const news = ahead < -NOISE_MS || ahead > waitedMs + NOISE_MS;
      if (news) offset = said - deviceNow();
      const first = toldAt === null;
      [toldAt, ticksWhenTold] = [said, ticks()];
      return news || first;
    },
  };
}
