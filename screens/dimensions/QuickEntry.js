// One reading with its own requirement and no plan. It also edits any reading, or takes it again.
import { useMemo, useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { KeepSize } from '../../components/dimensions/KeepSize.js';
import { LimitBar } from '../../components/dimensions/LimitBar.js';
import { Limits, useCalloutInput } from '../../components/dimensions/calloutInput.js';
import { VERDICT_LOOKS } from '../../components/dimensions/Verdict.js';
import { RecordForm } from '../../components/form/RecordForm.js';
import { Badge, Button, Card, LoadingScreen, Type } from '../../components/kit/index.js';
import {
  PLAIN_FIELDS,
  quickEntryForm,
  readQuickEntry,
  unitOfReading,
} from '../../domain/dimensions/entryForms.js';
import { traceFields } from '../../domain/dimensions/readings.js';
import { maySupersede } from '../../domain/dimensions/remeasuring.js';
import { sameLimits } from '../../domain/dimensions/requirement.js';
import { hasUnit } from '../../domain/dimensions/units.js';
import {
  alongsideText,
  growthWarning,
  measuredText,
  placeOf,
  verdictOf,
} from '../../domain/dimensions/wording.js';
import { formValues } from '../../domain/forms.js';
import { useGauge } from '../../hooks/useGauge.js';
import { useRefusedChange } from '../../hooks/useRefusedChange.js';
import { useStore } from '../../hooks/useShop.js';
import { entryWords, measuringWords as words } from '../../locales/measuring.js';
import { dayOf } from '../../utils/dates.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { shopNow } from '../../utils/shopClock.js';
import { gaugeOptions, GaugesUnread, gaugeWarning } from './Conditions.js';
import { confirmIfDoubtful, confirmIfWild, mayReopenPost, reopensPost } from './questions.js';

const CARRIED = [
  'feature',
  'notation',
  'callout',
  'unit',
  'decimalMark',
  'generalTolerance',
  ...PLAIN_FIELDS,
];
const NUMBERS = ['nominalMm', ['tolPlusMm', 'tolMinusMm']];
const AS_DRAWN = ['callout', 'unit', 'generalTolerance'];

function Given({ result, again, user }) {
  const earlier = measuredText(result);
  return (
    <Card>
      <Type variant="header">
        {[result.reading.feature, placeOf(result)].filter(Boolean).join(', ')}
      </Type>
      <Type figures>{result.requirement.text}</Type>
      <Limits requirement={result.requirement} />
      {again && (
        <Type variant="note" tone="muted">
          {maySupersede(user, again) ? words.replaces(earlier) : words.counts([earlier])}
        </Type>
      )}
    </Card>
  );
}

const newestQuickEntry = (sheet) => sheet?.unplanned.findLast(({ removed }) => !removed)?.reading;

export function QuickEntry({ view, entry: record, form: shared }) {
  const { sheet, before } = view.extra;
  const params = useLocalSearchParams();
  const decimalMark = deviceDecimalMark();
  const entity = useMemo(() => quickEntryForm(decimalMark), [decimalMark]);
  const store = useStore();
  const { gauges, gaugeFor, gaugeWithId, keepGauge, loading, error } = useGauge();
  const calloutInput = useCalloutInput();
  const inReview = useRefusedChange();
  const [source] = useState(() => sheet.resultOf.get(record?.id ?? params.again));
  const again = record ? undefined : source?.reading;
  const title = (record && entryWords.edit) || (again && words.remeasure) || entryWords.title;
  if (loading || inReview === undefined) return <LoadingScreen title={title} />;

  // A planned reading has its requirement from the plan, and a repeat from what it repeats.
  const given = Boolean(again || record?.planFeatureId);
  const refused = inReview?.record;
  const latest = !source && !refused && (newestQuickEntry(sheet) ?? newestQuickEntry(before));
  const { planFeatureId, station, direction, balloon } = again || {};
  function offeredGauge(name) {
    const gauge = gaugeFor({ name, balloon });
    return gauge?.active ? gauge.id : null;
  }

  const fields = (values) => [
    ...(given || refused?.planFeatureId
      ? []
      : ['feature', 'notation', ...(values.notation === 'callout' ? AS_DRAWN : NUMBERS)]),
    'measuredMm',
    ...(gauges.length > 0 || values.gaugeId ? ['gaugeId'] : []),
    'partTempC',
  ];

  function fieldProps(name, values, form) {
    if (name === 'callout') return calloutInput(name, values, form);
    if (name === 'generalTolerance') return { hint: entryWords.generalHint };
    if (name === 'gaugeId') {
      const chosen = gaugeWithId(values.gaugeId);
      const options = gaugeOptions(chosen?.active === false ? [...gauges, chosen] : gauges);
      return { options, warning: record ? undefined : gaugeWarning(chosen) };
    }
    const { requirement, measured } = readQuickEntry(values, decimalMark);
    const number = { optional: false, inputMode: 'decimal', unit: 'mm' };
    if (name === 'partTempC')
      return { warning: requirement && growthWarning(requirement, values.partTempC)?.detail };
    if (name === 'nominalMm') return { ...number, aside: <Limits requirement={requirement} /> };
    if (name !== 'measuredMm') return PLAIN_FIELDS.includes(name) ? number : undefined;

    const judged = requirement && measured && verdictOf({ reading: measured, requirement });
    const look = judged && VERDICT_LOOKS[judged.verdict];
    const earlier = alongsideText(
      before,
      given ? source : { reading: { feature: values.feature ?? '' } },
    );
    return {
      ...number,
      unit: hasUnit(values.measuredMm ?? '') ? undefined : unitOfReading(values),
      autoFocus: given,
      aside: judged && <Badge label={judged.word} {...look} />,
      hint: [judged?.past, earlier && words.before(earlier)].filter(Boolean).join('. '),
      after: requirement && (
        <LimitBar requirement={requirement} measuredMm={measured?.measuredMm} tone={look?.tone} />
      ),
    };
  }

  const carryOver = (form) => {
    const typed = formValues(entity, latest);
    for (const name of CARRIED) form.setValue(name, typed[name]);
    form.setFocus('measuredMm');
  };

  async function beforeSave(values) {
    const { requirement, measured, payload } = readQuickEntry(values, decimalMark);
    const asBefore = source && sameLimits(source.requirement, requirement);
    const familiar = sheet.results.some((result) => sameLimits(result.requirement, requirement));
    const unchanged = record && asBefore && record.measuredMm === measured.measuredMm;
    if (!familiar && !(await confirmIfDoubtful(requirement))) return false;
    if (!unchanged && !(await confirmIfWild({ reading: measured, requirement }))) return false;
    if (!(await shared.beforeSave())) return false;
    const reopens = async (reading) => reading && !view.refusal && reopensPost(store, reading);
    if (((await reopens(record)) || (await reopens(values))) && !(await mayReopenPost()))
      return false;
    if (record) return payload;
    await keepGauge({ name: values.feature, balloon }, values.gaugeId);
    // A refused reading is put right later, but was taken on its own day, with the gauge as it was.
    const asThen = refused?.gaugeId === values.gaugeId && { dueOn: refused?.gaugeDueOn };
    const gauge = { ...gaugeWithId(values.gaugeId), ...asThen };
    const day = refused?.measuredOn ?? dayOf(shopNow());
    return { ...payload, ...traceFields({ gauge, partTempC: values.partTempC }, day) };
  }

  return (
    <RecordForm
      {...shared}
      {...{ entity, title, fields, fieldProps, beforeSave }}
      initial={{
        ...again,
        measuredMm: null,
        partTempC: null,
        gaugeId: offeredGauge(again?.feature),
      }}
      follow={({ feature }) => ({ gaugeId: offeredGauge(feature) })}
      fixed={{
        ...shared.fixed,
        ...(again && { supersedesId: again.id, planFeatureId, station, direction, balloon }),
      }}
      below={error && <GaugesUnread error={error} />}
      above={(values, form) => (
        <>
          {given && <Given result={source} again={again} user={view.user} />}
          {latest && (
            <Button
              compact
              variant="secondary"
              icon="copy-outline"
              title={entryWords.sameAs(latest.feature)}
              onPress={() => carryOver(form)}
            />
          )}
          {record && (
            <KeepSize
              form={form}
              name="measuredMm"
              unit={unitOfReading(values)}
              saved={{ text: formValues(entity, record).measuredMm, unit: unitOfReading(record) }}
            />
          )}
        </>
      )}
    />
  );
}
