// A job's plan and readings for one phase, laid out as a measuring sheet.
import { inOrder } from '../order.js';
import { calloutOptionsOf, finishOptionsOf } from './calloutFields.js';
import { buildUp, finishSize, formOf } from './form.js';
import { requirementOf, sameLimits } from './requirement.js';

export const STAGE_OF_PHASE = { pre: 'pre_machining', post: 'post_machining' };
export const phaseOfStage = (stage) => (stage === STAGE_OF_PHASE.post ? 'post' : 'pre');

export const inPlanOrder = (plan) =>
  inOrder('planFeature', [...plan]).sort((a, b) => a.position - b.position);

// With no finish size of its own, a feature must end up as its requirement says.
export const calloutFor = (feature, phase) =>
  phase === 'post' && feature.finishCallout
    ? { callout: feature.finishCallout, ...finishOptionsOf(feature) }
    : { callout: feature.callout, ...calloutOptionsOf(feature) };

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
  const readings = inOrder(
    'dimension',
    allReadings.filter((reading) => reading.phase === phase),
  );
  const superseded = new Set(readings.map((reading) => reading.supersedesId));
  const lines = inPlanOrder(plan).map((feature) => lineOf(feature, phase));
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
  const resultOf = new Map(results.map((result) => [result.reading.id, result]));
  return {
    phase,
    lines,
    spots,
    spotAt,
    results,
    resultOf,
    unplanned,
    tally: tallyOf(results, spots),
  };
}

export const resultsOfLine = (line) => line.spots.flatMap((spot) => spot.results);

export function findingsOf({ feature, spots }, phase) {
  const form = formOf(spots.flatMap((spot) => spot.current.map((result) => result.reading)));
  const welded = feature.finishCallout || typeof feature.allowanceMm === 'number';
  if (!form || phase === 'post' || !welded) return form;
  const finish = finishSize(requirementOf(calloutFor(feature, 'post')));
  return { ...form, buildUp: buildUp(feature.kind, form, finish, feature.allowanceMm) };
}

export const openSpotAfter = (spots, key) =>
  spots.slice(spots.findIndex((spot) => spot.key === key) + 1).find((spot) => !spot.current.length);

// Measuring carries on past the newest reading, and only then returns to what was skipped.
export const resumeSpot = ({ spots, results }) =>
  openSpotAfter(spots, results.findLast((result) => result.spot)?.spot.key) ?? openSpotAfter(spots);

// The current results of the other phase's sheet for a spot, or for a feature named in a quick entry.
export function resultsAlongside(other, { spot, name }) {
  if (spot) return other.spotAt.get(spot.key).current;
  const named = ({ reading }) => reading.feature.toLowerCase() === name?.toLowerCase();
  return other.unplanned.filter((result) => !result.superseded && named(result));
}

// The sheet of a phase. Post-machining comes with the sheet from `before` welding.
export async function readSheets(reader, jobId, phase, entries) {
  const plan = await reader.find('planFeature', { jobId });
  const sheetOf = async (name, readings) =>
    measuringSheet(
      plan,
      readings ?? (await reader.find('dimension', { jobId, phase: name })),
      name,
    );
  return {
    sheet: await sheetOf(phase, entries),
    before: phase === 'post' ? await sheetOf('pre') : null,
  };
}
