// Limits, verdicts and findings in words, the same on screen and on paper.
import { dimensionProblems, verdictWords as words } from '../../locales/dimensions.js';
import { resultsAlongside } from './beforeWelding.js';
import { findingsOf } from './findings.js';
import { isWide, judge, limitTexts, thermalGrowth } from './requirement.js';
import { currentOfLine } from './sheet.js';
import { showDeviation, showLength, toMm } from './units.js';

const GROWTH_DECIMALS = { mm: 4, in: 5 };

export function limitsLine(requirement) {
  const { lower, upper, unit } = limitTexts(requirement);
  if (lower && upper) return words.between(lower, upper, unit);
  if (upper) return words.atMost(upper, unit);
  return lower ? words.atLeast(lower, unit) : words.noLimits;
}

export const measuredText = ({ reading, requirement }) =>
  showLength(reading.measuredMm, requirement.unit, reading.decimals?.measuredMm);

// A dash between the ends could be read as a minus.
const span = (ends) => words.span([...new Set(ends)]);

// The only reading, or the least and the most.
export function measuredSpan(results) {
  const sorted = [...results].sort((a, b) => a.reading.measuredMm - b.reading.measuredMm);
  return sorted.length > 0 ? span([sorted[0], sorted.at(-1)].map(measuredText)) : '';
}

export const alongsideText = (other, place) =>
  other ? measuredSpan(resultsAlongside(other, place)) : '';

// Why a requirement that can be read is probably not the one that was meant.
export function doubtAbout(requirement, kind) {
  const { fit } = requirement;
  const forHole = fit && /^[A-Z]/.test(fit);
  if (fit && kind === (forHole ? 'outside' : 'bore')) {
    return forHole ? dimensionProblems.holeFit(fit) : dimensionProblems.shaftFit(fit);
  }
  return isWide(requirement) ? dimensionProblems.wide : null;
}

export function verdictOf({ reading, requirement }) {
  const { verdict, deviation, past } = judge(requirement, reading.measuredMm);
  const as = [requirement.unit, reading.decimals?.measuredMm];
  return {
    verdict,
    out: Boolean(past),
    word: words[verdict],
    deviation: showDeviation(deviation, ...as),
    past: past && words.past[verdict](showLength(past, ...as)),
  };
}

// The growth is an estimate, so it is the one figure that is rounded.
export function growthWarning(requirement, partTempC) {
  const growth = thermalGrowth(requirement, partTempC);
  if (!growth) return null;
  const { unit } = requirement;
  const rounded = growth.abs().div(toMm(1, unit)).round(GROWTH_DECIMALS[unit]);
  return {
    word: growth.gt(0) ? words.warm : words.cold,
    detail: words.growth(partTempC, `${rounded.toFixed()} ${unit}`, growth.gt(0)),
  };
}

function planCaution({ reading, spot }) {
  if (!spot) return { word: words.removed };
  const now = verdictOf({ reading, requirement: spot.requirement });
  return {
    word: words.planChanged,
    detail: words.planNow(spot.requirement.text, now.out && now.word),
  };
}

function gaugeCaution({ overdueGaugeName, gaugeName }) {
  const swapped = overdueGaugeName && overdueGaugeName !== gaugeName;
  return { word: words.overdue, detail: swapped ? words.firstGauge(overdueGaugeName) : undefined };
}

// What else a reader should know about a result, as `{ word, detail }`.
export function cautionsOf(result) {
  const { reading, requirement } = result;
  const growth = growthWarning(requirement, reading.partTempC);
  return [
    result.planChanged && planCaution(result),
    reading.gaugeOverdue && gaugeCaution(reading),
    result.passesByTemperature ? { ...growth, word: words.outAtReference } : growth,
  ].filter(Boolean);
}

export const cautionLine = ({ word, detail }) => [word, detail].filter(Boolean).join('. ');

// "Station 2, 90°", or nothing for a feature that is read once.
export function spotName({ station, direction, feature }) {
  const names = [
    (!feature || feature.stations > 1) && words.station(station ?? 1),
    (!feature || feature.directions > 1) && words.directions[(direction ?? 1) - 1],
  ];
  return names.filter(Boolean).join(', ');
}

// Without its feature, nothing says which parts of a spot's name could be left out.
export function placeOf({ spot, removed, reading: { station, direction } }) {
  if (spot) return spotName(spot);
  return removed || station > 1 || direction > 1 ? spotName({ station, direction }) : '';
}

// Least, most, ovality, taper and build-up, as `{ key, text, perSide }`, where they say something.
export function findingLines(line, sheets) {
  const findings = findingsOf(line, sheets);
  const readings = currentOfLine(line).map((result) => result.reading);
  const decimals = Math.max(0, ...readings.map((reading) => reading.decimals?.measuredMm ?? 0));
  const round = line.feature.kind !== 'length';
  const form = readings.length > 1 ? ['least', 'most', round && 'ovality', 'taper'] : [];
  const show = (length) => showLength(length, line.requirement.unit, decimals).replace('-', '−');
  return [...form, 'buildUp', 'weldLeft']
    .filter((key) => findings[key])
    .map((key) => ({
      key,
      text: span([findings[key]].flat().map(show)),
      perSide: round && !form.includes(key),
    }));
}

export const tallyParts = (tally) =>
  Object.entries(words.tally)
    .filter(([key]) => tally[key] > 0)
    .map(([key, say]) => ({ key, text: say(tally[key]) }));

export const tallyLine = (tally) =>
  tallyParts(tally)
    .map((part) => part.text)
    .join(', ');
