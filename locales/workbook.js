// Words of the workbook, and of the screen and the command that make it.
const WHOLE = 'All records';

const size = (bytes) =>
  bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;

export const sheetNames = {
  job: 'Jobs',
  stage: 'Stages',
  historyEvent: 'History',
  dimension: 'Dimensions',
  planFeature: 'Plan features',
  dpReport: 'DP reports',
  weldLine: 'Weld lines',
  wpsReading: 'WPS readings',
  deposition: 'Deposition',
  hardness: 'Hardness',
  heatTreatment: 'Heat treatments',
  heatLoad: 'Furnace cycles',
  heatBatch: 'Temperature readings',
  dispatchChecklist: 'Dispatch checklists',
  rework: 'Rework',
  machine: 'Machines',
  welder: 'Welders',
  consumable: 'Consumables',
  wps: 'WPS',
  checklistTemplate: 'Checklist templates',
  furnace: 'Furnaces',
  heatProcedure: 'Heat procedures',
  gauge: 'Gauges',
  shop: 'Shop',
  person: 'People',
  setupEvent: 'Setup history',
};

export const roleChangesSheet = 'Role changes';

export const headings = {
  createdAt: 'Created at',
  createdBy: 'Created by',
  updatedAt: 'Updated at',
  updatedBy: 'Updated by',
  receivedAt: 'Received at',
  movedAt: 'Moved at',
  heldFrom: 'Status before the hold',
  stage: 'Stage',
  approvedBy: 'Approved by',
  approvedAt: 'Approved at',
  readyBy: 'Marked ready by',
  readyAt: 'Marked ready at',
  at: 'Time',
  userId: 'By',
  event: 'Event',
  entry: 'Entry',
  entryId: 'Entry id',
  fromStatus: 'Status before',
  toStatus: 'Status after',
  changes: 'Changes',
  list: 'List',
  record: 'Record',
  inTolerance: 'In tolerance',
  asEntered: 'As entered',
  enteredIn: 'Entered in',
  replaced: 'Measured again since',
  gaugeOverdue: 'Gauge overdue',
  overdueGaugeName: 'Overdue gauge',
  ranges: 'WPS ranges',
  wpsVersion: 'WPS version',
  procedureVersion: 'Procedure version',
  verdict: 'Verdict',
  limits: 'Procedure’s limits',
  jobs: 'Jobs',
  soakCounted: 'Counted soak',
  soakLongest: 'Longest soak',
  valueCount: 'Number of readings',
  firstAt: 'First reading',
  lastAt: 'Last reading',
  extremes: 'Lowest and highest',
  struckBy: 'Struck out by',
  completedBy: 'Completed by',
  clearedAt: 'Ticks cleared at',
  source: 'Raised by DP report',
  email: 'E-mail',
  role: 'Role',
  person: 'Person',
  fromRole: 'Role before',
  toRole: 'Role after',
  with: (label, unit) => (unit ? `${label} (${unit})` : label),
};

export const cellWords = {
  gone: 'No longer on record',
  added: 'Added',
  edited: 'Edited',
  layer: (layer) => `Layer ${layer}`,
  range: (min, max) =>
    (max === null && `at least ${min}`) || (min === null ? `at most ${max}` : `${min} to ${max}`),
  origin: (name, when) => `Created by ${name} on ${when}`,
  goesOn: (column) => ` [continued in column ${column}]`,
  part: (name, part) => `${name} (${part})`,
};

export const aboutWords = {
  title: 'About',
  what: 'Fact',
  value: 'Value',
  site: 'Site',
  made: 'Made',
  zone: 'Time zone',
  span: 'Dates',
  spanOf: ({ from, to }) =>
    (from && to && `${from} to ${to}`) || (from && `From ${from}`) || (to ? `Up to ${to}` : WHOLE),
  rowsIn: (sheet) => `Rows in ${sheet}`,
};

export const workbookProblems = {
  reversed: 'The last day is before the first',
  zone: 'Must be a time zone, such as Europe/Berlin or UTC',
  busy: 'The server is making other workbooks. Try again in a minute.',
  brokeOff: 'The connection broke before the workbook was whole. Nothing was saved.',
};

export const workbookWords = {
  group: 'Records',
  title: 'Export workbook',
  detail: 'Jobs, entries and lists, for Excel',
  help: 'One Excel file, with a sheet for jobs, for each kind of entry, for history and for each Setup list.',
  from: 'First day',
  to: 'Last day',
  whole: 'With no dates, it holds every record.',
  limited: 'It holds the work done on these days, and the jobs that it was done on.',
  unsent: (count) =>
    `${count === 1 ? '1 change' : `${count} changes`} on this device will be missing until synced.`,
  make: 'Export',
  cancel: 'Cancel',
  making: 'Making the workbook',
  progress: ({ fraction, bytes }) =>
    `${Math.floor(fraction * 100)}%, ${size(bytes)} so far.\nKeep this screen open.`,
  failed: 'No workbook was made',
  made: 'The workbook is ready',
  file: ({ name, bytes }) => `${name}, ${size(bytes)}`,
  notHandedOver: 'It could not be shared',
  share: 'Share it',
  save: 'Save again',
  fileName: ({ from, to }, today) =>
    ['job-records', from && `from-${from}`, `to-${to || today}.xlsx`].filter(Boolean).join('-'),
};
