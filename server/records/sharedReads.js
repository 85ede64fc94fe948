// A reader for a group of changes. What the rules ask for each change, they ask for all at once.
import { entityNamed } from '../../domain/entities/index.js';
import { idSchema } from '../../domain/fields.js';

// The records that the changes name, by entity. The rules have not checked these ids yet.
function namedIn(changes) {
  const named = new Map();
  function add(entity, id) {
    if (!named.has(entity)) named.set(entity, new Set());
    if (id && !named.get(entity).has(id) && idSchema.safeParse(id).success) {
      named.get(entity).add(id);
    }
  }
  for (const { entity, payload } of changes) {
    add('job', payload.jobId);
    if (!entityNamed(entity)?.bulky) add(entity, payload.id);
  }
  return named;
}

export function withSharedReads(reader, changes) {
  const named = namedIn(changes);
  const isNamed = (entity, id) => named.get(entity)?.has(id);
  const isWholeJob = (where) => isNamed('job', where.jobId) && Object.keys(where).length === 1;
  const jobIds = [...(named.get('job') ?? [])];
  const [records, counts] = [new Map(), new Map()];
  let stages;

  async function stagesByJob() {
    const byJob = new Map(jobIds.map((id) => [id, []]));
    for (const stage of await reader.find('stage', { jobId: jobIds })) {
      byJob.get(stage.jobId).push(stage);
    }
    return byJob;
  }

  return {
    async get(entity, id) {
      if (!isNamed(entity, id)) return reader.get(entity, id);
      if (!records.has(entity)) {
        const found = await reader.find(entity, { id: [...named.get(entity)] });
        records.set(entity, new Map(found.map((record) => [record.id, record])));
      }
      return records.get(entity).get(id) ?? null;
    },
    async find(entity, where, options) {
      if (entity !== 'stage' || !isWholeJob(where)) return reader.find(entity, where, options);
      return (stages ??= await stagesByJob()).get(where.jobId);
    },
    async count(entity, where) {
      if (!isWholeJob(where)) return reader.count(entity, where);
      if (!counts.has(entity)) counts.set(entity, await reader.countByJob(entity, jobIds));
      return counts.get(entity).get(where.jobId) ?? 0;
    },
  };
}
