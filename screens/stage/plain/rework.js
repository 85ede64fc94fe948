// The rework stage: what has to be done again, and closing it once it has been.
import { askToChoose, Button } from '../../../components/kit/index.js';
import { LIMITS } from '../../../domain/limits.js';
import { fieldWords } from '../../../locales/fields.js';
import { reworkWords } from '../../../locales/plainStages.js';
import { stageNames } from '../../../locales/workflow.js';
import { attemptWithNote } from '../../job/attemptWithNote.js';
import { AddFooter } from '../AddFooter.js';
import { changeTo } from '../stageActions.js';

const OPEN = { label: reworkWords.open, tone: 'danger', icon: 'refresh-circle' };
const CLOSED = { label: fieldWords.closed, tone: 'success', icon: 'checkmark-circle' };

const stillOpen = (entries) => entries.filter(({ closed }) => !closed);

async function closeOne(open, { entity }) {
  const options = open.map(({ id, reason, stage }) => ({
    value: id,
    label: reason,
    detail: stageNames[stage],
  }));
  const id =
    open.length > 1 ? await askToChoose({ title: reworkWords.which, options }) : open[0].id;
  const entry = open.find((candidate) => candidate.id === id);
  if (!entry) return;
  await attemptWithNote({
    about: entry.id,
    title: reworkWords.close,
    message: entry.reason,
    label: fieldWords.action,
    initial: entry.action,
    optional: true,
    suggestions: reworkWords.actions,
    maxLength: LIMITS.remarks,
    confirmLabel: reworkWords.closeNow,
    changesOf: (action) => [changeTo(entity, 'update', entry, { action, closed: true })],
    success: reworkWords.closed,
  });
}

function Footer(props) {
  const { view, add } = props;
  const open = stillOpen(view.entries);
  if (view.refusal || open.length === 0) return <AddFooter {...props} />;
  return (
    <>
      <Button title={reworkWords.add} icon="add" variant="secondary" compact onPress={add} />
      <Button title={reworkWords.close} icon="checkmark" onPress={() => closeOne(open, view)} />
    </>
  );
}

export const reworkPart = {
  addLabel: reworkWords.add,
  empty: { icon: 'refresh-outline', title: reworkWords.empty, message: reworkWords.emptyHelp },
  rows: ({ entries }) => [...entries].reverse().sort((a, b) => a.closed - b.closed),
  describe: ({ reason, action, stage, closed }) => ({
    title: reason,
    detail: action,
    badges: [closed ? CLOSED : OPEN, { label: stageNames[stage] }],
  }),
  Footer,
  deletion: ({ closed }) => (closed ? {} : { message: reworkWords.removeOpen }),
  async summary(store, { job }) {
    const entries = await store.find('rework', { jobId: job.id });
    const open = stillOpen(entries).length;
    if (entries.length === 0) return null;
    return {
      text: reworkWords.summary(open, entries.length),
      tone: open > 0 ? 'danger' : undefined,
    };
  },
};
