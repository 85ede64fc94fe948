// Measuring a part by its plan: one spot at a time, on a keypad for gloves.
import { ScrollView, StyleSheet } from 'react-native';
import { SpotHeading, SpotStrip, TypedVerdict } from '../../components/dimensions/Spot.js';
import { Keypad } from '../../components/keypad/Keypad.js';
import {
  askToChoose,
  Button,
  FieldMessage,
  goBack,
  GrowthLimit,
  IconButton,
  LoadingScreen,
  ProgressBar,
  Screen,
} from '../../components/kit/index.js';
import { TIGHT_GROWTH } from '../../constants/typeScale.js';
import { sameLimits } from '../../domain/dimensions/requirement.js';
import { openSpotAfter, resultsOfLine, tallyOf } from '../../domain/dimensions/sheet.js';
import {
  alongsideText,
  growthWarning,
  measuredText,
  tallyLine,
  verdictOf,
} from '../../domain/dimensions/wording.js';
import { dimension } from '../../domain/entities/dimension.js';
import { gaugeTitle } from '../../domain/entities/gauge.js';
import { useGauge } from '../../hooks/useGauge.js';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';
import { useRoom } from '../../hooks/useRoom.js';
import { verdictWords } from '../../locales/dimensions.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { stageNames } from '../../locales/workflow.js';
import { gaugeWarning } from './Conditions.js';
import { MeasuringEnd } from './MeasuringEnd.js';
import { useMeasuring } from './useMeasuring.js';
import { WithSheet } from './WithSheet.js';

async function chooseFeature(sheet, current) {
  const id = await askToChoose({
    title: words.goTo,
    selected: current.id,
    options: sheet.lines.map((line) => ({
      value: line.feature.id,
      label: [line.feature.balloon, line.feature.name].filter(Boolean).join(' · '),
      detail: tallyLine(tallyOf(resultsOfLine(line), line.spots)),
    })),
  });
  const spots = sheet.lines.find((line) => line.feature.id === id)?.spots;
  return spots && (openSpotAfter(spots) ?? spots[0]);
}

// What becomes of the readings that the spot already has.
function earlierNote({ spot, place }) {
  const replaced = spot.current.find(({ reading }) => reading.id === place.supersedesId);
  const others = spot.current.filter((result) => result !== replaced).map(measuredText);
  return [replaced && words.replaces(measuredText(replaced)), others[0] && words.counts(others)]
    .filter(Boolean)
    .join('. ');
}

function idleNote(measuring) {
  const { place, last } = measuring;
  const note = place.note || earlierNote(measuring);
  if (note || !last) return { note: note || words.prompt };
  const { word, verdict } = verdictOf(last);
  return { note: words.last(measuredText(last), word), noteVerdict: verdict };
}

// What bears on the next save, and happened out of this person's sight.
function alertsOf({ spot, place, reopens, conditions }, refusal) {
  const changed = !sameLimits(spot.requirement, place.spot.requirement);
  return [
    place.restored && words.restored,
    refusal?.message,
    reopens && words.approved,
    conditions.retired && gaugeWarning(conditions.gauge),
    changed && verdictWords.planNow(spot.requirement.text),
  ].filter(Boolean);
}

function Measuring(props) {
  const { job, stage, refusal, sheet, before, header } = props;
  // Otherwise the keypad leaves room only for the spot, its reading and the verdict.
  const roomy = useRoom().tall;
  const measuring = useMeasuring({ ...props, onRemeasured: () => goBack(header.backTo) });
  const { spot, place, single, conditions, goTo } = measuring;
  const { gauge, partTempC } = conditions;
  const done = sheet.spots.length - sheet.tally.missing;
  const progress = words.progress(done, sheet.spots.length);
  const warnings = [
    !conditions.retired && gaugeWarning(gauge),
    spot && growthWarning(spot.requirement, partTempC)?.detail,
  ].filter(Boolean);
  const alongside = spot && alongsideText(before, { spot });
  const inUse = [
    gauge?.active ? gaugeTitle(gauge) : words.chooseGauge,
    partTempC !== null && `${partTempC} °C`,
  ];

  const actions = (
    <>
      {spot && !roomy && (
        <IconButton
          icon={warnings.length ? 'warning' : 'speedometer-outline'}
          tone={warnings.length ? 'warning' : 'primary'}
          label={words.conditions}
          onPress={conditions.change}
        />
      )}
      <IconButton
        icon="arrow-undo-outline"
        label={words.undo}
        disabled={!measuring.undo}
        onPress={measuring.undo}
      />
    </>
  );
  const jump = async () => {
    const to = await chooseFeature(sheet, spot.feature);
    if (to) goTo(to);
  };

  return (
    <Screen
      {...header}
      scroll={false}
      toastOnTop
      title={stageNames[stage.stage]}
      subtitle={`${job.jobNumber} · ${progress}`}
      actions={actions}
      contentStyle={styles.screen}
    >
      <ProgressBar label={progress} fraction={done / (sheet.spots.length || 1)} />
      {spot ? (
        <GrowthLimit value={TIGHT_GROWTH}>
          <ScrollView
            keyboardShouldPersistTaps="always"
            contentContainerStyle={[styles.upper, roomy && styles.roomy]}
          >
            {alertsOf(measuring, refusal).map((alert) => (
              <FieldMessage key={alert} warning={alert} />
            ))}
            <SpotHeading spot={spot} onPress={single ? undefined : jump} />
            {roomy && !single && (
              <SpotStrip
                spot={spot}
                spots={sheet.lineOf.get(spot.feature.id).spots}
                isDrafted={measuring.isDrafted}
                onPress={goTo}
              />
            )}
            <TypedVerdict
              spot={spot}
              text={place.text}
              typed={measuring.typed}
              problem={place.problem}
              alongside={alongside}
              {...idleNote(measuring)}
            />
            {place.text !== '' && <FieldMessage hint={earlierNote(measuring)} />}
            {warnings.map((warning) => (
              <FieldMessage key={warning} warning={warning} />
            ))}
            {!roomy && gauge?.active && <FieldMessage hint={inUse.filter(Boolean).join(' · ')} />}
            {roomy && (
              <Button
                compact
                variant={warnings.length ? 'warning' : 'neutral'}
                icon="speedometer-outline"
                title={inUse.filter(Boolean).join(' · ')}
                accessibilityHint={words.conditions}
                onPress={conditions.change}
                style={styles.gauge}
              />
            )}
          </ScrollView>
          <Keypad
            value={place.text}
            onChange={measuring.type}
            onEnter={measuring.enter}
            enterLabel={single ? words.save : words.saveNext}
            extraKey={single ? undefined : { title: words.skip, onPress: measuring.skip }}
          />
        </GrowthLimit>
      ) : (
        <MeasuringEnd {...{ sheet, place, goTo }} backTo={header.backTo} />
      )}
    </Screen>
  );
}

function WhenReady(props) {
  const draft = useRecordDraft(`measuring/${props.job.id}/${props.sheet.phase}`);
  const gauges = useGauge();
  if (draft.found !== undefined && !gauges.loading)
    return <Measuring {...props} {...{ draft, gauges }} />;
  return <LoadingScreen {...props.header} />;
}

export const Measure = () => (
  <WithSheet title={words.measure} writes={dimension} Body={WhenReady} />
);

const styles = StyleSheet.create({
  screen: { gap: 4, paddingTop: 0, paddingBottom: 8 },
  upper: { flexGrow: 1, gap: 4 },
  roomy: { gap: 8, paddingTop: 6, paddingBottom: 4 },
  gauge: { marginTop: 'auto' },
});
