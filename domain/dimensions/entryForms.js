// The forms for a quick entry and a plan feature. Their lengths may be typed in inches, so they
// hold text, which `readQuickEntry` and `readFeature` turn into what the entity stores.
import { calloutWords } from '../../locales/callouts.js';
import { dimensionChoices } from '../../locales/dimensions.js';
import { entryWords, planWords } from '../../locales/measuring.js';
import { dimension } from '../entities/dimension.js';
import { planFeature } from '../entities/planFeature.js';
import { choice, text } from '../fields.js';
import { readForm } from '../forms.js';
import { showField } from '../numbers.js';
import { tryCallout, unitOfFeature } from './calloutFields.js';
import { readAllowance, readMeasured } from './readings.js';
import { requirementOf } from './requirement.js';
import { lengthIn } from './units.js';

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
  check: (values) => pick(dimension.check(values), PLAIN_FIELDS),
};

function typedRequirement(values, decimalMark) {
  if (values.notation === 'callout') {
    const { requirement, problem = !requirement && calloutWords.empty } = tryCallout(
      values.callout,
      values,
    );
    const payload = { nominalMm: null, tolPlusMm: null, tolMinusMm: null };
    return { requirement, payload, problems: { callout: problem } };
  }
  // The minus of "-0.1" under "Tolerance −" only repeats the label.
  const tolMinusMm = values.tolMinusMm?.replace(/^[-−]/, '');
  const { payload, problems } = readForm(PLAIN_FORM, { ...values, tolMinusMm }, { decimalMark });
  const plain = { ...payload, callout: null, unit: 'mm', generalTolerance: null };
  return {
    requirement: Object.keys(problems).length ? null : requirementOf(plain),
    payload: plain,
    problems,
  };
}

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
    check: (values) => ({
      ...readQuickEntry(values, decimalMark).problems,
      partTempC: dimension.check(pick(values, ['partTempC'])).partTempC,
    }),
    asTyped(record) {
      const { callout, measuredMm, decimals } = record;
      const measured =
        typeof measuredMm === 'number' &&
        lengthIn(measuredMm, requirementOf(record).unit, decimals?.measuredMm);
      return {
        notation: callout ? 'callout' : 'numbers',
        ...record,
        unit: record.unit ?? 'mm',
        decimalMark: callout ? record.decimalMark : decimalMark,
        ...Object.fromEntries(
          PLAIN_FIELDS.map((name) => [name, callout ? '' : showField(record, name)]),
        ),
        measuredMm: measured ? measured.number : '',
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
    asTyped(record) {
      const unit = unitOfFeature(record);
      const length = typeof record.allowanceMm === 'number' && lengthIn(record.allowanceMm, unit);
      const allowanceMm = length
        ? length.number + (length.unit === unit ? '' : ` ${length.unit}`)
        : '';
      return {
        unit: 'mm',
        decimalMark,
        ...record,
        directions: String(record.directions ?? 1),
        allowanceMm,
      };
    },
  };
}
