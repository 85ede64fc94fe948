// The nine stages down a rail, each with its state and a line on what it holds.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { timeAtStage } from '../../components/job/standing.js';
import { STATE_LOOKS } from '../../components/job/StageState.js';
import { Badge, Card, Icon, Tap, Type, usePalette } from '../../components/kit/index.js';
import { GAP, RADIUS } from '../../constants/measures.js';
import { isWaiting } from '../../domain/rules/readyMark.js';
import { STAGES } from '../../domain/stages.js';
import { isClosed } from '../../domain/status.js';
import { useNow } from '../../hooks/useNow.js';
import { inspectionWords } from '../../locales/inspection.js';
import { detailWords } from '../../locales/jobDetail.js';
import { stageNames, stageStateNames } from '../../locales/workflow.js';
import { partOf } from '../stage/registry.js';
import { stagePath } from './paths.js';

const MARKS = { done: 'checkmark', rejected: 'close' };
const DISC = 30;
const STEP_HEIGHT = 58;
const INSET = 6;
const STEP_INSET = 10;

const Track = memo(function Track({ index, state }) {
  const palette = usePalette();
  const { ink } = palette[STATE_LOOKS[state].tone];
  const begun = state !== 'pending';
  const color = begun ? palette.surface : palette.muted;
  const face = begun
    ? { backgroundColor: ink, borderColor: ink }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  const [first, last] = [index === 0, index === STAGES.length - 1];
  const rail = { top: first ? '50%' : 0, bottom: last ? '50%' : 0 };
  return (
    <>
      <View style={[styles.rail, rail, { backgroundColor: palette.border }]} />
      <View style={[styles.disc, face]}>
        {MARKS[state] ? (
          <Icon name={MARKS[state]} size={20} color={color} />
        ) : (
          <Type variant="caption" color={color} maxFontSizeMultiplier={1.2}>
            {index + 1}
          </Type>
        )}
      </View>
    </>
  );
});

const CHEVRON = <Icon name="chevron-forward" size={20} tone="muted" />;

const TimeAtStage = ({ standing }) => (
  <Type variant="note" tone="neutral">
    {` · ${timeAtStage(standing, useNow())}`}
  </Type>
);

function Step({ job, stage, index, summary, standing }) {
  const palette = usePalette();
  const { stage: name, state } = stage;
  const current = name === job.currentStage && !isClosed(job);
  const waiting = isWaiting(job, stage) && inspectionWords.waiting;
  return (
    <Tap
      label={`${stageNames[name]}, ${stageStateNames[state]}`}
      accessibilityHint={(waiting || summary?.text) ?? (current ? detailWords.current : undefined)}
      aria-current={current ? 'step' : undefined}
      onPress={() => router.navigate(stagePath(job.id, name))}
      style={[styles.step, current && { backgroundColor: palette.primary.tint }]}
    >
      <Track {...{ index, state }} />
      <View style={styles.words}>
        <Type variant="strong">
          {stageNames[name]}
          {current && standing?.atStageSince ? <TimeAtStage standing={standing} /> : null}
        </Type>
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
        {waiting && (
          <Badge
            icon="flag"
            tone="primary"
            label={waiting}
            style={[styles.mark, current && styles.onTint]}
          />
        )}
      </View>
      {CHEVRON}
    </Tap>
  );
}

/** A line on what each stage holds. These read entries, so the steps never wait for them. */
export async function readSummaries(store, job, stages) {
  const summaries = {};
  for (const name of STAGES) {
    summaries[name] = await partOf(name).summary(store, { job, stage: stages[name] });
  }
  return { ...summaries, standing: await store.standing(job.id) };
}

export function Timeline({ job, stages, summaries }) {
  return (
    <Card style={styles.card}>
      {STAGES.map((name, index) => (
        <Step
          key={name}
          {...{ job, index }}
          stage={stages[name]}
          summary={summaries?.[name]}
          standing={summaries?.standing}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: INSET, gap: 0 },
  step: {
    minHeight: STEP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: STEP_INSET,
    borderRadius: RADIUS.control,
  },
  rail: { position: 'absolute', left: STEP_INSET + DISC / 2 - 1, width: 2 },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { alignSelf: 'flex-start', marginTop: 4 },
  onTint: { paddingHorizontal: 0, marginTop: 0 },
  words: { flex: 1, paddingVertical: 8 },
});
