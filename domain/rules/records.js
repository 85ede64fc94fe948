// Creating, editing and deleting any described record: a job, an entry or a Setup record.
import { dequal } from 'dequal/lite';
import { ruleWords } from '../../locales/workflow.js';
import { ENTRY_ENTITIES, JOB_ENTITIES, stageOfEntry, withoutBulk } from '../entities/index.js';
import { LIMITS } from '../limits.js';
import { inOrder } from '../order.js';
import { Refusal } from '../refusal.js';
import { layoutOf, requireColumns } from '../tables/rows.js';
import { requireOwnName } from '../uniqueName.js';
import { invalidField, validValues } from '../validation.js';
import { OWN_JOB_ID, decimalsSchema, JOB_ID, RECORD_ID, VERSION } from './address.js';
import {
  conflict,
  entryRefusal,
  readOnly,
  refuse,
  requireJob,
  requireVersion,
  wrongRole,
} from './guards.js';
import { logEdit, logSetupChange } from './history.js';
import { stagesOf, touchStage } from './progress.js';

async function checkAccess(context, entity, jobId, record, before) {
  if (entity.name === 'job' && before) refuse(readOnly(before));
  if (entity.belongsTo !== 'job') return;
  const job = await requireJob(context, jobId);
  const stage = (await stagesOf(context, jobId))[stageOfEntry(entity, record)];
  refuse(entryRefusal(context.actor, entity, { job, stage, entry: before }));
}

// A record may point at something that was deactivated after it was recorded, offline or not.
async function checkReferences(context, entity, values, before) {
  for (const name in entity.fields) {
    const field = entity.fields[name];
    if (field.kind !== 'reference' || !values[name] || values[name] === before?.[name]) continue;
    const target = await context.get(field.entity, values[name]);
    if (!target) throw invalidField(entity, name, ruleWords.unknownReference);
    if (target.active === false && !field.inactiveToo && !(context.at < target.updatedAt)) {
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

async function followWrite(context, entity, before, after, more) {
  const record = after ?? before;
  if (entity.setup) logSetupChange(context, entity, before, after);
  else if (before && entity.belongsTo !== 'site')
    await logEdit(context, entity, before, after, more);
  const stage = stageOfEntry(entity, record);
  if (stage) await touchStage(context, record.jobId, stage);
  await entity.afterWrite?.(context, before, after);
}

// An edit that leaves a field out keeps its value.
function editOf(before, payload) {
  const given = Object.entries(payload).filter(([, value]) => value !== undefined);
  return { ...before, ...Object.fromEntries(given) };
}

async function write(context, entity, address, payload, before, origin) {
  const values = validValues(entity, before ? editOf(before, payload) : payload, {
    before,
    now: () => Date.parse(context.receivedAt ?? context.at),
    alreadySaved: context.replaying,
  });
  for (const name of (before && entity.fixed) ?? []) {
    if (!dequal(values[name], before[name])) throw invalidField(entity, name, ruleWords.fixedField);
  }
  if (!context.replaying) {
    await checkReferences(context, entity, values, before);
    await requireOwnName(context, entity, values, before);
  }
  const decimals = decimalsOf(values, payload, before);
  const start = before ?? layoutOf(entity.name).blank;
  const record = Object.assign(
    { ...start },
    values,
    address,
    { decimals },
    context.stamp(before),
    origin,
  );
  const derived = await entity.derive?.(context, record, before, payload);
  requireColumns(entity.table, derived);
  Object.assign(record, derived);
  await followWrite(context, entity, before, await context.put(entity.name, record));
}

// An entry that is brought back is still the work of whoever first recorded it.
async function originOf(context, { id, jobId }) {
  const deletions = await context.find('historyEvent', { jobId, action: 'entry_deleted' });
  return inOrder('historyEvent', deletions).findLast(({ detail }) => detail.entryId === id)?.detail
    .origin;
}

async function create(context, entity, address, payload, existing) {
  const { jobId } = address;
  const origin = payload.restore && jobId ? await originOf(context, address) : undefined;
  await checkAccess(context, entity, jobId, payload, origin);
  if (existing) {
    const joined =
      existing.jobId === jobId && entity.join?.(existing, validValues(entity, payload));
    if (!joined) throw conflict(withoutBulk(entity.name, existing));
    return write(context, entity, address, joined, existing);
  }
  if (jobId && (await context.count(entity.name, { jobId })) >= LIMITS.entriesPerType) {
    throw new Refusal(422, 'too_many', ruleWords.tooManyEntries(LIMITS.entriesPerType));
  }
  return write(context, entity, address, payload, null, origin);
}

async function alter(context, entity, op, address, given, before) {
  await checkAccess(context, entity, address.jobId, before, before);
  const { version } = validValues(VERSION, given);
  const { payload = given, saw = context.saw } =
    (context.saw && entity.rebase?.(before, given, context.saw)) || {};
  requireVersion(context, withoutBulk(entity.name, before), version, saw);
  if (op === 'update') await write(context, entity, address, payload, before);
  else await remove(context, entity, before, payload);
}

async function removeJob(context, job) {
  const no = new Refusal(422, 'not_deletable', ruleWords.notDeletable);
  if (job.status !== 'open') throw no;
  for (const entity of JOB_ENTITIES) {
    const records = await context.find(entity.name, { jobId: job.id });
    if (records.length > 0 && ENTRY_ENTITIES.includes(entity)) throw no;
    for (const { id } of records) await context.remove(entity.name, id);
  }
  await context.remove('job', job.id);
}

async function remove(context, entity, before, payload) {
  if (entity.name === 'job') return removeJob(context, before);
  const more = await entity.beforeDelete?.(context, before, payload);
  await context.remove(entity.name, before.id);
  return followWrite(context, entity, before, null, more);
}

export async function changeRecord(context, entity, op, payload) {
  refuse(wrongRole(context.actor, entity.writers));
  const id = payload.id ?? (op === 'create' ? context.newId('record') : undefined);
  const address = validValues(entity.name === 'job' ? OWN_JOB_ID : RECORD_ID, { id });
  if (entity.belongsTo === 'job') address.jobId = validValues(JOB_ID, payload).jobId;
  const stored = await context.get(entity.name, address.id);
  const before = stored?.jobId === address.jobId || entity.belongsTo !== 'job' ? stored : null;

  if (op === 'create') {
    await create(context, entity, address, payload, stored);
  } else if (before) {
    await alter(context, entity, op, address, payload, before);
  } else {
    if (address.jobId) await requireJob(context, address.jobId);
    // Deleting what is already gone succeeds.
    if (op === 'update') throw new Refusal(404, 'gone', ruleWords.gone(entity.label));
  }
  return { entity: entity.name, id: address.id };
}
