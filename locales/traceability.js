// Words of Setup's answers to an auditor: what is due, what was used where, and who changed what.
import { inSentence } from './form.js';

const counted = (count, one, many) => `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const neededWords = {
  title: 'Still needed',
  add: (label) => `Add a ${inSentence(label)}`,
  why: {
    machine: 'Nobody can record welding without one',
    welder: 'Nobody can record welding without one',
    heatProcedure: 'Nobody can start a furnace cycle without one',
  },
};

export const dueWords = {
  title: 'Due soon',
  what: { gauge: 'Calibration', furnace: 'Calibration', welder: 'Qualification' },
  due: (what, day) => `${what} until ${day}`,
  overdue: 'Overdue',
  inDays: (days) => (days === 0 ? 'Today' : `In ${counted(days, 'day', 'days')}`),
  all: (count) => `Show all ${count}`,
  qualified: (day) => `Qualified until ${day}`,
  lapsed: 'Lapsed',
};

export const batchWords = {
  another: 'Add another batch',
  renumber: 'Change this batch’s number?',
  renumberHelp: (old) =>
    `Whatever was welded with batch ${old} would be traced to the new number. For a new delivery, choose “Add another batch” instead.`,
  mistyped: 'It was mistyped',
};

export const usedOnWords = {
  group: 'Traceability',
  title: 'Used on',
  detail: 'The jobs that a batch, gauge, furnace, welder, machine or WPS touched',
  ownDetail: 'The jobs that it touched',
  kind: 'Look up',
  penetrant: 'Penetrant batch',
  from: 'From',
  to: 'To',
  reversed: 'This is before the first day',
  choose: 'Choose what to look up',
  chooseHelp: 'Dispatched and cancelled jobs are listed too.',
  count: (count) => counted(count, 'job', 'jobs'),
  none: 'No job',
  noneHelp: (hasDays) => (hasDays ? 'None used it between these days.' : 'None has used it.'),
  span: (first, last) => (first === last ? first : `${first} – ${last}`),
  more: 'Show more',
  select: 'Select those still in the shop',
  allClosed: 'They are all dispatched or cancelled',
  partial: 'This list is not complete yet',
  partialHelp: 'Older jobs are still on their way to this device.',
  stale: 'This list may be incomplete',
  staleHelp: (when) => `It lacks what others have recorded since the last sync, on ${when}.`,
};

export const historyWords = {
  title: 'History',
  detail: 'Who changed Setup or a role',
  ownDetail: 'Who changed it, and from what',
  added: (label) => `${label} added`,
  edited: (label) => `${label} edited`,
  roleSet: 'Role changed',
  change: (label, was, now) => `${label}: ${was} → ${now}`,
  value: (label, value) => `${label}: ${value}`,
  byServer: 'The server',
  empty: 'No changes yet',
  emptyHelp: 'Changes to Setup are listed from release 0.2.0 on.',
  noRoles: 'Changes of role are not shown',
};
