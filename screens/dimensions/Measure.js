// Measuring a part by its plan: one spot at a time, on a keypad for gloves.
import { ScrollView, StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { SpotHeading, SpotStrip, TypedVerdict } from '../../components/dimensions/Spot.js';
import { TallyBadges } from '../../components/dimensions/Verdict.js';
import { Keypad } from '../../components/keypad/Keypad.js';
import {
  askToChoose,
  Button,
  EmptyState,
  FieldMessage,
  goBack,
  GrowthLimit,
  IconButton,
  LoadingScreen,
  ProgressBar,
  Screen,
} from '../../components/kit/index.js';
import { TIGHT_GROWTH } from '../../constants/typeScale.js';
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
import { useRoom } from '../../hooks/useRoom.js';
import { measuringWords as words, planWords } from '../../locales/measuring.js';
import { stageNames } from '../../locales/workflow.js';
import { overdueWarning, useConditions } from './Conditions.js';
import { useMeasuring } from './useMeasuring.js';
import { useReadingDraft } from './useReadingDraft.js';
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

function idleNote({ spot, place, last }) {
  const replaced = spot.results.find(({ reading }) => reading.id === place.supersedesId);
  if (place.note) return { note: place.note };
  if (replaced) return { note: words.replaces(measuredText(replaced)) };
  if (!last) return { note: words.prompt };
  const { word, verdict } = verdictOf(last);
  return { note: words.last(measuredText(last), word), noteVerdict: verdict };
}

function Finished({ sheet, header, goTo }) {
  const { missing } = sheet.tally;
  const title = missing ? words.someLeft(missing) : words.allDone;
  if (sheet.spots.length === 0) return <EmptyState icon="list-outline" title={planWords.empty} />;
  return (
    <EmptyState
      icon={missing ? 'ellipsis-horizontal-circle-outline' : 'checkmark-done-circle-outline'}
      title={title}
    >
      <TallyBadges tally={sheet.tally} large style={styles.tally} />
      <View style={styles.choices}>
        {missing > 0 && (
          <Button
            title={words.measureRest}
            variant="secondary"
            onPress={() => goTo(openSpotAfter(sheet.spots))}
          />
        )}
        <Button title={words.results} onPress={() => router.dismissTo(header.backTo)} />
      </View>
    </EmptyState>
  );
}

function Measuring({ job, stage, refusal, sheet, before, header, params, draft, conditions }) {
  // Otherwise the keypad leaves room only for the spot, its reading and the verdict.
  const roomy = useRoom().tall;
  const onRemeasured = () => goBack(header.backTo);
  const measuring = useMeasuring({
    sheet,
    stage,
    refusal,
    params,
    draft,
    conditions,
    onRemeasured,
  });
  const { spot, place, single, goTo } = measuring;
  const { gauge, partTempC } = conditions;
  const done = sheet.spots.length - sheet.tally.missing;
  const progress = words.progress(done, sheet.spots.length);
  const warnings = [
    overdueWarning(gauge),
    spot && growthWarning(spot.requirement, partTempC)?.detail,
  ].filter(Boolean);
  const alongside = spot && alongsideText(before, { spot });
  const inUse = [
    gauge ? gaugeTitle(gauge) : words.chooseGauge,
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
      subtitle={`${progress} · ${job.jobNumber}`}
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
            <SpotHeading spot={spot} onPress={single ? undefined : jump} />
            {roomy && !single && (
              <SpotStrip
                spot={spot}
                spots={sheet.lines.find((line) => line.feature === spot.feature).spots}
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
            {warnings.map((warning) => (
              <FieldMessage key={warning} warning={warning} />
            ))}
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
        <Finished {...{ sheet, header, goTo }} />
      )}
    </Screen>
  );
}

function WhenReady(props) {
  const draft = useReadingDraft(props.job.id, props.sheet.phase);
  const conditions = useConditions();
  if (draft.found !== undefined && !conditions.loading)
    return <Measuring {...props} {...{ draft, conditions }} />;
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
  tally: { justifyContent: 'center' },
  choices: { alignSelf: 'stretch', gap: 8, marginTop: 16 },
});
