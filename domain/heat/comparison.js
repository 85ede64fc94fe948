// A cycle's figures beside what its procedure requires, and its batches in words.
import { recordWords as words } from '../../locales/heatRecord.js';
import { cutLines } from './cut.js';
import { nameIn } from './paste.js';
import { controlsNothing, limitsOf } from './procedure.js';
import { above } from './units.js';
import { dayAndClockOf, figure, scaleOf } from './wording.js';

// More than a furnace overshoots, and enough to matter to tempered steel.
const FAR_OVER_C = 50;

// The holes that leave each check unproved.
const RATE_HOLES = ['no_readings', 'rate_gap', 'steep_crossing', 'chart_limits'];
const CONTROLLED = {
  heating_rate: [...RATE_HOLES, 'starts_hot'],
  cooling_rate: [...RATE_HOLES, 'ends_hot'],
  spread: ['no_readings', 'never_together', 'spread_apart', 'chart_limits'],
};
const UNPROVED_BY = {
  short_soak: ['no_readings', 'soak_gap', 'soak_outside'],
  over_temperature: ['no_readings'],
  ...CONTROLLED,
};

export function bandOf({ soakLowC, soakHighC }, unit) {
  const { limit, sign } = scaleOf(unit);
  return words.band(limit(soakLowC), Number.isFinite(soakHighC) && limit(soakHighC), sign);
}

export const soakRequiredBy = (procedure, unit) =>
  words.soakAt(procedure.soakMin, bandOf(procedure, unit));

const lacksSpread = ({ outcome, procedure }) =>
  Boolean(procedure.maxSpreadC) && outcome.thermocoupleCount === 1 && outcome.spreadC === null;

// Only a procedure from before this was refused can be controlled above its own soak.
const lacksControl = ({ outcome, procedure }) =>
  controlsNothing(procedure) && !above(outcome.peakC, procedure.controlAboveC);

/** With no top to the band, no reading fails. A preheat's set temperature is only its least. */
export const isFarOverSet = ({ outcome, procedure, setTempC }) =>
  !procedure.soakHighC &&
  procedure.cycle !== 'preheat' &&
  above(outcome.peakC, setTempC + FAR_OVER_C);

/** Whether a pass is worth a second look. */
export const isDoubtfulPass = (load) =>
  lacksSpread(load) || lacksControl(load) || isFarOverSet(load);

/** What a pass means for this load. */
export function passNote(load) {
  const { outcome, procedure, setTempC } = load;
  const { reading, step } = scaleOf(load.unit);
  const unchecked = [
    !procedure.soakHighC && words.unchecked.noTop(reading(outcome.peakC)),
    isFarOverSet(load) && words.unchecked.overSet(step(outcome.peakC - setTempC)),
    procedure.soakHighC && outcome.peakUnread && words.unchecked.peakUnread,
    lacksSpread(load) && words.unchecked.single,
    lacksControl(load) && words.unchecked.uncontrolled(reading(procedure.controlAboveC)),
  ].filter(Boolean);
  return unchecked.length > 0 ? words.allBut(unchecked) : words.allMet;
}

/** One row for the soak and each limit: `{ kind, label, required, actual, state }`. */
export function comparisonOf({ outcome, procedure, unit }) {
  const limits = limitsOf(procedure);
  const scale = scaleOf(unit);
  const step = (limit, value, per = String) => [
    limit < Infinity && words.atMost(per(`${scale.stepLimit(limit)} ${scale.sign}`)),
    value !== null && per(scale.step(value, limit)),
  ];
  const { soakHighC, soakMin } = limits;
  const cells = {
    short_soak: [
      soakRequiredBy(limits, unit),
      words.minutes(figure(outcome.soakCountedMin, soakMin)),
    ],
    over_temperature: [
      soakHighC < Infinity ? words.atMost(`${scale.limit(soakHighC)} ${scale.sign}`) : words.noTop,
      outcome.peakC !== null && scale.reading(outcome.peakC, soakHighC),
    ],
    heating_rate: step(limits.maxHeatRateCH, outcome.heatRateCH, words.perHour),
    cooling_rate: step(limits.maxCoolRateCH, outcome.coolRateCH, words.perHour),
    spread: step(limits.maxSpreadC, outcome.spreadC),
  };
  function stateOf(kind, actual) {
    if (outcome.deviations.some((deviation) => deviation.kind === kind)) return 'missed';
    if (kind === 'spread' && lacksSpread({ outcome, procedure })) return 'single';
    if (kind === 'over_temperature' && soakHighC === Infinity) return 'unchecked';
    if (outcome.verdict === 'running') return 'open';
    if (kind in CONTROLLED && lacksControl({ outcome, procedure })) return 'unchecked';
    if (outcome.verdict === 'aborted') return actual ? 'stopped' : 'unknown';
    const leavesUnproved = (hole) =>
      (hole.missing ?? [kind]).includes(kind) && UNPROVED_BY[kind].includes(hole.kind);
    if (!outcome.holes.some(leavesUnproved)) return 'met';
    return actual && !outcome.holes.some((hole) => hole.kind === 'no_readings')
      ? 'partly'
      : 'unknown';
  }
  return Object.entries(cells)
    .filter(([, [required]]) => required)
    .map(([kind, [required, figures]]) => {
      const actual = outcome.peakC !== null && figures;
      const isChartSoak = kind === 'over_temperature' && outcome.peakUnread;
      return {
        kind,
        label: isChartSoak ? words.chartSoakTemp : words.checks[kind],
        required,
        actual: actual || words.none,
        state: stateOf(kind, actual),
      };
    });
}

function chartText(chart, unit) {
  const scale = scaleOf(unit);
  const level = `${scale.limit(chart.soakTempC)} ${scale.sign}`;
  const peak = chart.peakC ? [words.chartPeak(`${scale.limit(chart.peakC)} ${scale.sign}`)] : [];
  const others = Object.entries(words.chartParts)
    .filter(([name]) => Number.isFinite(chart[name]))
    .map(([name, part]) => {
      const text = `${part} ${scale.stepLimit(chart[name])} ${scale.sign}`;
      return name === 'spreadC' ? text : words.perHour(text);
    });
  return words.chartFigures(chart.number, [words.soakAt(chart.soakMin, level), ...peak, ...others]);
}

/** When a batch's readings were taken, or for a paper chart when it was read. */
export const timeOfBatch = ({ readings, createdAt }) => readings?.times[0] ?? Date.parse(createdAt);

export const inTimeOrder = (batches) =>
  [...batches].sort((a, b) => timeOfBatch(a) - timeOfBatch(b));

/** What a batch holds, as it was entered. */
export function batchText({ readings, chart, unit = 'C', valueCount }, showTime) {
  if (chart) return chartText(chart, unit);
  const { times, channels } = readings;
  if (times.length === 1) {
    const read = channels.filter(({ values }) => values[0] !== null);
    return `${read.map(({ name, values }) => `${name} ${values[0]}`).join(' · ')} °${unit}`;
  }
  const names = channels.map(({ name, heading = name }) =>
    [heading, nameIn(heading)].includes(name) ? name : words.sameAs(name, nameIn(heading)),
  );
  const span = words.readingsBetween(valueCount, showTime(times[0]), showTime(times.at(-1)));
  return `${span}: ${names.join(', ')}`;
}

const outsideText = ({ count, from, to }, showTime) =>
  words.outside(words.readingsBetween(count, showTime(from), showTime(to)));

function peakOf({ outcome, procedure, unit }, name) {
  const left = outcome.leftOutPeaks?.find((each) => each.name === name);
  return left && scaleOf(unit).reading(left.peakC, procedure.soakLowC, procedure.soakHighC);
}

/** What a reader should know beside the findings: an abort, a closed job, whatever was left out. */
export const remarksOn = ({ entry, load, batches = [] }, showTime = dayAndClockOf) =>
  [
    load?.abortReason && words.aborted(load.abortReason),
    entry.verdict === 'unfinished' && words.unfinished,
    load &&
      entry.lateReason &&
      words.joinedLate(showTime(Date.parse(entry.createdAt)), entry.lateReason),
    load?.outcome.chartNumber && words.fromChart(load.outcome.chartNumber),
    ...(load?.leftOut ?? []).map(({ name, reason }) =>
      words.leftOut(name, reason, peakOf(load, name)),
    ),
    load?.outcome.outside && outsideText(load.outcome.outside, showTime),
    ...inTimeOrder(batches)
      .filter(({ struckReason }) => !struckReason)
      .map((batch) => cutLines(batch, showTime).join('\n')),
  ].filter(Boolean);
