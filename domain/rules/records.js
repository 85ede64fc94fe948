// Creating, editing and deleting any described record: a job, an entry or a Setup record.
import { ruleWords } from '../../locales/workflow.js';
import { ENTRY_ENTITIES, JOB_ENTITIES, stageOfEntry, withoutBulk } from '../entities/index.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { layoutOf } from '../tables/rows.js';
import { invalidField, validValues } from '../validation.js';
import { CARD_ID, decimalsSchema, JOB_ID, RECORD_ID, VERSION } from './address.js';
import {
  conflict,
  entryRefusal,
  readOnly,
  refuse,
  requireJob,
  requireVersion,
  wrongRole,
} from './guards.js';
import { stagesOf, touchStage } from './progress.js';

const same = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

async function checkAccess(work, entity, jobId, record, before) {
  if (entity.scope === 'card' && before) refuse(readOnly(before));
  if (entity.scope !== 'job') return;
  const job = await requireJob(work, jobId);
  const stage = (await stagesOf(work, jobId))[stageOfEntry(entity, record)];
  refuse(entryRefusal(work.actor, entity, { job, stage, entry: before }));
}

// A record may point at something that was deactivated after it was recorded, offline or not.
async function checkReferences(work, entity, values, before) {
  for (const name in entity.fields) {
    const field = entity.fields[name];
    if (field.kind !== 'reference' || !values[name] || values[name] === before?.[name]) continue;
    const target = await work.get(field.entity, values[name]);
    if (!target) throw invalidField(entity, name, ruleWords.unknownReference);
    if (target.active === false && !field.inactiveToo && !(work.at < target.updatedAt)) {
      throw invalidField(entity, name, ruleWords.inactiveReference);
    }
  }
}

// Typed trailing zeros. A payload that says nothing of them keeps those of unchanged numbers.
function decimalsOf(values, payload, before) {
  if (!payload.decimals && !before?.decimals) return null;
  const kept = Object.keys(values)
    .filter((name) => typeof values[name] === 'number')
    .filter((name) => payload.decimals || values[name] === before?.[name])
    .map((name) => [name, (payload.decimals ?? before.decimals)?.[name]])
    .filter(([, count]) => count && decimalsSchema.safeParse(count).success);
  return kept.length > 0 ? Object.fromEntries(kept) : null;
}

async function keepOldValues(work, entity, before, after) {
  const [old, fresh] = [before, after].map((record) => record && withoutBulk(entity.name, record));
  const names = Object.keys(entity.fields).filter(
    (name) => name in old && !(fresh && same(old[name], fresh[name])),
  );
  if (names.length === 0) return;
  const pick = (record) => ({
    ...Object.fromEntries(names.map((name) => [name, record[name]])),
    ...(record.decimals && { decimals: record.decimals }),
  });
  const action = `${entity.scope === 'card' ? 'job' : 'entry'}_${after ? 'edited' : 'deleted'}`;
  await work.log(before.jobId ?? before.id, action, {
    entity: entity.name,
    entryId: before.id,
    stage: stageOfEntry(entity, before) ?? null,
    old: pick(old),
    new: fresh && pick(fresh),
  });
}

async function followWrite(work, entity, before, after) {
  const record = after ?? before;
  if (before && entity.scope !== 'site') await keepOldValues(work, entity, before, after);
  const stage = stageOfEntry(entity, record);
  if (stage) await touchStage(work, record.jobId, stage);
  await entity.afterWrite?.(work, before, after);
}

// An edit that leaves a field out keeps its value.
function editOf(before, payload) {
  const given = Object.entries(payload).filter(([, value]) => value !== undefined);
  return { ...before, ...Object.fromEntries(given) };
}

async function write(work, entity, address, payload, before) {
  const values = validValues(entity, before ? editOf(before, payload) : payload);
  for (const name of (before && entity.fixed) ?? []) {
    if (!same(values[name], before[name])) throw invalidField(entity, name, ruleWords.fixedField);
  }
  if (!work.replaying) await checkReferences(work, entity, values, before);
  const decimals = decimalsOf(values, payload, before);
  const start = before ?? layoutOf(entity.name).blank;
  const record = Object.assign({ ...start }, values, address, { decimals }, work.stamp(before));
  Object.assign(record, await entity.derive?.(work, record, before, payload));
  await followWrite(work, entity, before, await work.put(entity.name, record));
}

async function create(work, entity, address, payload, existing) {
  const { jobId } = address;
  await checkAccess(work, entity, jobId, payload);
  if (existing) throw conflict(withoutBulk(entity.name, existing));
  if (jobId && (await work.count(entity.name, { jobId })) >= LIMITS.entriesPerType) {
    throw new Refusal(422, 'too_many', ruleWords.tooManyEntries(LIMITS.entriesPerType));
  }
  await write(work, entity, address, payload, null);
}

async function checkExisting(work, entity, { jobId }, payload, before) {
  await checkAccess(work, entity, jobId, before, before);
  requireVersion(work, withoutBulk(entity.name, before), validValues(VERSION, payload).version);
}

async function removeJob(work, job) {
  const no = new Refusal(422, 'not_deletable', ruleWords.notDeletable);
  if (job.status !== 'open') throw no;
  for (const entity of JOB_ENTITIES) {
    const records = await work.find(entity.name, { jobId: job.id });
    if (records.length > 0 && ENTRY_ENTITIES.includes(entity)) throw no;
    for (const { id } of records) await work.remove(entity.name, id);
  }
  await work.remove('job', job.id);
}

async function remove(work, entity, before) {
  if (entity.scope === 'card') return removeJob(work, before);
  await entity.beforeDelete?.(work, before);
  await work.remove(entity.name, before.id);
  return followWrite(work, entity, before, null);
}

export async function changeRecord(work, entity, op, payload) {
  refuse(wrongRole(work.actor, entity.writers));
  const id = payload.id ?? (op === 'create' ? work.newId('record') : undefined);
  const address = validValues(entity.scope === 'card' ? CARD_ID : RECORD_ID, { id });
  if (entity.scope === 'job') address.jobId = validValues(JOB_ID, payload).jobId;
  const stored = await work.get(entity.name, address.id);
  const before = stored?.jobId === address.jobId || entity.scope !== 'job' ? stored : null;

  if (op === 'create') {
    await create(work, entity, address, payload, stored);
  } else if (before) {
    await checkExisting(work, entity, address, payload, before);
    if (op === 'update') await write(work, entity, address, payload, before);
    else await remove(work, entity, before);
  } else {
    if (address.jobId) await requireJob(work, address.jobId);
    // Deleting what is already gone succeeds.
    if (op === 'update') throw new Refusal(404, 'gone', ruleWords.gone(entity.label));
  }
  return { entity: entity.name, id: address.id };
}
