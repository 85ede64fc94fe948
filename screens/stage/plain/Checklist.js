// A dispatch checklist: its ticks, its remarks and who completed it. The first tick starts it.
import { useState } from 'react';
import { router } from 'expo-router';
import { byName } from '../../../components/form/showValue.js';
import { SyncMark } from '../../../components/job/SyncMark.js';
import { WeldedAfterDp } from '../../../components/job/WeldedAfterDp.js';
import {
  Button,
  ChoiceField,
  EmptyState,
  Group,
  Inline,
  Row,
  showToast,
  TickRow,
  Type,
} from '../../../components/kit/index.js';
import { dispatchChecklist as entity } from '../../../domain/entities/dispatchChecklist.js';
import { usePeople, useStore } from '../../../hooks/useShop.js';
import { fieldWords } from '../../../locales/fields.js';
import { dispatchWords } from '../../../locales/plainStages.js';
import { showWhen } from '../../../utils/dates.js';
import { shopNow } from '../../../utils/shopClock.js';
import { attempt } from '../../job/attempt.js';
import { basicPart } from '../basicPart.js';
import { changeTo, deleteEntry } from '../stageActions.js';

const JUST_NOW_MS = 30_000;

export const countTicks = (items) =>
  dispatchWords.ticked(items.filter(({ checked }) => checked).length, items.length);

export const readTemplates = async (store) =>
  (await store.find('checklistTemplate', { active: true })).sort(byName);

// Taps outrun the screen, so each waits for the last and builds on what that one stored.
let lastTick = { saved: Promise.resolve() };

export const wasJustTicked = (job) =>
  lastTick.jobId === job.id && shopNow() - lastTick.at < JUST_NOW_MS;

async function saveTick(store, { jobId, shown, index, checked }) {
  const [stored] = await store.find(entity.name, { jobId });
  const before = stored?.items ?? shown.map(({ label }) => ({ label, checked: false }));
  const item = before[index];
  if (item?.label !== shown[index].label) throw new Error(dispatchWords.changed);
  if (item.checked === checked) return;
  const items = before.map((other) => (other === item ? { ...item, checked } : other));
  const creation = { entity: entity.name, op: 'create', payload: { jobId, items } };
  await attempt([stored ? changeTo(entity, 'update', stored, { items }) : creation]);
}

function tickInTurn(store, tick) {
  const saved = lastTick.saved
    .then(() => saveTick(store, tick))
    .catch((error) => showToast(error.message, { tone: 'danger' }));
  lastTick = { saved, jobId: tick.jobId, at: shopNow() };
}

function Foot({ checklist, stage, mark, mayChange }) {
  const nameOf = usePeople();
  const { completedBy, createdBy, createdAt } = checklist;
  const byline = completedBy
    ? dispatchWords.completedBy(nameOf(completedBy))
    : dispatchWords.startedBy(nameOf(createdBy), showWhen(createdAt));
  const remove = () => deleteEntry(checklist, { entity, stage });
  return (
    <>
      <Inline wrap spread>
        <Type variant="note" tone="muted">
          {byline}
        </Type>
        <SyncMark mark={mark} />
      </Inline>
      {mayChange && (
        <Button compact variant="plain" title={dispatchWords.remove} onPress={remove} />
      )}
    </>
  );
}

function NoChecklist({ mayChange }) {
  const toSetup = () => router.navigate('/setup-list/checklistTemplate/new');
  const offer = mayChange
    ? {
        message: dispatchWords.noTemplate,
        action: { title: dispatchWords.addTemplate, onPress: toSetup },
      }
    : { message: dispatchWords.notYours };
  return <EmptyState icon="checkbox-outline" title={dispatchWords.empty} {...offer} />;
}

/** With no `checklist` yet, it shows a template's items. With no `mark`, it shows only the list. */
function Ticks({ job, stage, checklist, templates, mayChange, mark }) {
  const store = useStore();
  const [templateId, setTemplateId] = useState();
  if (!checklist && (!mayChange || templates.length === 0))
    return <NoChecklist mayChange={mayChange} />;
  const template =
    templates.length > 1 ? templates.find(({ id }) => id === templateId) : templates[0];
  const items = checklist?.items ?? template?.items.map((label) => ({ label, checked: false }));
  return (
    <>
      {!checklist && templates.length > 1 && (
        <ChoiceField
          label={dispatchWords.which}
          options={templates.map(({ id, name }) => ({ value: id, label: name }))}
          value={templateId}
          onChange={setTemplateId}
        />
      )}
      {items && (
        <Group title={countTicks(items)}>
          {items.map(({ label, checked }, index) => (
            <TickRow
              key={index}
              title={label}
              value={checked}
              disabled={!mayChange}
              onChange={(now) =>
                tickInTurn(store, { jobId: job.id, shown: items, index, checked: now })
              }
            />
          ))}
          {checklist && (
            <Row
              title={fieldWords.remarks}
              detail={checklist.remarks || dispatchWords.noRemarks}
              onPress={mayChange ? () => basicPart.edit(checklist, { job, stage }) : undefined}
            />
          )}
        </Group>
      )}
      {checklist && mark && <Foot {...{ checklist, stage, mark, mayChange }} />}
    </>
  );
}

export const Checklist = (props) => (
  <>
    <WeldedAfterDp job={props.job} />
    <Ticks {...props} />
  </>
);
