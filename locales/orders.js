// Words for pasting a job list, copying a job, acting on many, and a part's history.
import { count, grouped } from './counts.js';
import { statusNames } from './workflow.js';

const jobs = (n) => count(n, 'job');
const inWords = (parts) => parts.filter(Boolean).join(', ');

export const listWords = {
  title: 'Paste a job list',
  rows: 'Rows',
  help: 'Copy the rows with their headings. Each needs a job number and a part, and may have material, customer, reference, serial number, drawing, WPS and due date.',
  notAllHere:
    'Some jobs have not reached this phone yet. The server will refuse a row whose number is taken.',
  areDue: 'Due dates',
  areNotDue: 'Other dates',
  row: (line, text) => `Row ${line}: ${text}`,
  problems: (n) => `${count(n, 'row')} left out`,
  leftOut: (n) => `${count(n, 'row')} cannot be used, and will be left out`,
  fresh: (n) => count(n, 'new job'),
  same: (n) => `${count(n, 'row')} ${n === 1 ? 'has its card' : 'have their cards'} already`,
  differing: (n) => `${count(n, 'card')} ${n === 1 ? 'differs' : 'differ'} from the list`,
  update: (n) => `Update ${count(n, 'card')}`,
  updateHelp: 'An empty cell changes nothing.',
  change: (label, was, now) => `${label}: ${was} → ${now}`,
  showMore: (n) => `Show ${n} more`,
  noWps: (code) => `Setup has no WPS “${code}”. Add it there, or set the column to Not used`,
  retiredWps: (code) => `WPS “${code}” is no longer in use`,
  twoWps: (code) => `Setup has more than one WPS like “${code}”`,
  closed: (status) =>
    `This number belongs to a ${statusNames[status].toLowerCase()} job with other details`,
  save(created, updated) {
    if (!updated) return created ? `Create ${jobs(created)}` : 'Create jobs';
    return created ? `Create ${jobs(created)} and update ${updated}` : `Update ${jobs(updated)}`;
  },
  select: (n) => (n === 1 ? 'Select this job' : `Select these ${jobs(n)}`),
  saved: (created, updated, leftOut) =>
    inWords([
      created && `${jobs(created)} created`,
      updated && `${jobs(updated)} updated`,
      leftOut && `${count(leftOut, 'row')} left out`,
    ]),
  saving: 'Saving',
};

export const secondCardWords = {
  title: (n) => `${jobs(n)} have numbers that are in use`,
  help: 'The same order may have been entered on another device.',
  discard: (n) => `Discard these ${jobs(n)}`,
  question: (n) => ({
    title: `Discard ${jobs(n)}?`,
    message:
      'Their plans go too. Any labels printed for them will not scan, so print those of the jobs that the shop has.',
    confirmLabel: 'Discard all',
    danger: true,
  }),
};

export const copyWords = {
  title: 'Copy job',
  count: 'Copies',
  firstNumber: 'First job number',
  firstSerial: 'First serial number',
  noFigures: 'It has no figures to count on. Leave it empty, and give each copy its own',
  span: (first, last) => (first === last ? first : `${first} to ${last}`),
  serials: (span) => `Serial number ${span}`,
  passedOver: 'Numbers that are in use are passed over.',
  takes: (part, features, wpsCode) =>
    inWords([part, features && `a plan of ${count(features, 'feature')}`, wpsCode]),
  retiredWps: (code) => `${code} is no longer in use, so the copies have no WPS.`,
  create: (n) => `Create ${jobs(n)}`,
};

export const selectionWords = {
  plan: 'Plan',
  dueDate: 'Due date',
  hold: 'Hold',
  jobs,
  none: 'No jobs are selected',
  noneHelp: 'Choose jobs in the Jobs list.',
  planTitle: 'Give a plan',
  pastePlan: 'Paste a plan',
  pastePlanHelp: 'From a spreadsheet',
  fromJob: 'Or copy a job’s plan',
  lastPlans: 'Each part’s last plan',
  lastPlansHelp: (n) => `${count(n, 'part')} had one on an earlier job`,
  planQuestion: (n, from) => `Give ${jobs(n)} ${from ? `the plan of ${from}` : 'their last plan'}?`,
  givePlan: 'Give the plan',
  planned: (n) => `${jobs(n)} given a plan`,
  tooManyFeatures: (n, most) =>
    `That makes ${count(n, 'feature')}. Add at most ${grouped(most)} at a time, with fewer jobs`,
  setDue: 'Set due date',
  due: (day) => (n) => `${jobs(n)} due ${day}`,
  holdTitle: (n) => `Put ${jobs(n)} on hold?`,
  held: (n) => `${jobs(n)} on hold`,
  resumeTitle: (n) => `Resume ${jobs(n)}?`,
  resumeHelp: 'The selected jobs are on hold already.',
  resumed: (n) => `${jobs(n)} resumed`,
  unchanged: 'No job was changed',
  skipped: (n) => `${jobs(n)} skipped`,
  andMore: (n) => `and ${grouped(n)} more`,
  selectSkipped: 'Select the skipped jobs',
  close: 'Close',
};

export const skipWords = {
  gone: 'Deleted since it was selected',
  dispatched: statusNames.dispatched,
  cancelled: statusNames.cancelled,
  sameDay: 'Already due on that day',
  held: 'Already on hold',
  notHeld: 'Not on hold',
  samePlan: 'Already has this plan',
  otherPlan: 'Has another plan. Change it on the job',
  approved: 'Its machining is approved, and a plan would reopen that. Add it on the job',
  noLastPlan: 'Its part has had no plan before',
};

export const partWords = {
  title: 'Earlier jobs on this part',
  seenBefore: (jobNumber, day) => `This part was here before, as ${jobNumber} on ${day}.`,
  stillHere: (jobNumber) => `${jobNumber} has this serial number too, and is still in the shop.`,
  all: (n) => `Show all ${jobs(n)}`,
  usePlan: (jobNumber) => `Use the plan of ${jobNumber}`,
  features: (n) => count(n, 'feature'),
  finishedOn: (jobNumber) => `Finished on ${jobNumber}`,
  wear: 'Wear since',
  wearOnDiameter: 'Wear since, on diameter',
  change: 'Change since',
  upTo: (length) => `Up to ${length}`,
};
