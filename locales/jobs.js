// Words in the Jobs list and the job form.
// Made once: toLocaleString would make one for each row of the list.
const grouped = new Intl.NumberFormat();
const count = (n, noun) => `${grouped.format(n)} ${noun}${n === 1 ? '' : 's'}`;

export const jobsWords = {
  title: 'Jobs',
  search: 'Search jobs',
  show: 'Show',
  active: 'Active',
  shows: { overdue: 'Overdue', week: 'Due this week' },
  allClear: {
    waiting: 'Nothing is waiting for inspection',
    overdue: 'Nothing is overdue',
    week: 'Nothing is due in the next seven days',
  },
  showClosed: 'Show closed jobs too',
  searchClosed: 'Search closed jobs too',
  onlyClosed: 'No active job was found. These are closed.',
  sortBy: 'Sort by',
  sortedBy: (name) => `Sort: ${name}`,
  sorts: {
    createdAt: 'Newest first',
    dueDate: 'Due date',
    atStageSince: 'Longest at its stage',
    jobNumber: 'Job number',
    readyAt: 'Longest waiting',
  },
  columns: {
    jobNumber: 'Job',
    partDescription: 'Part',
    customer: 'Customer',
    customerRef: 'Reference',
    serialNumber: 'Serial',
    drawing: 'Drawing',
    currentStage: 'Stage',
    atStageSince: 'At stage',
    status: 'Status',
    dueDate: 'Due',
  },
  number: (n) => grouped.format(n),
  serial: (number) => `S/N ${number}`,
  drawing: (number) => `Drg ${number}`,
  toInspect: (stages) => `To inspect: ${stages}`,
  span(minutes) {
    if (minutes < 60) return `${minutes} min`;
    return minutes < 24 * 60
      ? `${Math.floor(minutes / 60)} h`
      : count(Math.floor(minutes / (24 * 60)), 'day');
  },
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
  noMatchHelp: 'Search looks at number, part, material, customer, reference, serial and drawing.',
  noMatchYet: 'No match so far',
  noMatchYetHelp: 'The job may not have arrived yet. Scan its card to ask the server for it.',
  clearFilters: 'Clear search and filters',
  create: 'Create',

  select: 'Select',
  selectJobs: 'Select jobs',
  selectJob: (jobNumber) => `Select ${jobNumber}`,
  selected: (n) => `${n} selected`,
  selectAll: 'Select all',
  done: 'Done',
  endSelection: 'Done selecting',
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
