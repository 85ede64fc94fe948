// How late a job is. A due date is a calendar day wherever the phone is.
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { isClosed } from './status.js';

/** 0 on the day itself and negative before it; null if the job is closed or has no due date. */
export const daysOverdue = (job, now) =>
  job.dueDate && !isClosed(job) ? differenceInCalendarDays(now, parseISO(job.dueDate)) : null;
