// The fields that say how a callout is to be read, shared by readings and plan features.
import { dimensionChoices, dimensionLabels } from '../../locales/dimensions.js';
import { choice } from '../fields.js';
import { calloutRequirement, sameLimits } from './requirement.js';

const option = (name, blank) =>
  choice(dimensionLabels[name], dimensionChoices[name], { optional: true, blank });

export const CALLOUT_OPTIONS = {
  unit: option('unit', 'mm'),
  decimalMark: option('decimalMark', '.'),
  generalTolerance: option('generalTolerance', null),
};

export const calloutOptionsOf = ({ unit, decimalMark, generalTolerance }) => ({
  unit,
  decimalMark,
  generalTolerance,
});

// Gives `{ requirement }`, `{ problem }`, or neither for a blank callout.
export function tryCallout(callout, options) {
  try {
    return callout ? { requirement: calloutRequirement(callout, options ?? {}) } : {};
  } catch (error) {
    return { problem: error.message };
  }
}

// A feature's finish size and allowance are in the unit that its requirement is written in.
export const unitOfFeature = (values) =>
  tryCallout(values.callout, values).requirement?.unit ?? values.unit ?? 'mm';

export const finishOptionsOf = (values) => ({
  ...calloutOptionsOf(values),
  unit: unitOfFeature(values),
});

// Writes the unit into a callout, so that it keeps its size where another is the default.
// Undefined if the callout cannot be read.
export function calloutWithUnit(callout, options) {
  const { requirement: meant } = tryCallout(callout, options);
  const elsewhere = { ...options, unit: options.unit === 'in' ? 'mm' : 'in' };
  const afterNumbers = [...callout.matchAll(/\d+/g)].map((found) => found.index + found[0].length);
  const marked = [callout.length, ...afterNumbers].map(
    (at) => `${callout.slice(0, at)} ${options.unit}${callout.slice(at)}`,
  );
  return [callout, ...marked].find((text) => {
    const { requirement: read } = tryCallout(text, elsewhere);
    return meant && read && read.nominal.eq(meant.nominal) && sameLimits(read, meant);
  });
}
