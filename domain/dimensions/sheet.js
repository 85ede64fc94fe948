// A job's plan and readings for one phase, laid out as a measuring sheet.
import { calloutOptionsOf } from './calloutFields.js';
import { buildUp, finishSize, formOf } from './form.js';
import { requirementOf, sameLimits } from './requirement.js';

export const STAGE_OF_PHASE = { pre: 'pre_machining', post: 'post_machining' };
export const phaseOfStage = (stage) => (stage === STAGE_OF_PHASE.post ? 'post' : 'pre');

const byText = (a, b) => (a < b ? -1 : Number(a > b));
const oldestFirst = (a, b) => byText(a.createdAt, b.createdAt) || byText(a.id, b.id);
export const inPlanOrder = (a, b) => a.position - b.position || oldestFirst(a, b);

// With no finish size of its own, a feature must end up as its requirement says.
export const calloutFor = (feature, phase) => ({
  callout: (phase === 'post' && feature.finishCallout) || feature.callout,
  ...calloutOptionsOf(feature),
});

export const spotKey = ({ planFeatureId, station, direction }) =>
  `${planFeatureId}/${station ?? 1}/${direction ?? 1}`;

function lineOf(feature, phase) {
  const requirement = requirementOf(calloutFor(feature, phase));
  const line = { feature, requirement, spots: [] };
  for (let station = 1; station <= feature.stations; station += 1) {
    for (let direction = 1; direction <= feature.directions; direction += 1) {
      const key = spotKey({ planFeatureId: feature.id, station, direction });
      line.spots.push({ key, feature, requirement, station, direction, results: [], current: [] });
    }
  }
  return line;
}

export function tallyOf(results, spots = []) {
  const current = results.filter((result) => !result.superseded);
  const count = (test) => current.filter(test).length;
  return {
    in: count(({ reading }) => reading.inTolerance === true),
    out: count(({ reading }) => reading.inTolerance === false),
    reference: count(({ reading }) => reading.inTolerance === null),
    missing: spots.filter((spot) => !spot.current.length).length,
    overdue: count(({ reading }) => reading.gaugeOverdue),
    planChanged: count((result) => result.planChanged),
  };
}

// A result is a reading with its standing. Two people who read one spot unaware of each other
// both stay current, so that a failure is never hidden by someone else's pass.
export function measuringSheet(plan, allReadings, phase) {
  const readings = allReadings.filter((reading) => reading.phase === phase).sort(oldestFirst);
  const superseded = new Set(readings.map((reading) => reading.supersedesId));
  const lines = [...plan].sort(inPlanOrder).map((feature) => lineOf(feature, phase));
  const spots = lines.flatMap((line) => line.spots);
  const spotAt = new Map(spots.map((spot) => [spot.key, spot]));

  const results = readings.map((reading) => {
    const spot = spotAt.get(spotKey(reading));
    const requirement = requirementOf(reading);
    const asPlanned =
      spot && (spot.requirement === requirement || sameLimits(spot.requirement, requirement));
    const planChanged = Boolean(reading.planFeatureId) && !asPlanned;
    const result = {
      reading,
      requirement,
      spot,
      planChanged,
      superseded: superseded.has(reading.id),
    };
    spot?.results.push(result);
    if (!result.superseded) spot?.current.push(result);
    return result;
  });
  const unplanned = results.filter((result) => !result.spot);
  return { phase, lines, spots, results, unplanned, tally: tallyOf(results, spots) };
}

export const resultsOfLine = (line) => line.spots.flatMap((spot) => spot.results);

export function findingsOf({ feature, spots }, phase) {
  const form = formOf(spots.flatMap((spot) => spot.current.map((result) => result.reading)));
  if (!form || phase === 'post' || !feature.finishCallout) return form;
  const finish = finishSize(requirementOf(calloutFor(feature, 'post')));
  return { ...form, buildUp: buildUp(feature.kind, form, finish, feature.allowanceMm) };
}

// The first open spot after `key`, going round to those skipped earlier. Null when none is open.
export function nextSpot(spots, key, isOpen = (spot) => !spot.current.length) {
  const from = spots.findIndex((spot) => spot.key === key) + 1;
  return [...spots.slice(from), ...spots.slice(0, from)].find(isOpen) ?? null;
}

export const resumeSpot = ({ spots, results }) =>
  nextSpot(spots, results.findLast((result) => result.spot)?.spot.key);
