// One change that has not reached the server: why, what was typed, and what can be done with it.
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import {
  askToConfirm,
  askUntilDone,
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
import { describeChange, isDecision } from '../../domain/rules/changes.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLive } from '../../hooks/useLive.js';
import { usePeople, useUser } from '../../hooks/useShop.js';
import { fieldWords } from '../../locales/fields.js';
import { reviewWords as words } from '../../locales/profile.js';
import { needsFreshLook } from '../../services/store/review.js';
import { applyAgain, discardChange } from '../../stores/saving.js';
import { showWhen } from '../../utils/dates.js';
import { compareChange } from './comparison.js';
import { decidedAt, formOfChange } from './placeOfChange.js';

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

// Sending the same values again would only meet the same refusal.
const MUST_BE_MENDED = ['invalid', 'duplicate_name'];

function Choices({ change, compared }) {
  const { attempt, busy, error } = useAttempt();
  const form = formOfChange(change, compared);
  const edit = form && { title: words.edit, onPress: () => router.push(form) };
  const again = {
    title: change.code === 'duplicate_job_number' ? words.renumber : words.applyAgain,
    busy: busy === 'apply',
    onPress: () => attempt('apply', () => reapply(change)),
  };
  const look = needsFreshLook(change) && {
    title: words.look[change.entity],
    onPress: () => router.push(decidedAt(change)),
  };
  const main = look || (MUST_BE_MENDED.includes(change.code) && edit) || again;
  return (
    <>
      <FieldMessage error={error?.message} />
      <Inline wrap style={styles.choices}>
        <Button
          compact
          variant="danger"
          title={words.discard}
          onPress={() => attempt('discard', () => discard(change))}
          style={styles.grow}
        />
        {edit && main !== edit ? (
          <Button compact variant="secondary" {...edit} style={styles.grow} />
        ) : null}
        <Button compact {...main} style={styles.grow} />
      </Inline>
    </>
  );
}

function Side({ title, when }) {
  return (
    <View style={styles.cell}>
      <Type variant="caption">{title}</Type>
      {when ? (
        <Type variant="note" tone="muted">
          {showWhen(when)}
        </Type>
      ) : null}
    </View>
  );
}

function Lines({ change, lines, hand }) {
  const [me, nameOf] = [useUser().id, usePeople()];
  const twoSides = lines.some((line) => line.theirs !== undefined);
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <View style={styles.label} />
        <Side
          title={change.authorId === me ? words.yours : nameOf(change.authorId)}
          when={change.at}
        />
        {twoSides && <Side title={hand.by ? nameOf(hand.by) : words.theirs} when={hand.at} />}
      </View>
      {lines.map(({ label, yours, theirs }, n) => (
        <View key={n} style={styles.line}>
          <Type variant="note" tone="neutral" style={styles.label}>
            {label}
          </Type>
          {(twoSides ? [yours, theirs ?? ''] : [yours]).map((text, side) => (
            <Type
              key={side}
              variant="label"
              tone={theirs === undefined ? undefined : 'warning'}
              figures
              selectable
              style={styles.cell}
            >
              {text}
            </Type>
          ))}
        </View>
      ))}
    </View>
  );
}

/** `reason` says why it is still here. Someone else's is only shown. */
export function ChangeCard({ change, reason, readOnly }) {
  const { op, mark } = change;
  const { data: compared } = useLive(
    (store) => compareChange(store, change),
    [change.id, change.ids, mark],
  );
  const facts = [compared?.job?.jobNumber, !isDecision(change) && words.ops[op]];

  return (
    <Card testID="unsent-change">
      <Inline spread>
        <View style={styles.cell}>
          <Type variant="header">{describeChange(change).label}</Type>
          <Type variant="note" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Type>
        </View>
        {mark === 'stuck' && <Badge tone="warning" icon="warning" label={words.stuck} />}
      </Inline>
      {reason ? (
        <Notice
          tone={mark === 'local' && !change.waitsFor ? 'neutral' : 'warning'}
          title={reason}
          message={mark === 'stuck' && words.tried(change.tries)}
        />
      ) : null}
      {compared && <Lines {...{ change, ...compared }} />}
      {compared && mark === 'review' && !readOnly && <Choices {...{ change, compared }} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  choices: { marginTop: 4 },
  lines: { marginTop: 4, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  label: { width: '30%' },
  cell: { flex: 1 },
});
