// How a job stands, in the words that the list, the table and Job Detail share.
import { daysOverdue } from '../../domain/dueDate.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { stageNames } from '../../locales/workflow.js';
import { showDay } from '../../utils/dates.js';

const MINUTE = 60_000;

/** { label, day, tone }, or null. `day` is the label without its "Due". */
export function dueLook(job, now) {
  const days = daysOverdue(job, now);
  if (days === null) return null;
  if (days > 0) return { label: words.overdue(days), tone: 'danger' };
  if (days === 0) return { label: words.dueToday, tone: 'warning' };
  const day = showDay(job.dueDate);
  return { label: words.due(day), day };
}

export const timeAtStage = ({ atStageSince }, now) =>
  atStageSince && words.span(Math.max(0, Math.floor((now - Date.parse(atStageSince)) / MINUTE)));

export const waitingStages = ({ waiting }) => waiting.map((name) => stageNames[name]).join(', ');
