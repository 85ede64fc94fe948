// Reads a job's cycles, with their loads and readings, from the phone's or the server's books.
import { batchesSeenBy } from './loadRules.js';

const loadOf = (books, { frozen, loadId }) =>
  frozen?.load ?? (loadId ? books.get('heatLoad', loadId) : null);

/** `{ entry, load }` for each cycle, earliest first, without readings. A quick entry has no load. */
export async function cyclesOfJob(books, jobId) {
  const cycles = [];
  for (const entry of await books.find('heatTreatment', { jobId })) {
    cycles.push({ entry, load: await loadOf(books, entry) });
  }
  return cycles.sort((a, b) => Date.parse(a.entry.startAt) - Date.parse(b.entry.startAt));
}

/** One cycle in full. `complete` is false while some of its readings are only on the server. */
export async function readCycle(books, entryId) {
  const entry = await books.get('heatTreatment', entryId);
  if (!entry) return null;
  const { jobId, loadId } = entry;
  const load = await loadOf(books, entry);
  const stored = load ? await books.find('heatBatch', { loadId }, { bulky: true }) : [];
  const batches = batchesSeenBy(entry, stored);
  const members = loadId ? await books.find('heatTreatment', { loadId }) : [entry];
  const jobs = await books.find('job', { id: members.map((member) => member.jobId) });
  return {
    entry,
    load,
    batches,
    jobs,
    job: jobs.find(({ id }) => id === jobId),
    complete: !loadId || batches.length >= load?.outcome.batchCount,
  };
}
