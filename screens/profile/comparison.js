// An unsent change beside the record as it now stands, field by field and in people's words.
import { dequal } from 'dequal/lite';
import { nameOf, showValue } from '../../components/form/showValue.js';
import { describeChange, isDecision, targetOf } from '../../domain/rules/changes.js';
import { logWords } from '../../locales/jobDetail.js';
import { reviewWords as words } from '../../locales/profile.js';
import { intendedRecord } from '../../services/store/review.js';

const NAMING_LINES = 2;

const isBlank = (value) => [undefined, null, ''].includes(value) || value.length === 0;
// Ids that link one record to another mean nothing to a reader.
const isReadable = ([name, field]) =>
  !field.hidden && (field.kind === 'reference' || !name.endsWith('Id'));

async function namesIn(store, fields, records) {
  const names = {};
  for (const [name, { entity }] of fields.filter(([, { kind }]) => kind === 'reference')) {
    for (const id of records.map((record) => record?.[name]).filter(Boolean)) {
      const [target] = await store.find(entity, { id });
      names[id] = (target && (nameOf(target) || target.procedure?.name)) || words.notThere;
    }
  }
  return names;
}

function tickLines(mine, theirs) {
  const word = (items, text) => {
    const item = items.find(({ label }) => label === text);
    return item ? logWords[item.checked ? 'ticked' : 'unticked'] : words.notListed;
  };
  const labels = new Set([...mine, ...(theirs ?? [])].map(({ label }) => label));
  return [...labels]
    .map((label) => ({ label, yours: word(mine, label), theirs: theirs && word(theirs, label) }))
    .filter((line) => line.yours !== line.theirs);
}

// Who made the record what it is. A stage remembers only its approval.
function lastHand(entity, current) {
  if (entity === 'stage') return { by: current.approvedBy, at: current.approvedAt };
  return { by: current.updatedBy, at: current.updatedAt };
}

/** { job, current, record, hand, lines }. A line is { label, yours }, with `theirs` where they differ. */
export async function compareChange(store, change) {
  const { op, payload, mark } = change;
  const target = targetOf(change);
  const [current = null] = await store.find(target.entity, { id: target.id });
  const job =
    target.entity === 'job' ? current : payload.jobId && (await store.get('job', payload.jobId));
  const record = op === 'delete' ? (current ?? payload) : intendedRecord(change, current);
  const isEdit = op === 'update' && !isDecision(change);
  // What the author had before them, and what they made of it.
  const yours = isEdit ? intendedRecord(change, null) : record;
  const disputed = mark === 'review' && op !== 'delete' && current;
  const fields = Object.entries(describeChange(change).fields).filter(isReadable);
  const names = await namesIn(store, fields, [yours, current]);

  const isEdited = (name) => isEdit && name in payload;
  const lines = [];
  let naming = isEdit ? NAMING_LINES : Infinity;
  for (const [name, field] of fields) {
    const show = (side) => showValue(field, name, side, names);
    const differs =
      disputed &&
      name in current &&
      !dequal(yours[name] ?? field.blank, current[name] ?? field.blank);
    if (change.entity === 'dispatchChecklist' && name === 'items') {
      lines.push(...tickLines(yours.items ?? [], disputed ? current.items : undefined));
    } else if (differs) {
      lines.push({ label: field.label, yours: show(yours), theirs: show(current) });
    } else if (isEdited(name) || (!isBlank(yours[name]) && naming-- > 0)) {
      lines.push({ label: field.label, yours: show(yours) });
    }
  }
  return { job, current, record, lines, hand: current && lastHand(target.entity, current) };
}
