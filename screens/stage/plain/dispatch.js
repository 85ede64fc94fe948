// The dispatch stage: the checklist, and the Dispatch button that it gates.
import { RecordForm } from '../../../components/form/RecordForm.js';
import { Button, Notice } from '../../../components/kit/index.js';
import { isClosed, movesOpenTo, planMove } from '../../../domain/status.js';
import { fieldWords } from '../../../locales/fields.js';
import { detailWords, markWords, moveWords } from '../../../locales/jobDetail.js';
import { dispatchWords } from '../../../locales/plainStages.js';
import { statusNames } from '../../../locales/workflow.js';
import { showWhen } from '../../../utils/dates.js';
import { makeMove } from '../../job/statusActions.js';
import { AddFooter, FooterNote } from '../AddFooter.js';
import { Checklist, countTicks, readTemplates, wasJustTicked } from './Checklist.js';

function Dispatched({ view: { stage, nameOf }, mark }) {
  if (mark === 'local' || mark === 'stuck') {
    const words = { title: markWords.waiting, message: detailWords.closingUnsent };
    return <Notice tone="warning" icon="cloud-upload-outline" {...words} />;
  }
  const message = dispatchWords.dispatchedBy(nameOf(stage.approvedBy), showWhen(stage.approvedAt));
  return <Notice tone="success" title={statusNames.dispatched} message={message} />;
}

function Above({ view, markOf }) {
  const { job, stage, entries, extra, refusal } = view;
  const [checklist] = entries;
  return (
    <>
      {job.status === 'dispatched' && <Dispatched view={view} mark={markOf(job.id)} />}
      <Checklist
        {...{ job, stage, checklist }}
        templates={extra.templates}
        mayChange={!refusal}
        mark={markOf(checklist?.id)}
      />
    </>
  );
}

// Whoever has just gone through the list has been deliberate enough, and is not asked again.
export function MoveButton({ job, move }) {
  const note = move.blocked ?? (move.name === 'dispatch' && moveWords.final);
  return (
    <>
      {note ? <FooterNote>{note}</FooterNote> : null}
      <Button
        title={moveWords[move.name]}
        disabled={Boolean(move.blocked)}
        onPress={() => makeMove(job, move, { sure: wasJustTicked(job) })}
      />
    </>
  );
}

// So that an open job is told what is left to do, not that no such move exists.
const asStarted = (card) => ({ ...card, job: { ...card.job, status: 'in_progress' } });

// A supervisor dispatches. An inspector can only mark the job ready.
function Footer(props) {
  const { job, stages, entries: checklists, user, refusal } = props.view;
  const card = { job, stages, checklists };
  const move = refusal
    ? movesOpenTo(user.role, card).find(({ name }) => name === 'ready')
    : planMove(job.status === 'open' ? asStarted(card) : card, 'dispatched');
  return move && !isClosed(job) ? <MoveButton {...{ job, move }} /> : <AddFooter {...props} />;
}

export const dispatchPart = {
  empty: null,
  rows: () => [],
  load: async (store) => ({
    templates: await readTemplates(store),
  }),
  Above,
  Footer,
  Form: ({ form }) => <RecordForm {...form} title={fieldWords.remarks} />,
  async summary(store, { job }) {
    const checklists = await store.find('dispatchChecklist', { jobId: job.id });
    const items = checklists.flatMap((checklist) => checklist.items);
    return items.length > 0 ? { text: countTicks(items) } : null;
  },
};
