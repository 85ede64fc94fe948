// Pairs results after welding with the sizes before it, whether each was planned or a quick entry.
import { currentOfLine, nameKey, placeKey } from './sheet.js';

const orElse = (results, others) => (results?.length ? results : (others() ?? []));

// A feature's current results. Quick entries of its name stand in where it has none.
export const resultsOfFeature = (sheet, feature) =>
  orElse(currentOfLine(sheet.lineOf.get(feature.id)), () =>
    sheet.currentAt.get(nameKey(feature.name)),
  );

const plannedAs = (sheet, name) =>
  sheet.lines.filter(({ feature }) => nameKey(feature.name) === nameKey(name));

// The other sheet's current results for a planned `spot`, or else for a `reading`.
export function resultsAlongside(other, { spot, reading }) {
  const name = spot?.feature.name ?? reading.feature;
  return orElse(other.currentAt.get(spot?.key ?? placeKey(reading)), () =>
    spot || reading.planFeatureId
      ? other.currentAt.get(nameKey(name))
      : plannedAs(other, name).flatMap(currentOfLine),
  );
}

// Spots that were measured before welding, and left the plan before they were measured after it.
export const droppedSpots = (sheet, before) =>
  before.unplanned.filter(
    (result) =>
      result.removed &&
      !sheet.currentAt.has(placeKey(result.reading)) &&
      before.currentAt.get(placeKey(result.reading))?.[0] === result,
  );

export async function showsAfterWelding(reader, { jobId, phase, planFeatureId, feature }) {
  if (phase !== 'pre') return false;
  if (planFeatureId) return true;
  const plan = await reader.find('planFeature', { jobId });
  const later = await reader.find('dimension', { jobId, phase: 'post' });
  const names = [...plan.map(({ name }) => name), ...later.map((reading) => reading.feature)];
  return names.some((name) => nameKey(name) === nameKey(feature));
}
