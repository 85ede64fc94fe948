// The fields that say how a callout is to be read, shared by readings and plan features.
import { dimensionChoices, dimensionLabels } from '../../locales/dimensions.js';
import { choice } from '../fields.js';
import { calloutRequirement } from './requirement.js';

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
