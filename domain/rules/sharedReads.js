// A reader for a group of changes. What the rules ask for each change, they ask for all at once.
import { entityNamed } from '../entities/index.js';
import { idSchema, textSchema } from '../fields.js';
import { jobKeyOf } from '../jobNumber.js';

// A job has few of these, so reading them for every job of the group costs little.
const FEW_TO_A_JOB = ['stage', 'planFeature', 'dispatchChecklist'];
const jobNumberSchema = textSchema();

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

const jobKeysIn = (changes) =>
  changes
    .filter(({ entity, payload }) => entity === 'job' && isJobNumber(payload.jobNumber))
    .map(({ payload }) => jobKeyOf(payload.jobNumber));
const isJobNumber = (value) => jobNumberSchema.safeParse(value).success;

/** `reader` also has countByJob(entity, jobIds), which answers a Map. */
export function withSharedReads(reader, changes) {
  const named = namedIn(changes);
  const [jobIds, jobKeys] = [named.get('job') ?? new Set(), new Set(jobKeysIn(changes))];
  const asksOnly = (where, column, values) =>
    values.has(where[column]) && Object.keys(where).length === 1;
  const [groups, counts] = [new Map(), new Map()];

  // The records whose `column` holds `wanted`, read together with those for the other `values`.
  async function among(entity, column, values, wanted) {
    const question = `${entity}.${column}`;
    if (!groups.has(question)) {
      const byValue = new Map([...values].map((value) => [value, []]));
      for (const record of await reader.find(entity, { [column]: [...values] })) {
        byValue.get(record[column]).push(record);
      }
      groups.set(question, byValue);
    }
    return groups.get(question).get(wanted);
  }

  return {
    async get(entity, id) {
      if (!named.get(entity)?.has(id)) return reader.get(entity, id);
      return (await among(entity, 'id', named.get(entity), id))[0] ?? null;
    },
    find(entity, where, options) {
      if (FEW_TO_A_JOB.includes(entity) && asksOnly(where, 'jobId', jobIds)) {
        return among(entity, 'jobId', jobIds, where.jobId);
      }
      if (entity === 'job' && asksOnly(where, 'jobKey', jobKeys)) {
        return among(entity, 'jobKey', jobKeys, where.jobKey);
      }
      return reader.find(entity, where, options);
    },
    async count(entity, where) {
      if (!asksOnly(where, 'jobId', jobIds)) return reader.count(entity, where);
      if (!counts.has(entity)) counts.set(entity, await reader.countByJob(entity, [...jobIds]));
      return counts.get(entity).get(where.jobId) ?? 0;
    },
  };
}
