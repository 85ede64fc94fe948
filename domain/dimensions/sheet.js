// A job's plan and readings for one phase, laid out as a measuring sheet.
import { inOrder } from '../order.js';
import { calloutOptionsOf, finishOptionsOf } from './calloutFields.js';
import { passesByTemperature, requirementOf, sameLimits } from './requirement.js';

export const STAGE_OF_PHASE = { pre: 'pre_machining', post: 'post_machining' };
export const phaseOfStage = (stage) => (stage === STAGE_OF_PHASE.post ? 'post' : 'pre');

export const inPlanOrder = (plan) =>
  inOrder('planFeature', [...plan]).sort((a, b) => a.position - b.position);

// With no finish size of its own, a feature must end up as its requirement says.
export const calloutFor = (feature, phase) =>
  phase === 'post' && feature.finishCallout
    ? { callout: feature.finishCallout, ...finishOptionsOf(feature) }
    : { callout: feature.callout, ...calloutOptionsOf(feature) };

// Its requirement, and its finish size if it has one.
export const requirementsOfFeature = (feature) =>
  (feature.finishCallout ? ['pre', 'post'] : ['pre']).map((phase) =>
    requirementOf(calloutFor(feature, phase)),
  );

export const spotKey = ({ planFeatureId, station, direction }) =>
  `${planFeatureId}/${station ?? 1}/${direction ?? 1}`;

export const nameKey = (name) => `name ${name.trim().replace(/\s+/g, ' ').toLowerCase()}`;

// A quick entry has only its name to say where it was taken.
export const placeKey = (reading) =>
  reading.planFeatureId ? spotKey(reading) : nameKey(reading.feature);

function lineFor(feature, phase) {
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

// The counts in a tally that cast doubt on a verdict.
export const MARKS = ['planChanged', 'overdue', 'temperature'];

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
    temperature: count((result) => result.passesByTemperature),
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
  const lines = inPlanOrder(plan).map((feature) => lineFor(feature, phase));
  const spots = lines.flatMap((line) => line.spots);
  const spotAt = new Map(spots.map((spot) => [spot.key, spot]));
  const currentAt = new Map();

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
      removed: planChanged && !spot,
      passesByTemperature: passesByTemperature(requirement, reading),
      superseded: superseded.has(reading.id),
    };
    spot?.results.push(result);
    if (result.superseded) return result;
    spot?.current.push(result);
    const key = placeKey(reading);
    if (!currentAt.has(key)) currentAt.set(key, []);
    currentAt.get(key).push(result);
    return result;
  });
  const unplanned = results.filter((result) => !result.spot);
  const resultOf = new Map(results.map((result) => [result.reading.id, result]));
  return {
    phase,
    lines,
    lineOf: new Map(lines.map((line) => [line.feature.id, line])),
    spots,
    spotAt,
    currentAt,
    results,
    resultOf,
    unplanned,
    tally: tallyOf(results, spots),
  };
}

export const resultsOfLine = (line) => line.spots.flatMap((spot) => spot.results);
export const currentOfLine = (line) => line.spots.flatMap((spot) => spot.current);

export const openSpotAfter = (spots, key) =>
  spots.slice(spots.findIndex((spot) => spot.key === key) + 1).find((spot) => !spot.current.length);

// Measuring carries on past the newest reading, and only then returns to what was skipped.
export const resumeSpot = ({ spots, results }) =>
  openSpotAfter(spots, results.findLast((result) => result.spot)?.spot.key) ?? openSpotAfter(spots);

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
