// How late a job is. A due date is a calendar day wherever the phone is.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { isClosed } from './status.js';

/** 0 on the day itself and negative before it; null if the job is closed or has no due date. */
export const daysOverdue = (job, now) =>
  job.dueDate && !isClosed(job) ? differenceInCalendarDays(now, parseISO(job.dueDate)) : null;

/** The last day of "this week". It is seven days long, so that Friday's list still holds Monday. */
export const weekFrom = (today) => lightFormat(addDays(parseISO(today), 6), 'yyyy-MM-dd');
