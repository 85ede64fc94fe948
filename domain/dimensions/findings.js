// What a feature's readings say together: its form, the weld it needs and the weld left on it.
import { resultsAlongside, resultsOfFeature } from './beforeWelding.js';
import { buildUp, finishSize, formOf, metalAdded } from './form.js';
import { requirementOf } from './requirement.js';
import { calloutFor, currentOfLine } from './sheet.js';

const formOfResults = (results) => formOf(results.map((result) => result.reading));

const isToBeWelded = (feature) => feature.finishCallout || typeof feature.allowanceMm === 'number';

function buildUpNeeded(feature, worn) {
  if (!isToBeWelded(feature) || !worn) return null;
  const finish = finishSize(requirementOf(calloutFor(feature, 'post')));
  return buildUp(feature.kind, worn, finish, feature.allowanceMm);
}

// The thinnest and the thickest, over the spots that have a size before and after.
function weldLeft(feature, sheet, before) {
  const added = resultsOfFeature(sheet, feature).flatMap((result) => {
    const worn = formOfResults(resultsAlongside(before, result));
    return (worn && metalAdded(feature.kind, worn, result.reading.measuredMm)) ?? [];
  });
  added.sort((a, b) => a.cmp(b));
  // A journal that was only skimmed has no weld, not one of less than nothing.
  const welded = added.length > 0 && (isToBeWelded(feature) || added.at(-1).gt(0));
  return welded ? [added[0], added.at(-1)] : null;
}

// `before` is the pre-machining sheet, given with a post-machining one.
export function findingsOf(line, { sheet, before } = {}) {
  const { feature } = line;
  const form = formOfResults(currentOfLine(line));
  const worn = before ? formOfResults(resultsOfFeature(before, feature)) : form;
  return {
    ...form,
    buildUp: buildUpNeeded(feature, worn),
    weldLeft: before ? weldLeft(feature, sheet, before) : null,
  };
}
