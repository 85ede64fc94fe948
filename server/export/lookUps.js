// The records that a page's rows name. A closed job's rows use the names that it closed with.
import { entityNamed } from '../../domain/entities/index.js';
import { withoutLaterEdits } from '../../domain/setupHistory.js';
import { isClosed } from '../../domain/status.js';

// Setup's lists are short, so they stay from one page to the next.
const isListed = (entity) => entity === 'person' || entityNamed(entity).setup;

const inner = (maps, key, Made = Map) => maps.get(key) ?? maps.set(key, new Made()).get(key);

/**
 * Answers `withLookUps(records, make)`, which gives `make(record, get)` for each record.
 * `get(entity, id)` is a record, or null. It waits for nothing: what it lacked is read in one go,
 * and the page is then made again.
 */
export function openLookUps(reader) {
  const [known, lacked, edits] = [new Map(), new Map(), new Map()];

  function today(entity, id) {
    const record = known.get(entity)?.get(id);
    if (record === undefined) inner(lacked, entity, Set).add(id);
    return record ?? null;
  }

  async function learn(entity, ids) {
    const records = inner(known, entity);
    for (const id of ids) records.set(id, null);
    for (const record of await reader.find(entity, { id: ids })) records.set(record.id, record);
    if (!entityNamed(entity).kept) return;
    for (const event of await reader.find('setupEvent', { recordId: ids, entity })) {
      inner(edits, `${entity} ${event.recordId}`, Array).push(event);
    }
  }

  // As `readNames` does for one job, which would read all its records again for every sheet.
  const getterFor = (job, kept) => (entity, id) => {
    if (!job || !isClosed(job) || !entityNamed(entity).kept) return today(entity, id);
    const copy = kept?.[entity]?.find((each) => each.id === id);
    const events = edits.get(`${entity} ${id}`) ?? [];
    return copy ?? withoutLaterEdits(today(entity, id), events, job.updatedAt);
  };

  return async function withLookUps(records, make) {
    for (const entity of known.keys()) if (!isListed(entity)) known.delete(entity);
    const jobIdOf = (record) => (record.jobNumber ? record.id : record.jobId);
    const jobIds = [...new Set(records.map(jobIdOf).filter(Boolean))];
    const kept = new Map();
    if (jobIds.length > 0) {
      await learn('job', jobIds);
      for (const row of await reader.find('keptNames', { jobId: jobIds })) {
        kept.set(row.jobId, row.names);
      }
    }
    for (;;) {
      const made = records.map((record) => {
        const jobId = jobIdOf(record);
        return make(record, getterFor(jobId && today('job', jobId), kept.get(jobId)));
      });
      if (lacked.size === 0) return made;
      for (const [entity, ids] of lacked) await learn(entity, [...ids]);
      lacked.clear();
    }
  };
}
