// The nine stages down a rail, each with its state and a line on what it holds.
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { timeAtStage } from '../../components/job/standing.js';
import { STATE_LOOKS } from '../../components/job/StageState.js';
import {
  Badge,
  Card,
  edged,
  filled,
  Icon,
  Tap,
  Type,
  usePalette,
} from '../../components/kit/index.js';
import { GAP, RADIUS } from '../../constants/measures.js';
import { isWaiting } from '../../domain/rules/readyMark.js';
import { STAGES } from '../../domain/stages.js';
import { isClosed } from '../../domain/status.js';
import { useNow } from '../../hooks/useNow.js';
import { inspectionWords } from '../../locales/inspection.js';
import { detailWords } from '../../locales/jobDetail.js';
import { stageNames, stageStateNames } from '../../locales/workflow.js';
import { stagePath } from './paths.js';

const MARKS = { done: 'checkmark', rejected: 'close' };
const DISC = 30;
const STEP_HEIGHT = 58;
const INSET = 6;
const STEP_INSET = 10;

function Track({ index, state }) {
  const palette = usePalette();
  const { ink } = palette[STATE_LOOKS[state].tone];
  const begun = state !== 'pending';
  const color = begun ? palette.surface : palette.muted;
  const face = [filled(begun ? ink : palette.surface), edged(begun ? ink : palette.outline)];
  const ends = [index === 0 && styles.firstRail, index === STAGES.length - 1 && styles.lastRail];
  return (
    <>
      <View style={[styles.rail, ends, filled(palette.border)]} />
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
}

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
      style={[styles.step, current && filled(palette.primary.tint)]}
    >
      <Track {...{ index, state }} />
      <View style={styles.words}>
        <Type variant="strong">
          {stageNames[name]}
          {current && standing?.atStageSince ? <TimeAtStage standing={standing} /> : null}
        </Type>
        <Type variant="note" tone="neutral">
          {state === 'pending' ? (
            stageStateNames[state]
          ) : (
            <Type variant="caption" tone={STATE_LOOKS[state].tone}>
              {stageStateNames[state]}
            </Type>
          )}
          {summary ? ' · ' : ''}
          {summary?.tone ? (
            <Type variant="note" tone={summary.tone}>
              {summary.text}
            </Type>
          ) : (
            summary?.text
          )}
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

export function Timeline({ job, stages, summaries, standing }) {
  return (
    <Card style={styles.card}>
      {STAGES.map((name, index) => (
        <Step
          key={name}
          {...{ job, index, standing }}
          stage={stages[name]}
          summary={summaries?.[name]}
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
  rail: { position: 'absolute', top: 0, bottom: 0, left: STEP_INSET + DISC / 2 - 1, width: 2 },
  firstRail: { top: '50%' },
  lastRail: { bottom: '50%' },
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
