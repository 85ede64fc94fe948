// The WPS readings stage: actual parameters beside the procedure's ranges.
import { StyleSheet, View } from 'react-native';
import { RecordForm } from '../../../components/form/RecordForm.js';
import {
  goBack,
  Icon,
  Inline,
  Notice,
  showToast,
  Type,
  usePalette,
} from '../../../components/kit/index.js';
import { RADIUS } from '../../../constants/measures.js';
import { showNumber } from '../../../domain/numbers.js';
import {
  judgeReading,
  rangeOf,
  rangesOf,
  showReading,
  WPS_PARAMETERS,
} from '../../../domain/wpsRanges.js';
import { fieldWords } from '../../../locales/fields.js';
import { weldWords, wpsWords } from '../../../locales/plainStages.js';
import { countingSummary } from '../basicPart.js';

const OUT = { label: wpsWords.outOfRange, tone: 'danger', icon: 'warning' };
const IN = { label: wpsWords.inRange, tone: 'success', icon: 'checkmark-circle' };
const UNJUDGED = { label: wpsWords.notJudged, icon: 'help-circle' };

const readIn = (entry) => WPS_PARAMETERS.filter(({ reading }) => entry[reading] !== null);

function showRange(ranges, { name, unit }) {
  const { min, max } = rangeOf(ranges, name);
  return wpsWords.range({ min: showNumber(min), max: showNumber(max) }, unit);
}

// A reading is in range only if something in it had a limit.
function verdictOf(entry) {
  if (entry.outOfRange.length > 0) return OUT;
  const limited = ({ name }) =>
    Object.values(rangeOf(entry.ranges, name)).some((limit) => limit !== null);
  return readIn(entry).some(limited) ? IN : UNJUDGED;
}

function Reading({ entry, parameter }) {
  const palette = usePalette();
  const { name, unit } = parameter;
  const out = entry.outOfRange.includes(name);
  const value = `${showReading(entry, parameter)} ${unit}`;
  return (
    <View
      role="group"
      aria-label={wpsWords.reading(fieldWords[name], value, out)}
      style={[styles.reading, { backgroundColor: out ? palette.danger.tint : palette.field }]}
    >
      <Type variant="note" tone={out ? 'danger' : 'neutral'}>
        {wpsWords.short[name]}
      </Type>
      <Inline gap={4}>
        {out && <Icon name="warning" size={15} tone="danger" />}
        <Type variant="label" tone={out ? 'danger' : undefined} figures>
          {value}
        </Type>
      </Inline>
      {out && (
        <Type variant="note" tone="danger">
          {showRange(entry.ranges, parameter)}
        </Type>
      )}
    </View>
  );
}

const Readings = ({ entry }) => (
  <View style={styles.readings}>
    {readIn(entry).map((parameter) => (
      <Reading key={parameter.name} {...{ entry, parameter }} />
    ))}
  </View>
);

function Details({ entry }) {
  const held = entry.ranges ? wpsWords.against(entry.ranges.code) : wpsWords.notJudged;
  return (
    <>
      <Type variant="strong">{`${weldWords.layer(entry.layer)} · ${held}`}</Type>
      <Readings entry={entry} />
    </>
  );
}

const NoWps = () => <Notice tone="warning" title={wpsWords.noWps} message={wpsWords.noWpsHelp} />;

function Form({ form, entry, view }) {
  // An edit is held against the ranges that the reading kept.
  const ranges = entry?.ranges ?? view.extra.ranges;
  const last = view.entries.at(-1);

  function fieldProps(field, values) {
    const parameter = WPS_PARAMETERS.find(({ reading }) => reading === field);
    if (!parameter)
      return field === 'layer' && last && !entry && { aside: weldWords.lastLayer(last.layer) };
    if (!ranges) return null;
    const aside = showRange(ranges, parameter);
    const out = judgeReading(values, ranges).outOfRange.includes(parameter.name);
    return { optional: false, aside, warning: out ? wpsWords.outside(aside) : undefined };
  }

  function onSaved(saved) {
    const detail = saved.outOfRange.map((name) => fieldWords[name]).join(', ');
    if (detail) showToast(wpsWords.savedOut, { tone: 'warning', detail });
    goBack(form.backTo);
  }

  const above = ranges ? (
    <Notice
      icon="document-text"
      title={wpsWords.against(ranges.code)}
      message={wpsWords.leaveBlank}
    />
  ) : (
    <NoWps />
  );
  return <RecordForm {...form} {...{ above, fieldProps, onSaved }} />;
}

export const wpsReadingsPart = {
  addLabel: wpsWords.add,
  empty: { icon: 'speedometer-outline', message: wpsWords.emptyHelp },
  async load(store, { job }) {
    const wps = job.wpsId && (await store.get('wps', job.wpsId));
    return { ranges: wps ? rangesOf(wps) : null };
  },
  describe: (entry) => ({ title: weldWords.layer(entry.layer), badges: [verdictOf(entry)] }),
  RowExtra: Readings,
  Above: ({ view }) => !view.extra.ranges && <NoWps />,
  Form,
  Details,
  summary: countingSummary(wpsWords.readings, wpsWords.someOut),
};

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reading: {
    flexGrow: 1,
    flexBasis: '40%',
    maxWidth: '50%',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.badge,
  },
});
