// A dispatch checklist: its ticks, its remarks and who completed it.
import { SyncMark } from '../../../components/job/SyncMark.js';
import {
  Button,
  Group,
  Inline,
  Row,
  showToast,
  TickRow,
  Type,
} from '../../../components/kit/index.js';
import { useStore } from '../../../hooks/useShop.js';
import { fieldWords } from '../../../locales/fields.js';
import { dispatchWords } from '../../../locales/plainStages.js';
import { showWhen } from '../../../utils/dates.js';
import { attempt } from '../../job/attempt.js';
import { basicPart } from '../basicPart.js';
import { changeTo, deleteEntry } from '../stageActions.js';

export const countTicks = (items) =>
  dispatchWords.ticked(items.filter(({ checked }) => checked).length, items.length);

async function saveTick(store, entity, { id, index, label, checked }) {
  const checklist = await store.get(entity.name, id);
  const item = checklist?.items[index];
  if (item?.label !== label) throw new Error(dispatchWords.changed);
  if (item.checked === checked) return;
  const items = checklist.items.map((other) => (other === item ? { label, checked } : other));
  await attempt([changeTo(entity, 'update', checklist, { items })]);
}

// Taps outrun the screen, so each waits for the last and builds on what that one stored.
let lastTick = Promise.resolve();

function tickInTurn(...tick) {
  lastTick = lastTick
    .then(() => saveTick(...tick))
    .catch((error) => showToast(error.message, { tone: 'danger' }));
}

export function Checklist({ checklist, view, mark }) {
  const store = useStore();
  const { id, items, remarks, completedBy, createdBy, createdAt } = checklist;
  const mayChange = view.mayChange(checklist);
  const byline = completedBy
    ? dispatchWords.completedBy(view.nameOf(completedBy))
    : dispatchWords.startedBy(view.nameOf(createdBy), showWhen(createdAt));
  return (
    <>
      <Group title={countTicks(items)}>
        {items.map(({ label, checked }, index) => (
          <TickRow
            key={index}
            title={label}
            value={checked}
            disabled={!mayChange}
            onChange={(now) => tickInTurn(store, view.entity, { id, index, label, checked: now })}
          />
        ))}
        <Row
          title={fieldWords.remarks}
          detail={remarks || dispatchWords.noRemarks}
          onPress={mayChange ? () => basicPart.edit(checklist, view) : undefined}
        />
      </Group>
      <Inline wrap spread>
        <Type variant="note" tone="muted">
          {byline}
        </Type>
        <SyncMark mark={mark} />
      </Inline>
      {mayChange && (
        <Button
          compact
          variant="plain"
          title={dispatchWords.remove}
          onPress={() => deleteEntry(checklist, view)}
        />
      )}
    </>
  );
}
