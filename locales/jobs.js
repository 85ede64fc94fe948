// Words in the Jobs list and the job form.
// Made once: toLocaleString would make one for each row of the list.
const grouped = new Intl.NumberFormat();
const count = (n, noun) => `${grouped.format(n)} ${noun}${n === 1 ? '' : 's'}`;

export const jobsWords = {
  title: 'Jobs',
  search: 'Search jobs',
  status: 'Status',
  all: 'All',
  stage: 'Stage',
  anyStage: 'Any stage',
  jobs: (n) => count(n, 'job'),
  atStage: (n, stage) => `${count(n, 'job')} at ${stage}`,
  clear: 'Clear',
  due: (day) => `Due ${day}`,
  dueToday: 'Due today',
  overdue: (days) => `${count(days, 'day')} overdue`,
  none: 'No job cards yet',
  noneHelp: {
    supervisor: 'Create one, print its label, and anyone in the shop can scan it.',
    others: 'Jobs appear here once a supervisor creates them.',
  },
  getting: 'Getting the shop’s jobs',
  onTheWay: 'Jobs are on their way',
  onTheWayHelp: 'You can scan a card and record work meanwhile.',
  someMissing: 'Some jobs have not reached this phone yet',
  neverSynced: 'Jobs have not reached this phone yet',
  neverSyncedHelp: 'Connect to the shop’s network, and they will be kept here for use offline.',
  noMatch: 'No jobs match',
  noMatchHelp: 'Search looks at job numbers, parts and customer references.',
  noMatchYet: 'No match so far',
  noMatchYetHelp: 'The job may not have arrived yet. Scan its card to ask the server for it.',
  clearFilters: 'Clear search and filters',
  create: 'Create',

  select: 'Select jobs',
  selected: (n) => `${n} selected`,
  selectAll: 'Select all',
  endSelection: 'Stop selecting',
  tooMany: (most) => `Select at most ${count(most, 'job')} at a time`,
  labels: 'Labels',

  newJob: 'New job card',
  editJob: 'Edit job card',
  saved: 'Job card saved',
  created: (jobNumber) => `${jobNumber} is ready`,
  createdHelp: 'Print its label and fix it to the part, so that anyone can scan it.',
  openJob: 'Open job',
  another: 'Create another',
};
