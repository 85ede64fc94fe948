// How a stage stands, who approved it, and the decisions open to this person.
import { StyleSheet } from 'react-native';
import { router, useIsFocused } from 'expo-router';
import { StageState } from '../../components/job/StageState.js';
import { SyncMark } from '../../components/job/SyncMark.js';
import { Button, Card, Inline, Type } from '../../components/kit/index.js';
import { decisionsOpenTo, reviewStage } from '../../domain/rules/approval.js';
import { WORK_STAGES } from '../../domain/stages.js';
import { useLive } from '../../hooks/useLive.js';
import { useStore } from '../../hooks/useShop.js';
import { decisionWords } from '../../locales/stage.js';
import { showWhen } from '../../utils/dates.js';
import { stagePath } from '../job/paths.js';
import { decide } from './stageActions.js';

const LOOKS = {
  done: { variant: 'success', icon: 'checkmark' },
  rejected: { variant: 'danger', icon: 'close' },
  in_progress: { variant: 'secondary', icon: 'lock-open-outline' },
};

function Decisions({ job, stage, states }) {
  const store = useStore();
  const review = (reader) => reviewStage(reader, job, stage.stage);
  const paused = !useIsFocused() || !states.includes('done');
  const { data } = useLive(review, [stage.id], { paused });
  const blocks = (states.includes('done') && data?.blocks) || [];
  const ask = async (state) =>
    decide(stage, state, state === 'done' ? (await review(store)).concerns : []);
  return (
    <>
      <Inline style={styles.decisions}>
        {states.map((state) => (
          <Button
            key={state}
            compact
            title={decisionWords[state]}
            disabled={state === 'done' && blocks.length > 0}
            onPress={() => ask(state)}
            style={styles.decision}
            {...LOOKS[state]}
          />
        ))}
      </Inline>
      {blocks.map((block) => (
        <Type key={block} variant="note" tone="muted">
          {block}
        </Type>
      ))}
    </>
  );
}

export function StageStanding({ view: { job, stage, user, nameOf }, mark }) {
  if (!WORK_STAGES.includes(stage.stage)) return null;
  const states = decisionsOpenTo(user, job, stage);
  return (
    <Card style={styles.card}>
      <Inline wrap spread>
        <StageState large state={stage.state} />
        {mark !== 'synced' && <SyncMark mark={mark === 'local' ? 'waiting' : mark} />}
        {stage.state === 'rejected' && (
          <Button
            compact
            variant="plain"
            title={decisionWords.seeRework}
            onPress={() => router.navigate(stagePath(job.id, 'rework'))}
          />
        )}
      </Inline>
      {stage.note ? <Type>{stage.note}</Type> : null}
      {stage.approvedAt ? (
        <Type variant="note" tone="muted">
          {decisionWords.approvedBy(nameOf(stage.approvedBy), showWhen(stage.approvedAt))}
        </Type>
      ) : null}
      {states.length > 0 && <Decisions {...{ job, stage, states }} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  decisions: { marginTop: 2 },
  decision: { flex: 1 },
});
