// The words of a cycle's figures and method, on screen and on the printed record.
import { counted } from './counted.js';

export const recordWords = {
  cycle: (number, cycles, name) => (cycles > 1 ? `Cycle ${number} of ${cycles}, ${name}` : name),
  outcome: (cycle, verdict) => `${cycle}: ${verdict.toLowerCase()}`,
  figures: 'Required against actual',
  columns: { check: 'Check', required: 'Required', actual: 'Actual', result: 'Result' },
  checks: {
    short_soak: 'Soak',
    over_temperature: 'Highest reading',
    heating_rate: 'Heating rate',
    cooling_rate: 'Cooling rate',
    spread: 'Spread',
  },
  chartSoakTemp: 'Soak temperature',
  states: {
    met: 'Met',
    missed: 'Not met',
    unknown: 'Not shown',
    partly: 'Shown in part',
    open: 'So far',
    stopped: 'Until aborted',
    single: 'One thermocouple',
    unchecked: 'Not checked',
  },
  band: (low, high, sign) => (high ? `${low}–${high} ${sign}` : `${low} ${sign} or above`),
  soakAt: (minutes, band) => `${minutes} min at ${band}`,
  atMost: (limit) => `At most ${limit}`,
  noTop: 'No upper limit',
  minutes: (minutes) => `${minutes} min`,
  perHour: (step) => `${step}/h`,
  none: '—',
  curve: 'Temperature curve',
  soakCurve: 'The soak, enlarged',
  key: {
    band: 'Band',
    soak: 'Counted soak',
    fault: 'Deviation',
    control: 'Control line',
    outside: 'Outside the cycle',
  },
  findings: 'Deviations and gaps in the evidence',
  allMet: 'Every requirement of the procedure was met.',
  allBut: (unchecked) => `The procedure was met. ${unchecked.join(' ')}`,
  unchecked: {
    single: 'With one thermocouple, its limit on spread could not be checked.',
    noTop: (peak) => `It has no upper limit, so the highest reading, ${peak}, was not checked.`,
    peakUnread: 'The highest temperature was not read from the chart.',
    overSet: (step) => `That is ${step} over the set temperature.`,
    uncontrolled: (control) =>
      `Its rates and spread count only above ${control}, which was never reached.`,
  },
  lost: (verdict, checks) =>
    `Verdict then: ${verdict}${checks.length ? ` (not met: ${checks.join(', ').toLowerCase()})` : ''}`,
  leftLoad: (cycle, start) => `Taken out of the ${cycle} cycle of ${start}`,
  leftBy: (name, when, reason) => `${name}, ${when}: ${reason}`,
  leftLoads: (count) => `Taken out of ${counted(count, 'cycle')}`,
  outside: (span) => `Dated outside the cycle, and so no proof: ${span}`,
  fromChart: (number) => `Read from paper chart ${number}`,
  noFurnace: 'Local heating, no furnace',
  calibration: (due) => `Calibration due ${due}`,
  overdue: (due) => `Calibration overdue since ${due}`,
  revision: ({ name, revision, version }) => `${name}, revision ${revision ?? version}`,
  duration: 'Duration',
  startedBy: 'Started by',
  finishedBy: 'Finished by',
  abortedBy: 'Aborted by',
  aborted: (reason) => `Aborted: ${reason}`,
  unfinished: 'The job was closed while this cycle was running.',
  joinedLate: (when, reason) => `This job was added to the load late, on ${when}: ${reason}`,
  leftOut: (name, reason, peak) =>
    `${name} left out: ${reason}${peak ? ` (its highest reading was ${peak})` : ''}`,
  struck: (name, reason) => `Struck out by ${name}: ${reason}`,
  struckOut: (count, reasons) =>
    `${counted(count, 'set')} of readings struck out: ${reasons.join('; ')}`,
  cut: {
    before: (span, highest) => `Cut off the log’s start: ${span}. ${highest}`,
    after: (span, highest) => `Cut off the log’s end: ${span}. ${highest}`,
  },
  highest: (reading, channel, when) => `The highest was ${reading}, ${channel} on ${when}.`,
  cutReason: (reason) => `Reason for the cut: ${reason}`,
  when: 'Time',
  recordedBy: 'Recorded by',
  readingsBetween: (count, from, to) =>
    `${counted(count, 'reading')} ${from === to ? `on ${from}` : `from ${from} to ${to}`}`,
  sameAs: (name, heading) => `${name} (${heading})`,
  chartFigures: (number, figures) => `Chart ${number}: ${figures.join(', ')}`,
  chartPeak: (reading) => `highest ${reading}`,
  chartParts: { heatRateCH: 'heating', coolRateCH: 'cooling', spreadC: 'spread' },
  total: 'Time at temperature',
  totalOver: (cycles) => `Across ${counted(cycles, 'stress relief or PWHT cycle')} of this job`,
  totalStated: (duration) => `${duration} of it stated without readings`,
  readingsAway: 'This cycle’s readings had not reached the device, so its curve is not shown.',
  method: 'Method',
  methodText: (p) =>
    [
      `The part soaks between two consecutive readings when every thermocouple is in the band at both, limits included, and they are at most ${p.maxGapMin} min apart. Nothing is interpolated.`,
      p.cumulativeSoak ? 'Broken soak time adds up.' : 'The longest unbroken soak counts.',
      `Rates are measured from each reading to the first one at least ${p.rateWindowMin} min later. Rates and spread count above ${p.control}.`,
      'A value on its limit is allowed.',
      p.ownTimes &&
        'Readings outside the cycle’s times prove nothing, but a deviation in them counts.',
    ]
      .filter(Boolean)
      .join(' '),
  chartMethod:
    "The soak was read from a paper chart by the person named, and checked against the procedure and the cycle's times.",
};
