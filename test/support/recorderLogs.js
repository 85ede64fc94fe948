// Writes rows of a recorder's log, and lists what was read from one.
import { format } from 'date-fns';
import { parseRecorderLog } from '../../domain/heat/recorderLog.js';

process.env.TZ = 'Europe/Berlin';
export const START = Date.parse('2027-01-16T21:00:00Z');
export const ON_THE_DAY = { startDate: '2027-01-16' };
export const at = (minute, pattern = 'yyyy-MM-dd HH:mm:ss') =>
  format(START + minute * 60_000, pattern);
export const read = (lines, options) => parseRecorderLog(lines.flat(2).join('\n'), options);
export const upTo = (count) => [...Array(count).keys()];

/** Each channel's readings as "minute:value". */
export const pointsOf = ({ times, channels }) =>
  channels.map(({ values }) =>
    values
      .flatMap((value, row) => (value === null ? [] : `${(times[row] - START) / 60_000}:${value}`))
      .join(' '),
  );
export const namesOf = ({ channels }) => channels.map(({ name }) => name);
