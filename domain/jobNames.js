// The names that a job's records refer to: Setup's own while it is open, and a copy once it closes.
import { entityNamed, JOB_ENTITIES } from './entities/index.js';
import { readShop } from './entities/setup.js';
import { derivedId } from './ids.js';
import { asItStood } from './setupHistory.js';
import { isClosed } from './status.js';
import { titleOf } from './title.js';

const NAMES_A_PERSON = /^userId$|By$/;

// [entity, record] for the job, all that belongs to it, and its furnace loads.
async function recordsOf(reader, job) {
  const records = [['job', job]];
  const add = async (entity, where) => {
    for (const record of await reader.find(entity, where)) records.push([entity, record]);
  };
  for (const { name } of JOB_ENTITIES) await add(name, { jobId: job.id });
  const loadIds = records.map(([, { loadId }]) => loadId).filter(Boolean);
  if (loadIds.length > 0) {
    await add('heatLoad', { id: loadIds });
    await add('heatBatch', { loadId: loadIds });
  }
  return records;
}

function idsByEntity(records) {
  const ids = new Map();
  for (const [entity, record] of records) {
    const { fields } = entityNamed(entity);
    for (const name in record) {
      const target = NAMES_A_PERSON.test(name) ? 'person' : fields?.[name]?.entity;
      if (!record[name] || !entityNamed(target)?.kept) continue;
      ids.set(target, (ids.get(target) ?? new Set()).add(record[name]));
    }
  }
  return ids;
}

const copyOf = (entity, record) =>
  Object.fromEntries(['id', ...entityNamed(entity).kept].map((name) => [name, record[name]]));

// { entity: [copies] }. `readOne` stands in for the reader's `get`.
async function copyNames(reader, job, readOne = (entity, id) => reader.get(entity, id)) {
  const shop = await readShop(reader);
  const names = shop ? { shop: [copyOf('shop', shop)] } : {};
  for (const [entity, ids] of idsByEntity(await recordsOf(reader, job))) {
    names[entity] = [];
    for (const id of [...ids].sort()) {
      const record = await readOne(entity, id);
      if (record) names[entity].push(copyOf(entity, record));
    }
  }
  return names;
}

export async function keepNames(context, job) {
  const names = await copyNames(context, job);
  context.add('keptNames', { id: derivedId(job.id, 'names'), jobId: job.id, names });
}

async function namesFor(reader, job) {
  if (!isClosed(job)) return copyNames(reader, job);
  const [kept] = await reader.find('keptNames', { jobId: job.id });
  // Release 0.1.0 kept none, but Setup's history goes back to the upgrade.
  const whenClosed = (entity, id) => asItStood(reader, entity, id, job.updatedAt);
  return kept?.names ?? copyNames(reader, job, whenClosed);
}

/**
 * `get(entity, id)` gives the fields that the entity's description lists in `kept`, or null, and
 * `title(entity, id)` what it is called. `shop` is { name, address }, or null while Setup has none.
 */
export async function readNames(reader, job) {
  const names = await namesFor(reader, job);
  const get = (entity, id) => names[entity]?.find((copy) => copy.id === id) ?? null;
  return {
    get,
    title: (entity, id) => titleOf(get(entity, id) ?? {}),
    shop: names.shop?.[0] ?? (await readShop(reader)),
  };
}
