// How a stage stands, who marked or approved it, and the decisions open to this person.
import { StyleSheet, View } from 'react-native';
import { router, useIsFocused } from 'expo-router';
import { StageState } from '../../components/job/StageState.js';
import { StatusBadge } from '../../components/job/StatusBadge.js';
import { SyncMark } from '../../components/job/SyncMark.js';
import { Button, Card, IconDisc, Inline, Type } from '../../components/kit/index.js';
import { decisionsOpenTo, reviewStage } from '../../domain/rules/approval.js';
import { isWaiting, mayMark } from '../../domain/rules/readyMark.js';
import { WORK_STAGES } from '../../domain/stages.js';
import { useLive } from '../../hooks/useLive.js';
import { useStore } from '../../hooks/useShop.js';
import { inspectionWords } from '../../locales/inspection.js';
import { decisionWords } from '../../locales/stage.js';
import { showWhen } from '../../utils/dates.js';
import { stagePath } from '../job/paths.js';
import { decide, markReady } from './stageActions.js';
import { useInspection } from './useInspection.js';

const LOOKS = {
  done: { variant: 'success', icon: 'checkmark' },
  rejected: { variant: 'danger', icon: 'close' },
  in_progress: { variant: 'secondary', icon: 'lock-open-outline' },
};

const Note = ({ children }) => (
  <Type variant="note" tone="muted">
    {children}
  </Type>
);

function Decisions({ job, stage, states, inspection }) {
  const store = useStore();
  const review = (reader) => reviewStage(reader, job, stage.stage);
  const mayApprove = states.includes('done');
  const { data } = useLive(review, [stage.id], { paused: !useIsFocused() || !mayApprove });
  const { blocks = [], concerns } = (mayApprove && data) || {};

  async function ask(state) {
    const found = state === 'done' ? (await review(store)).concerns : [];
    const movesOn = inspection && state !== 'in_progress';
    // An entry clears the mark, so one that arrived just before the tap brings the question back.
    const how = movesOn ? { atOnce: isWaiting(job, stage), quiet: true } : {};
    if ((await decide(stage, state, found, how)) && movesOn) inspection.moveOn(state);
  }

  return (
    <>
      {inspection && concerns && blocks.length === 0 && (
        <Type variant="label" tone={concerns.length > 0 ? 'warning' : 'success'}>
          {concerns.join('\n') || inspectionWords.clean}
        </Type>
      )}
      <Inline style={styles.decisions}>
        {states.map((state) => (
          <Button
            key={state}
            compact
            title={decisionWords[state]}
            disabled={state === 'done' && (blocks.length > 0 || inspection?.hasLooked === false)}
            onPress={() => ask(state)}
            style={styles.grow}
            {...LOOKS[state]}
          />
        ))}
      </Inline>
      {blocks.map((block) => (
        <Note key={block}>{block}</Note>
      ))}
    </>
  );
}

// The screen's own header names the job in small print, and here each tap brings another job.
function WhichJob({ job, inspection: { place, skip } }) {
  return (
    <Inline>
      <View style={styles.grow}>
        <Type variant="heading">{job.jobNumber}</Type>
        <Note>{place ?? ' '}</Note>
      </View>
      {skip && (
        <Button
          compact
          variant="plain"
          icon="play-skip-forward"
          title={inspectionWords.next}
          onPress={skip}
        />
      )}
    </Inline>
  );
}

function Marked({ stage, nameOf }) {
  return (
    <Inline>
      <IconDisc name="flag" size={36} />
      <View style={styles.grow}>
        <Type variant="label" tone="primary">
          {inspectionWords.waiting}
        </Type>
        <Note>{inspectionWords.markedBy(nameOf(stage.readyBy), showWhen(stage.readyAt))}</Note>
      </View>
    </Inline>
  );
}

const Aside = (button) => <Button compact variant="plain" style={styles.aside} {...button} />;

export function StageStanding({ view, mark }) {
  const { job, stage, user, nameOf } = view;
  const inspection = useInspection(view);
  if (!WORK_STAGES.includes(stage.stage)) return null;
  const states = decisionsOpenTo(user, job, stage);
  const waiting = isWaiting(job, stage);
  const markable = mayMark(job, stage) && !waiting && !inspection;
  const marking = { icon: 'flag-outline', onPress: () => markReady(stage, true) };
  return (
    <Card style={styles.card}>
      {inspection && <WhichJob {...{ job, inspection }} />}
      <Inline wrap spread>
        {!(inspection && waiting) && <StageState large state={stage.state} />}
        {inspection && job.status === 'on_hold' && <StatusBadge large status={job.status} />}
        {mark !== 'synced' && <SyncMark mark={mark === 'local' ? 'waiting' : mark} />}
        {stage.state === 'rejected' && (
          <Aside
            title={decisionWords.seeRework}
            onPress={() => router.navigate(stagePath(job.id, 'rework'))}
          />
        )}
        {markable && states.length > 0 && <Aside title={inspectionWords.markShort} {...marking} />}
        {waiting && !inspection && (
          <Aside title={inspectionWords.withdraw} onPress={() => markReady(stage, false)} />
        )}
      </Inline>
      {stage.note ? <Type>{stage.note}</Type> : null}
      {stage.approvedAt ? (
        <Note>
          {decisionWords.approvedBy(nameOf(stage.approvedBy), showWhen(stage.approvedAt))}
        </Note>
      ) : null}
      {waiting && <Marked {...{ stage, nameOf }} />}
      {states.length > 0 && <Decisions {...{ job, stage, states, inspection }} />}
      {markable && states.length === 0 && (
        <Button compact variant="secondary" title={inspectionWords.mark} {...marking} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  decisions: { marginTop: 2 },
  grow: { flex: 1 },
  aside: { marginVertical: -7, marginRight: -8 },
});
