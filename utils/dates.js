// Days and instants as people read them, in the device's time zone.
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { dateWords } from '../locales/kit.js';
import { shopNow } from './shopClock.js';

// parseISO reads a bare day as local midnight, so a due date never shifts.
export const toDate = (when) => (typeof when === 'string' ? parseISO(when) : new Date(when));

export const dayOf = (when) => format(toDate(when), 'yyyy-MM-dd');
export const showDay = (when) => format(toDate(when), 'd MMM yyyy');
export const showTime = (when) => format(toDate(when), 'HH:mm');
export const showInstant = (when) => `${showDay(when)}, ${showTime(when)}`;

/** "Today, 14:05", "Yesterday, 09:12" or "3 Jan, 16:40". */
export function showWhen(when, now = shopNow()) {
  const date = toDate(when);
  if (isSameDay(date, now)) return `${dateWords.today}, ${showTime(date)}`;
  if (isSameDay(date, subDays(now, 1))) return `${dateWords.yesterday}, ${showTime(date)}`;
  return isSameYear(date, now) ? format(date, 'd MMM, HH:mm') : showInstant(date);
}
