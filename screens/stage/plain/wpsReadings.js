// The WPS readings stage: actual parameters beside the procedure's ranges.
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Type, usePalette } from '../../../components/kit/index.js';
import { RADIUS } from '../../../constants/measures.js';
import { isJudged, showReading, WPS_PARAMETERS } from '../../../domain/wpsRanges.js';
import { fieldWords } from '../../../locales/fields.js';
import { weldWords, wpsWords } from '../../../locales/plainStages.js';
import { countingSummary } from '../basicPart.js';
import { NoWps, showRange, WpsReadingForm } from './WpsReadingForm.js';

const OUT = { label: wpsWords.outOfRange, tone: 'danger', icon: 'warning' };
const IN = { label: wpsWords.inRange, tone: 'success', icon: 'checkmark-circle' };
const UNJUDGED = { label: wpsWords.notJudged, icon: 'help-circle' };

const readIn = (entry) => WPS_PARAMETERS.filter(({ reading }) => entry[reading] !== null);

function verdictOf(entry) {
  if (entry.outOfRange.length > 0) return OUT;
  return isJudged(entry) ? IN : UNJUDGED;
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

export const wpsReadingsPart = {
  addLabel: wpsWords.add,
  empty: { icon: 'speedometer-outline', message: wpsWords.emptyHelp },
  load: async (store) => ({ wps: await store.find('wps') }),
  describe: (entry) => ({
    title: weldWords.layer(entry.layer),
    detail: entry.ranges && wpsWords.against(entry.ranges.code),
    badges: [verdictOf(entry)],
  }),
  RowExtra: Readings,
  Above: ({ view }) => !view.job.wpsId && <NoWps />,
  Form: WpsReadingForm,
  Details,
  summary: countingSummary(wpsWords.readings, wpsWords.someOut),
};

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reading: {
    flexGrow: 1,
    flexBasis: '40%',
    maxWidth: '49%',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.badge,
  },
});
