// Reads a job's cycles, with their loads and readings, from the phone's or the server's tables.
import { batchesSeenBy } from './loadRules.js';

const loadOf = (reader, { frozen, loadId }) =>
  frozen?.load ?? (loadId ? reader.get('heatLoad', loadId) : null);

/** `{ entry, load }` for each cycle, earliest first, without readings. A quick entry has no load. */
export async function cyclesOfJob(reader, jobId) {
  const cycles = [];
  for (const entry of await reader.find('heatTreatment', { jobId })) {
    cycles.push({ entry, load: await loadOf(reader, entry) });
  }
  return cycles.sort((a, b) => Date.parse(a.entry.startAt) - Date.parse(b.entry.startAt));
}

/**
 * One cycle in full, or without `bulky` its batches but not their readings. `complete` is false
 * while some of them are only on the server.
 */
export async function readCycle(reader, entryId, { bulky = true } = {}) {
  const entry = await reader.get('heatTreatment', entryId);
  if (!entry) return null;
  const { jobId, loadId } = entry;
  const load = await loadOf(reader, entry);
  const stored = load ? await reader.find('heatBatch', { loadId }, { bulky }) : [];
  const batches = batchesSeenBy(entry, stored);
  const members = loadId ? await reader.find('heatTreatment', { loadId }) : [entry];
  const jobs = await reader.find('job', { id: members.map((member) => member.jobId) });
  jobs.sort((a, b) => a.jobNumber.localeCompare(b.jobNumber, undefined, { numeric: true }));
  return {
    entry,
    load,
    batches,
    jobs,
    job: jobs.find(({ id }) => id === jobId),
    complete: !loadId || batches.length >= load?.outcome.batchCount,
  };
}
