// Adds a feature to the plan, or edits one.
import { useMemo, useState } from 'react';
import { useCalloutInput } from '../../components/dimensions/calloutInput.js';
import { KeepSize } from '../../components/dimensions/KeepSize.js';
import { RecordForm } from '../../components/form/RecordForm.js';
import { LockedScreen } from '../../components/kit/index.js';
import {
  calloutWithUnit,
  finishOptionsOf,
  unitOfFeature,
} from '../../domain/dimensions/calloutFields.js';
import { featureForm, readFeature } from '../../domain/dimensions/entryForms.js';
import { sameLimits } from '../../domain/dimensions/requirement.js';
import { requirementsOfFeature } from '../../domain/dimensions/sheet.js';
import { hasUnit } from '../../domain/dimensions/units.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { formValues } from '../../domain/forms.js';
import { entryWords, planWords as words } from '../../locales/measuring.js';
import { ruleWords } from '../../locales/workflow.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { dimensionPath } from './paths.js';
import { usePlanEdits } from './planEdits.js';
import { confirmIfDoubtful } from './questions.js';
import { WithSheet } from './WithSheet.js';

const FIELDS = [
  'name',
  'callout',
  ['balloon', 'unit'],
  'kind',
  ['stations', 'directions'],
  'generalTolerance',
  'finishCallout',
  'allowanceMm',
];

// One drawing has one unit and one general tolerance, and numbers its balloons in turn.
const following = ({ unit, generalTolerance, balloon } = { balloon: '0' }) => ({
  unit,
  generalTolerance,
  balloon: /^\d+$/.test(balloon) ? String(Number(balloon) + 1) : null,
});

function Form({ job, sheet, header, params }) {
  const decimalMark = deviceDecimalMark();
  const entity = useMemo(() => featureForm(decimalMark), [decimalMark]);
  const calloutInput = useCalloutInput();
  const { mayChange } = usePlanEdits(job.id);
  const [record] = useState(
    () => sheet.lines.find(({ feature }) => feature.id === params.feature)?.feature,
  );
  if (params.feature && !record)
    return <LockedScreen {...header} message={ruleWords.gone(planFeature.label)} />;

  function fieldProps(name, values, form) {
    if (name === 'callout') return calloutInput(name, values, form);
    if (name === 'finishCallout') {
      const input = calloutInput(name, { ...values, unit: unitOfFeature(values) }, form);
      return { ...input, optional: true, hint: input.hint ?? words.finishHint };
    }
    return {
      stations: { optional: false, hint: words.stationsHint },
      generalTolerance: { hint: entryWords.generalHint },
      allowanceMm: {
        inputMode: 'decimal',
        unit: hasUnit(values.allowanceMm ?? '') ? undefined : unitOfFeature(values),
      },
    }[name];
  }

  function above(values, form) {
    const typed = record && formValues(entity, record);
    const kept = (name) => ({
      form,
      name,
      unit: unitOfFeature(values),
      saved: record && { text: typed[name], unit: unitOfFeature(record) },
    });
    const withUnit = (text, unit) => calloutWithUnit(text, { ...finishOptionsOf(values), unit });
    return (
      <>
        <KeepSize {...kept('allowanceMm')} />
        <KeepSize {...kept('finishCallout')} withUnit={withUnit} />
      </>
    );
  }

  async function beforeSave(values) {
    const { payload } = readFeature(values, decimalMark);
    const { finishCallout, kind } = values;
    // The rules would take the same text for the old size, which is not what the form shows.
    const sameText = finishCallout && finishCallout === record?.finishCallout;
    if (sameText && unitOfFeature(record) !== unitOfFeature(values)) {
      payload.finishCallout = calloutWithUnit(finishCallout, finishOptionsOf(values));
    }
    const known = record?.kind === kind ? requirementsOfFeature(record) : [];
    for (const requirement of requirementsOfFeature(values)) {
      const familiar = known.some((other) => sameLimits(other, requirement));
      if (!familiar && !(await confirmIfDoubtful(requirement, kind))) return false;
    }
    return (await mayChange(record, { ...values, ...payload })) && payload;
  }

  return (
    <RecordForm
      {...header}
      {...{ entity, record, fieldProps, beforeSave, above }}
      title={record ? words.edit : words.add}
      backTo={dimensionPath(job.id, 'plan')}
      fields={FIELDS}
      fixed={{ jobId: job.id }}
      initial={following(sheet.lines.at(-1)?.feature)}
    />
  );
}

export const FeatureForm = () => <WithSheet title={words.title} writes={planFeature} Body={Form} />;
