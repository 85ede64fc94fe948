// What the history keeps of a write: the fields that changed, as they were and as they are.
import { dequal } from 'dequal/lite';
import { stageOfEntry } from '../entities/index.js';

// A row from before a field existed holds null, where an edit puts the field's blank.
function changedFields({ fields, bulky = [] }, before, after) {
  const isSame = (name) =>
    dequal(before[name] ?? fields[name].blank, after[name] ?? fields[name].blank);
  return Object.keys(fields).filter(
    (name) => !fields[name].pin && !bulky.includes(name) && !(before && after && isSame(name)),
  );
}

const pick = (record, names) =>
  record && {
    ...Object.fromEntries(names.map((name) => [name, record[name]])),
    ...(record.decimals && { decimals: record.decimals }),
  };

/** For a job card or an entry. With no `after`, it was deleted. `more` adds to the detail. */
export async function logEdit(context, entity, before, after, more) {
  const names = changedFields(entity, before, after);
  if (names.length === 0) return;
  const action = `${entity.name === 'job' ? 'job' : 'entry'}_${after ? 'edited' : 'deleted'}`;
  await context.log(before.jobId ?? before.id, action, {
    entity: entity.name,
    entryId: before.id,
    stage: stageOfEntry(entity, before) ?? null,
    old: pick(before, names),
    new: pick(after, names),
    ...(!after && { origin: { createdBy: before.createdBy, createdAt: before.createdAt } }),
    ...more,
  });
}

export function logSetupChange(context, entity, before, after) {
  const names = changedFields(entity, before, after);
  if (names.length === 0) return;
  context.add('setupEvent', {
    id: context.newId('setup'),
    entity: entity.name,
    recordId: after.id,
    version: after.version,
    userId: context.actor.id,
    at: context.at,
    old: pick(before, names),
    new: pick(after, names),
  });
}
