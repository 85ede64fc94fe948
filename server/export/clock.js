// The workbook's time zone.
import { TZDate, tzOffset } from '@date-fns/tz';

const MINUTE = 60_000;
// Clocks change only on a quarter hour, and asking for an offset is slow.
const QUARTER = 15 * MINUTE;
const OFFSETS_KEPT = 1000;

export function clockIn(zone) {
  const offsets = new Map();

  /** What a clock there read at `time`, both in milliseconds. */
  function onTheWall(time) {
    const quarter = Math.floor(time / QUARTER);
    if (!offsets.has(quarter)) {
      if (offsets.size >= OFFSETS_KEPT) offsets.clear();
      offsets.set(quarter, tzOffset(zone, new Date(time)) * MINUTE);
    }
    return time + offsets.get(quarter);
  }

  return {
    zone,
    onTheWall,
    show: (time) =>
      `${new Date(onTheWall(time)).toISOString().replace(/T(.{5}).*/, ' $1')} (${zone})`,
    /** The instant at which a day begins there, or the one so many days later. */
    startOf(day, later = 0) {
      const [year, month, date] = day.split('-').map(Number);
      return new Date(+new TZDate(year, month - 1, date + later, zone)).toISOString();
    },
  };
}
