// One change that has not reached the server: why, what was typed, and what can be done with it.
import { StyleSheet, View } from 'react-native';
import { dequal } from 'dequal/lite';
import { ValueList } from '../../components/form/ValueList.js';
import {
  askUntilDone,
  askToConfirm,
  Badge,
  Button,
  Card,
  FieldMessage,
  Inline,
  Notice,
  showToast,
  Type,
} from '../../components/kit/index.js';
import { LIMITS } from '../../domain/limits.js';
import { describeChange, isDecision, targetOf } from '../../domain/rules/changes.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLive } from '../../hooks/useLive.js';
import { fieldWords } from '../../locales/fields.js';
import { reviewWords as words } from '../../locales/profile.js';
import { intendedRecord } from '../../services/store/review.js';
import { applyAgain, discardChange } from '../../stores/saving.js';
import { showWhen } from '../../utils/dates.js';

async function surroundings(store, change) {
  const { entity, id } = targetOf(change);
  const current = await store.get(entity, id);
  const { jobId } = change.payload;
  return { current, job: entity === 'job' ? current : jobId && (await store.get('job', jobId)) };
}

async function reapply({ id, code, payload }) {
  const question = {
    title: words.renumberTitle,
    message: words.renumberHelp,
    label: fieldWords.jobNumber,
    initial: payload.jobNumber,
    maxLength: LIMITS.jobNumber,
    confirmLabel: words.renumber,
  };
  const applied =
    code === 'duplicate_job_number'
      ? await askUntilDone(question, (jobNumber) => applyAgain(id, { jobNumber }))
      : await applyAgain(id);
  if (applied) showToast(words.applied);
}

async function discard({ id }) {
  const question = {
    title: words.discardTitle,
    message: words.discardHelp,
    confirmLabel: words.discard,
    danger: true,
  };
  if (await askToConfirm(question)) await discardChange(id);
}

function Values({ title, ...list }) {
  if (list.only.length === 0) return null;
  return (
    <View style={styles.values}>
      <Type variant="caption">{title}</Type>
      <ValueList {...list} />
    </View>
  );
}

function Choices({ change }) {
  const { attempt, busy, error } = useAttempt();
  const renumber = change.code === 'duplicate_job_number';
  return (
    <>
      <FieldMessage error={error?.message} />
      <Inline style={styles.values}>
        <Button
          compact
          variant="danger"
          title={words.discard}
          onPress={() => attempt('discard', () => discard(change))}
          style={styles.grow}
        />
        <Button
          compact
          title={renumber ? words.renumber : words.applyAgain}
          busy={busy === 'apply'}
          onPress={() => attempt('apply', () => reapply(change))}
          style={styles.grow}
        />
      </Inline>
    </>
  );
}

export function ChangeCard({ change }) {
  const { payload, op, mark } = change;
  const { label, fields } = describeChange(change);
  const { current, job } = useLive((store) => surroundings(store, change), [change.id]).data ?? {};
  const names = Object.keys(fields).filter((name) => !fields[name].hidden);
  const filled = (record) => names.filter((name) => (record?.[name] ?? '') !== '');
  const differs = (name) =>
    name in payload && name in current && !dequal(payload[name], current[name]);
  const theirs = mark === 'review' && current ? names.filter(differs) : [];
  // What is in dispute comes last, next to the values that it is held against.
  const yours = [...filled(payload).filter((name) => !theirs.includes(name)), ...theirs];
  const merges = mark === 'review' && op === 'update' && current && !isDecision(change);
  const result = merges ? intendedRecord(change, current) : payload;
  const facts = [job?.jobNumber, !isDecision(change) && words.ops[op], showWhen(change.at)];

  return (
    <Card testID="unsent-change">
      <Inline spread>
        <View style={styles.grow}>
          <Type variant="header">{label}</Type>
          <Type variant="note" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Type>
        </View>
        {mark === 'stuck' && <Badge tone="warning" icon="warning" label={words.stuck} />}
      </Inline>
      <Notice
        tone="warning"
        title={change.message}
        message={mark === 'stuck' && words.tried(change.tries)}
      />
      <Values title={words.yours} fields={fields} record={result} only={yours} marked={theirs} />
      <Values
        title={words.theirs}
        fields={fields}
        record={current}
        marked={theirs}
        only={op === 'delete' ? filled(current) : theirs}
      />
      {mark === 'review' && <Choices change={change} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  values: { marginTop: 4, gap: 6 },
});
