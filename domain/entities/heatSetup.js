// Furnaces and heat treatment procedures, which a supervisor keeps in Setup.
import { choiceWords, fieldWords } from '../../locales/fields.js';
import {
  heatChoices,
  heatLabels as label,
  heatNames,
  heatRuleWords,
} from '../../locales/heatFields.js';
import { choice, day, quantity, text, whole, yesOrNo } from '../fields.js';
import { wasQueued } from '../heat/loadRules.js';
import { controlsNothing, PROCEDURE_DEFAULTS } from '../heat/procedure.js';
import { LIMITS } from '../limits.js';
import { invalidField } from '../validation.js';
import { setupList } from './setup.js';

const optional = true;
const minutes = (name, blank) =>
  whole(name, 1, LIMITS.quantity, { unit: 'min', ...(blank && { optional, blank }) });

export const unitField = choice(label.unit, heatChoices.unit, { optional, blank: 'C' });

export const furnace = setupList({
  name: 'furnace',
  label: heatNames.furnace,
  table: 'furnaces',
  route: 'furnaces',
  uniqueBy: 'name',
  fields: { name: text(fieldWords.name), calibrationDue: day(label.calibrationDue, { optional }) },
});

// Limits are stored in °C. `unit` is the one in which they were written, and are shown.
const fields = {
  name: text(fieldWords.name),
  cycle: choice(fieldWords.cycle, choiceWords.cycle, { optional, blank: 'pwht' }),
  unit: unitField,
  soakLowC: quantity(label.soakLow, '°C'),
  soakHighC: quantity(label.soakHigh, '°C', { optional }),
  soakMin: minutes(label.soakMin),
  cumulativeSoak: yesOrNo(label.cumulativeSoak, PROCEDURE_DEFAULTS.cumulativeSoak),
  controlAboveC: quantity(label.controlAbove, '°C', {
    optional,
    zero: true,
    blank: PROCEDURE_DEFAULTS.controlAboveC,
  }),
  maxHeatRateCH: quantity(label.maxHeatRate, '°C/h', { optional }),
  maxCoolRateCH: quantity(label.maxCoolRate, '°C/h', { optional }),
  maxSpreadC: quantity(label.maxSpread, '°C', { optional }),
  rateWindowMin: minutes(label.rateWindow, PROCEDURE_DEFAULTS.rateWindowMin),
  maxGapMin: minutes(label.maxGap, PROCEDURE_DEFAULTS.maxGapMin),
};

// 0.1.0 counted every save as a revision.
const copyOf = (procedure) => ({
  ...Object.fromEntries([...Object.keys(fields), 'version'].map((name) => [name, procedure[name]])),
  revision: procedure.revision ?? procedure.version,
});

/** The procedure as it stood at `version`; undefined if it never had one. */
export function revisionOf(procedure, version) {
  // Each copy bears the last version at which it stood.
  const copy = [...procedure.revisions, copyOf(procedure)].find((each) => each.version >= version);
  return copy && { ...copy, version };
}

// A form shows a limit to four decimals of its own unit, and converts it back.
const isSame = (a, b) => a === b || (typeof a === 'number' && b !== null && Math.abs(a - b) < 1e-4);

// A cycle started offline ran under the revision on that phone, whatever was edited since.
function revise(context, record, before) {
  const { version, ...kept } = copyOf(before ?? record);
  if (before && Object.keys(fields).every((name) => isSame(record[name], before[name])))
    return kept;
  // One from an older phone's queue is kept, since a night's cycle may follow it.
  if (controlsNothing(record) && !wasQueued(context)) {
    throw invalidField(heatProcedure, 'controlAboveC', heatRuleWords.controlTooHigh);
  }
  if (!before) return { revision: 1, revisions: [] };
  return { revision: kept.revision + 1, revisions: [...before.revisions, copyOf(before)] };
}

export const heatProcedure = setupList({
  name: 'heatProcedure',
  label: heatNames.heatProcedure,
  table: 'heatProcedures',
  route: 'heat-procedures',
  fields,
  check: ({ soakLowC, soakHighC }) => ({
    soakHighC: soakLowC >= (soakHighC ?? Infinity) && heatRuleWords.bandReversed,
  }),
  derive: revise,
});
