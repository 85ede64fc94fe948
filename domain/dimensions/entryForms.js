// The forms for a quick entry and a plan feature. Their lengths may be typed in inches, so they
// hold text, which `readQuickEntry` and `readFeature` turn into what the entity stores.
import { calloutWords } from '../../locales/callouts.js';
import { dimensionChoices, dimensionProblems } from '../../locales/dimensions.js';
import { entryWords, planWords } from '../../locales/measuring.js';
import { dimension } from '../entities/dimension.js';
import { planFeature } from '../entities/planFeature.js';
import { choice, text } from '../fields.js';
import { readForm } from '../forms.js';
import { showField } from '../numbers.js';
import { tryCallout, unitOfFeature } from './calloutFields.js';
import { readAllowance, readMeasured } from './readings.js';
import { requirementOf } from './requirement.js';
import { typedLength } from './units.js';

export const PLAIN_FIELDS = ['nominalMm', 'tolPlusMm', 'tolMinusMm'];

const typedAs = ({ label }) => text(label, { optional: true });
const mustChoose = ({ label }, names) => choice(label, names);
const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

function attempt(read) {
  try {
    return { values: read() };
  } catch (error) {
    return { problem: error.message };
  }
}

const PLAIN_FORM = {
  fields: Object.fromEntries(
    PLAIN_FIELDS.map((name) => [name, { ...dimension.fields[name], optional: false }]),
  ),
};
const NO_PLAIN_FIELDS = { nominalMm: null, tolPlusMm: null, tolMinusMm: null };

// A typed sign says on which side of the nominal a limit lies. With none, the label says it.
// Limits that lie on one side, as those of 35 p6 do, are stored as a callout.
function plainRequirement(values, decimalMark) {
  const { payload, problems } = readForm(PLAIN_FORM, values, { decimalMark });
  if (Object.keys(problems).length > 0) return { requirement: null, payload, problems };
  const [upper, size] = [payload.tolPlusMm, Math.abs(payload.tolMinusMm)];
  const lower = /^\s*\+/.test(values.tolMinusMm) ? size : -size;
  const metric = { unit: 'mm', generalTolerance: null };
  if (upper >= 0 && lower <= 0) {
    const plain = { ...payload, ...metric, tolMinusMm: size, callout: null };
    return { requirement: requirementOf(plain), payload: plain, problems };
  }
  const signed = (name, deviation) =>
    (deviation < 0 ? '-' : '+') + showField({ ...payload, [name]: Math.abs(deviation) }, name);
  const deviations = [signed('tolPlusMm', upper), signed('tolMinusMm', lower)];
  const callout = `${showField(payload, 'nominalMm')} ${deviations.join('/')}`;
  const { requirement, problem } =
    upper > lower
      ? tryCallout(callout, metric)
      : { problem: dimensionProblems.limitsCross(...deviations) };
  return {
    requirement,
    payload: { ...NO_PLAIN_FIELDS, ...metric, callout },
    problems: { [lower > 0 ? 'tolMinusMm' : 'tolPlusMm']: problem },
  };
}

function typedRequirement(values, decimalMark) {
  if (values.notation !== 'callout') return plainRequirement(values, decimalMark);
  const { requirement, problem = !requirement && calloutWords.empty } = tryCallout(
    values.callout,
    values,
  );
  return { requirement, payload: NO_PLAIN_FIELDS, problems: { callout: problem } };
}

export const unitOfReading = (values) =>
  values.callout && values.notation !== 'numbers' ? unitOfFeature(values) : 'mm';

export function readQuickEntry(values, decimalMark) {
  const { requirement, payload, problems } = typedRequirement(values, decimalMark);
  const measured = attempt(() => readMeasured(values.measuredMm, requirement, decimalMark));
  const decimals = { ...payload.decimals, ...measured.values?.decimals };
  return {
    requirement,
    measured: measured.values,
    payload: { ...payload, ...measured.values, decimals },
    problems: { ...problems, measuredMm: measured.problem },
  };
}

export function quickEntryForm(decimalMark) {
  const { fields } = dimension;
  return {
    name: dimension.name,
    label: dimension.label,
    fields: {
      ...pick(fields, [
        'feature',
        'callout',
        'decimalMark',
        'generalTolerance',
        'gaugeId',
        'partTempC',
      ]),
      ...Object.fromEntries(
        [...PLAIN_FIELDS, 'measuredMm'].map((name) => [name, typedAs(fields[name])]),
      ),
      notation: choice(entryWords.notation, entryWords.notations),
      unit: mustChoose(fields.unit, dimensionChoices.unit),
    },
    check: (values) => readQuickEntry(values, decimalMark).problems,
    asTyped(record) {
      const { callout, measuredMm, decimals } = record;
      return {
        notation: callout ? 'callout' : 'numbers',
        ...record,
        unit: record.unit ?? 'mm',
        decimalMark: callout ? record.decimalMark : decimalMark,
        ...Object.fromEntries(
          PLAIN_FIELDS.map((name) => [name, callout ? '' : showField(record, name)]),
        ),
        measuredMm: typedLength(measuredMm, unitOfReading(record), decimals?.measuredMm),
      };
    },
  };
}

export function readFeature(values, decimalMark) {
  const typed = values.allowanceMm;
  const allowance = attempt(() =>
    typed ? readAllowance(typed, unitOfFeature(values), decimalMark) : null,
  );
  return {
    payload: { allowanceMm: allowance.values, directions: Number(values.directions) },
    problems: { ...planFeature.check(values), allowanceMm: allowance.problem },
  };
}

export function featureForm(decimalMark) {
  const { position, ...fields } = planFeature.fields;
  return {
    name: planFeature.name,
    label: planFeature.label,
    fields: {
      ...fields,
      kind: mustChoose(fields.kind, dimensionChoices.kind),
      unit: mustChoose(fields.unit, dimensionChoices.unit),
      directions: mustChoose(fields.directions, planWords.directions),
      allowanceMm: typedAs(fields.allowanceMm),
    },
    check: (values) => readFeature(values, decimalMark).problems,
    asTyped: (record) => ({
      unit: 'mm',
      decimalMark,
      ...record,
      directions: String(record.directions ?? 1),
      allowanceMm: typedLength(record.allowanceMm, unitOfFeature(record)),
    }),
  };
}
