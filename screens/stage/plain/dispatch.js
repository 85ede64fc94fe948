// The dispatch stage: the checklist, and the Dispatch button that it gates.
import { router } from 'expo-router';
import { RecordForm } from '../../../components/form/RecordForm.js';
import { byName } from '../../../components/form/showValue.js';
import { askToChoose, Button, EmptyState, Notice } from '../../../components/kit/index.js';
import { isClosed, movesOpenTo, planMove } from '../../../domain/status.js';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { fieldWords } from '../../../locales/fields.js';
import { formWords } from '../../../locales/form.js';
import { detailWords, markWords, moveWords } from '../../../locales/jobDetail.js';
import { dispatchWords } from '../../../locales/plainStages.js';
import { statusNames } from '../../../locales/workflow.js';
import { showWhen } from '../../../utils/dates.js';
import { attempt } from '../../job/attempt.js';
import { makeMove } from '../../job/statusActions.js';
import { AddFooter, FooterNote } from '../AddFooter.js';
import { Checklist, countTicks } from './Checklist.js';

async function startChecklist({ job, entity, extra: { templates } }) {
  const options = templates.map(({ id, name, items }) => ({
    value: id,
    label: name,
    detail: formWords.items(items.length),
  }));
  const id =
    templates.length > 1
      ? await askToChoose({ title: dispatchWords.which, options })
      : templates[0].id;
  const template = templates.find((candidate) => candidate.id === id);
  if (!template) return false;
  const items = template.items.map((label) => ({ label, checked: false }));
  return attempt([{ entity: entity.name, op: 'create', payload: { jobId: job.id, items } }]);
}

function NoChecklist({ view }) {
  const starting = useAttempt();
  const start = () => starting.attempt('start', () => startChecklist(view));
  const toSetup = () => router.navigate('/setup-list/checklistTemplate/new');
  const offer =
    view.extra.templates.length > 0
      ? { message: dispatchWords.emptyHelp, action: { title: dispatchWords.start, onPress: start } }
      : {
          message: dispatchWords.noTemplate,
          action: { title: dispatchWords.addTemplate, onPress: toSetup },
        };
  return (
    <EmptyState
      icon="checkbox-outline"
      title={dispatchWords.empty}
      {...(view.refusal ? { message: dispatchWords.notYours } : offer)}
    />
  );
}

function Dispatched({ view: { stage, nameOf }, mark }) {
  if (mark === 'local' || mark === 'stuck') {
    const words = { title: markWords.waiting, message: detailWords.closingUnsent };
    return <Notice tone="warning" icon="cloud-upload-outline" {...words} />;
  }
  const message = dispatchWords.dispatchedBy(nameOf(stage.approvedBy), showWhen(stage.approvedAt));
  return <Notice tone="success" title={statusNames.dispatched} message={message} />;
}

function Above({ view, markOf }) {
  const { job, entries } = view;
  return (
    <>
      {job.status === 'dispatched' && <Dispatched view={view} mark={markOf(job.id)} />}
      {entries.length === 0 && <NoChecklist view={view} />}
      {entries.map((checklist) => (
        <Checklist key={checklist.id} {...{ checklist, view }} mark={markOf(checklist.id)} />
      ))}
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
  if (!move || isClosed(job)) return <AddFooter {...props} />;
  return (
    <>
      {move.blocked ? <FooterNote>{move.blocked}</FooterNote> : null}
      <Button
        title={moveWords[move.name]}
        disabled={Boolean(move.blocked)}
        onPress={() => makeMove(job, move)}
      />
    </>
  );
}

export const dispatchPart = {
  empty: null,
  rows: () => [],
  load: async (store) => ({
    templates: (await store.find('checklistTemplate', { active: true })).sort(byName),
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
