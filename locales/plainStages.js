// Words of the plain stages: DP, welding line, WPS readings, deposition, rework and dispatch.
import { inSentence } from './form.js';

const counted = (one, many) => (count) => `${count} ${count === 1 ? one : many}`;

export const dpWords = {
  add: 'Add DP report',
  emptyHelp: 'Add one report for each area that was tested.',
  found: 'Indications found',
  clear: 'No indications',
  rejectHelp: 'A reject opens a rework entry and sends the job to rework.',
  batch: (batch) => `Penetrant batch ${batch}`,
  weldedSince: 'Welded after its last DP',
  neverTested: 'Welded, with no DP report',
  lastWelded: (when) => `No DP is recorded since the last weld, on ${when}.`,
  reports: counted('report', 'reports'),
  rejects: counted('reject', 'rejects'),
};

export const weldWords = {
  emptyHelp: 'Weigh the coil before and after a run.',
  layer: (layer) => `Layer ${layer}`,
  kg: (amount) => `${amount} kg`,
  coil: (start, end, used) => `Coil ${start} → ${end} kg, ${used} kg consumed`,
  used: (amount) => `${amount} kg consumed`,
  deposited: 'Deposited',
  lastLayer: (layer) => `Last: ${layer}`,
  leftAt: (kg) => `The last entry left ${kg} kg`,
  newCoil: 'A new coil? Check the wire’s batch.',
  nextLayer: 'Next layer',
  readingOf: (layer) => `WPS reading, layer ${layer}`,
  lapsedOn: (day) => `The qualification ran out on ${day}. Approval will need a note.`,
  someLapsed: (count) => `${count} with a lapsed qualification`,
  summary: (entries, kg) => `${entries}, ${kg} kg deposited`,
  noneInSetup: (label) => `Setup has no ${inSentence(label)} in use`,
  askSupervisor: 'Ask a supervisor to add one. What you type here is kept until then.',
  addOne: 'Add',
  addToSetup: (label) => `Add a ${inSentence(label)}`,
};

export const wpsWords = {
  add: 'Add reading',
  emptyHelp: 'Record what the meters show, and it is held against the WPS.',
  short: {
    amps: 'Amperage',
    volts: 'Voltage',
    travel: 'Travel',
    preheat: 'Preheat',
    interpass: 'Interpass',
    gas: 'Gas flow',
    heatInput: 'Heat input',
  },
  range({ min, max }, unit) {
    if (min && max) return `${min}–${max} ${unit}`;
    return min || max ? `${min ? 'min' : 'max'} ${min || max} ${unit}` : 'No limit';
  },
  against: (code) => `Held against ${code}`,
  jobsOwn: (code) => `The job’s WPS is ${code}`,
  heatInput: (amount) => `Heat input ${amount}`,
  efficiency: (factor) => `At efficiency ${factor}`,
  needs: 'Needs amperage, voltage and travel speed',
  leaveBlank: 'Leave blank what you did not read.',
  noWps: 'This job has no WPS',
  noWpsHelp: 'A reading is judged only if it names one. A supervisor sets the job’s on its card.',
  outside: (range) => `Outside the WPS range (${range})`,
  inRange: 'In range',
  outOfRange: 'Out of range',
  notJudged: 'Not judged',
  reading: (label, value, out) => `${label} ${value}${out ? ', out of range' : ''}`,
  saved: (layer) => `Layer ${layer} reading saved`,
  savedOut: 'Saved, but out of range',
  readings: counted('reading', 'readings'),
  someOut: (count) => `${count} out of range`,
};

export const depositionWords = {
  add: 'Add point',
  emptyHelp: 'Add the thickness or hardness at each point that was measured.',
  minimum: (amount) => `Required minimum ${amount}`,
  below: 'Below minimum',
  enough: 'Meets minimum',
  points: counted('point', 'points'),
  someBelow: (count) => `${count} below minimum`,
};

export const hardnessWords = {
  add: 'Add hardness',
  required: (range) => `Required ${range}`,
  outside: 'Outside the required range',
  readings: counted('hardness reading', 'hardness readings'),
};

export const reworkWords = {
  add: 'Raise rework',
  empty: 'No rework',
  emptyHelp: 'A DP reject or a rejected stage raises it. You can also raise it here.',
  open: 'Open',
  close: 'Close rework',
  which: 'Which rework is finished?',
  closeNow: 'Close entry',
  closed: 'Rework closed',
  actions: ['Ground out and rewelded', 'Machined again', 'Cleaned and retested'],
  removeOpen: 'This counts as closing it. Its values stay in the job’s history.',
  summary: (open, all) => (open > 0 ? `${open} open` : `${all} closed`),
};

export const dispatchWords = {
  empty: 'No checklist yet',
  notYours: 'A supervisor fills it in before the job is dispatched.',
  which: 'Which checklist?',
  noTemplate: 'Setup has no checklist template in use.',
  addTemplate: 'Add a template',
  ticked: (ticked, all) => `${ticked} of ${all} ticked`,
  noRemarks: 'None',
  startedBy: (name, when) => `Started by ${name} · ${when}`,
  completedBy: (name) => `Completed by ${name}`,
  remove: 'Delete checklist',
  changed: 'This checklist has changed. Look at it again.',
  dispatchedBy: (name, when) => `By ${name} · ${when}`,
};
