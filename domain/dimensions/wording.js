// Limits, verdicts and findings in words, the same on screen and on paper.
import { verdictWords as words } from '../../locales/dimensions.js';
import { judge, limitTexts, thermalGrowth } from './requirement.js';
import { findingsOf, resultsAlongside } from './sheet.js';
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

export const alongsideText = (other, place) =>
  other ? resultsAlongside(other, place).map(measuredText).join(', ') : '';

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

// What else a reader should know about a result, as `{ word, detail }`.
export function cautionsOf({ reading, requirement, planChanged, spot }) {
  const planNow = spot ? words.planNow(spot.requirement.text) : words.notInPlan;
  return [
    planChanged && { word: words.planChanged, detail: planNow },
    reading.gaugeOverdue && { word: words.overdue },
    growthWarning(requirement, reading.partTempC),
  ].filter(Boolean);
}

// "Station 2, 90°", or nothing for a feature that is read once.
export function spotName({ station, direction, feature }) {
  const names = [
    (feature?.stations > 1 || station > 1) && words.station(station),
    (feature?.directions > 1 || direction > 1) && words.directions[direction - 1],
  ];
  return names.filter(Boolean).join(', ');
}

export const placeOf = ({ spot, reading }) =>
  spotName(spot ?? { station: reading.station, direction: reading.direction });

// Least, most, ovality, taper and build-up, as `{ key, label, text }`, where they say something.
export function findingLines(line, phase) {
  const findings = findingsOf(line, phase);
  if (!findings) return [];
  const readings = line.spots.flatMap((spot) => spot.current.map((result) => result.reading));
  const decimals = Math.max(...readings.map((reading) => reading.decimals?.measuredMm ?? 0));
  const keys = [...(readings.length > 1 ? ['least', 'most', 'ovality', 'taper'] : []), 'buildUp'];
  const round = line.feature.kind !== 'length';
  return keys
    .filter((key) => findings[key] && (round || key !== 'ovality'))
    .map((key) => ({
      key,
      label: key === 'buildUp' && round ? words.buildUpPerSide : words[key],
      text: showLength(findings[key], line.requirement.unit, decimals),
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
