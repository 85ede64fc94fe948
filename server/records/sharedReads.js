// A reader for a group of changes. What the rules ask for each change, they ask for all at once.
import { entityNamed } from '../../domain/entities/index.js';
import { idSchema } from '../../domain/fields.js';

// The records that the changes name, by entity. The rules have not checked these ids yet.
function namedIn(changes) {
  const named = new Map();
  function note(entity, id) {
    if (!named.has(entity)) named.set(entity, new Set());
    if (id && !named.get(entity).has(id) && idSchema.safeParse(id).success) {
      named.get(entity).add(id);
    }
  }
  for (const { entity, payload } of changes) {
    note('job', payload.jobId);
    if (!entityNamed(entity)?.bulky) note(entity, payload.id);
  }
  return named;
}

export function withSharedReads(reader, changes, recentCards) {
  const named = namedIn(changes);
  const isNamed = (entity, id) => named.get(entity)?.has(id);
  const isWholeJob = (where) => isNamed('job', where.jobId) && Object.keys(where).length === 1;
  const jobIds = [...(named.get('job') ?? [])];
  const records = new Map();
  let cards;
  const cardOf = async (id) => (cards ??= await recentCards.read(reader, jobIds)).get(id);

  return {
    async get(entity, id) {
      if (!isNamed(entity, id)) return reader.get(entity, id);
      if (entity === 'job') return (await cardOf(id))?.job ?? null;
      if (!records.has(entity)) {
        const found = await reader.find(entity, { id: [...named.get(entity)] });
        records.set(entity, new Map(found.map((record) => [record.id, record])));
      }
      return records.get(entity).get(id) ?? null;
    },
    async find(entity, where, options) {
      if (entity !== 'stage' || !isWholeJob(where)) return reader.find(entity, where, options);
      return (await cardOf(where.jobId))?.stages ?? [];
    },
    async count(entity, where) {
      const card = isWholeJob(where) && (await cardOf(where.jobId));
      if (!card) return reader.count(entity, where);
      if (!(entity in card.counts)) await recentCards.count(reader, entity, jobIds);
      return card.counts[entity];
    },
  };
}
