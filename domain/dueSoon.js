// The calibrations and qualifications that have run out, or soon will.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

const SOON_DAYS = 30;
// Each is the last day on which it is still good.
const LAST_DAY = { gauge: 'dueOn', furnace: 'calibrationDue', welder: 'qualifiedUntil' };

/** { entity, record, day, daysLeft } for what is in use, the most overdue first. */
export async function readDueSoon(reader, today) {
  const due = [];
  for (const [entity, name] of Object.entries(LAST_DAY)) {
    for (const record of await reader.find(entity, { active: true })) {
      const day = record[name];
      const daysLeft = day ? differenceInCalendarDays(parseISO(day), parseISO(today)) : Infinity;
      if (daysLeft <= SOON_DAYS) due.push({ entity, record, day, daysLeft });
    }
  }
  return due.sort((a, b) => a.daysLeft - b.daysLeft);
}
