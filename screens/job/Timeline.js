// The nine stages down a rail, each with its state and a line on what it holds.
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { STATE_LOOKS } from '../../components/job/StageState.js';
import { Card, Icon, Tap, Type, usePalette } from '../../components/kit/index.js';
import { GAP, RADIUS } from '../../constants/measures.js';
import { STAGES } from '../../domain/stages.js';
import { isClosed } from '../../domain/status.js';
import { useLive } from '../../hooks/useLive.js';
import { detailWords } from '../../locales/jobDetail.js';
import { stageNames, stageStateNames } from '../../locales/workflow.js';
import { partOf } from '../stage/registry.js';
import { stagePath } from './paths.js';

const MARKS = { done: 'checkmark', rejected: 'close' };
const DISC = 30;

function Disc({ number, state }) {
  const palette = usePalette();
  const { ink } = palette[STATE_LOOKS[state].tone];
  const begun = state !== 'pending';
  const color = begun ? palette.surface : palette.muted;
  const face = begun
    ? { backgroundColor: ink, borderColor: ink }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <View style={[styles.disc, face]}>
      {MARKS[state] ? (
        <Icon name={MARKS[state]} size={20} color={color} />
      ) : (
        <Type variant="caption" color={color} maxFontSizeMultiplier={1.2}>
          {number}
        </Type>
      )}
    </View>
  );
}

function Step({ job, stage, index, summary }) {
  const palette = usePalette();
  const { stage: name, state } = stage;
  const current = name === job.currentStage && !isClosed(job);
  const rail = (shown) => (
    <View style={[styles.rail, shown && { backgroundColor: palette.border }]} />
  );
  return (
    <Tap
      label={`${stageNames[name]}, ${stageStateNames[state]}`}
      accessibilityHint={summary?.text ?? (current ? detailWords.current : undefined)}
      aria-current={current ? 'step' : undefined}
      onPress={() => router.navigate(stagePath(job.id, name))}
      style={[styles.step, current && { backgroundColor: palette.primary.tint }]}
    >
      <View style={styles.track}>
        {rail(index > 0)}
        <Disc number={index + 1} state={state} />
        {rail(index < STAGES.length - 1)}
      </View>
      <View style={styles.words}>
        <Type variant="strong">{stageNames[name]}</Type>
        <Type variant="note" tone="neutral">
          <Type variant={state === 'pending' ? 'note' : 'caption'} tone={STATE_LOOKS[state].tone}>
            {stageStateNames[state]}
          </Type>
          {summary ? ' · ' : ''}
          {summary ? (
            <Type variant="note" tone={summary.tone ?? 'neutral'}>
              {summary.text}
            </Type>
          ) : null}
        </Type>
      </View>
      <Icon name="chevron-forward" size={20} tone="muted" />
    </Tap>
  );
}

async function readSummaries(store, job, stages) {
  const summaries = {};
  for (const name of STAGES) {
    summaries[name] = await partOf(name).summary(store, { job, stage: stages[name] });
  }
  return summaries;
}

// The summaries read entries, so they follow the first paint and never hold it up.
export function Timeline({ job, stages, paused }) {
  const { data: summaries } = useLive((store) => readSummaries(store, job, stages), [job, stages], {
    paused,
  });
  return (
    <Card style={styles.card}>
      {STAGES.map((name, index) => (
        <Step key={name} {...{ job, index }} stage={stages[name]} summary={summaries?.[name]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, gap: 0 },
  step: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  rail: { flex: 1, width: 2 },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, paddingVertical: 8 },
});
