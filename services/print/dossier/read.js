// Reads all that a job's dossier prints.
import { entityNamed, ENTRY_ENTITIES } from '../../../domain/entities/index.js';
import { cyclesOfJob, readCycle } from '../../../domain/heat/cycleBook.js';
import { hasLapsedPass } from '../../../domain/heat/loadRules.js';
import { readNames } from '../../../domain/jobNames.js';
import { stagesOf } from '../../../domain/rules/progress.js';
import { createReader } from '../../store/liveQueries.js';
import { readPlace } from '../../store/place.js';
import { withoutOtherJobs } from './otherJobs.js';

const LISTS = [...ENTRY_ENTITIES.map(({ name }) => name), 'planFeature', 'historyEvent'];

async function readCycles(reader, jobId) {
  const cycles = [];
  for (const { entry } of await cyclesOfJob(reader, jobId)) {
    const cycle = await readCycle(reader, entry.id);
    cycles.push({ ...cycle, lapsed: await hasLapsedPass(reader, entry) });
  }
  return cycles;
}

// A furnace load's changes wait in a lane of their own. A closed job no longer follows its load.
async function hasUnsent(reader, job, cycles) {
  const loadIds = cycles.flatMap(({ entry }) => (!entry.frozen && entry.loadId) || []);
  for (const lane of [job.id, ...loadIds])
    if ((await reader.jobMark(lane)) !== 'synced') return true;
  return false;
}

async function readJob(reader, job) {
  const records = { stages: await stagesOf(reader, job.id) };
  for (const name of LISTS)
    records[entityNamed(name).table] = await reader.find(name, { jobId: job.id });
  const cycles = await readCycles(reader, job.id);
  const sharers = cycles.flatMap(({ jobs }) => jobs);
  records.cycles = cycles.map(({ job: own, jobs, ...cycle }) => cycle);
  return {
    ...(await withoutOtherJobs(reader, { job, sharers }, records)),
    job,
    names: await readNames(reader, job),
    unsent: await hasUnsent(reader, job, cycles),
  };
}

/**
 * The `job`, its `stages`, `cycles` and `names`, and its entries by table; null if there is no such
 * job. `arriving` says that this device lacks some of the shop, which may be some of this job.
 * It is one turn at the store, so a sync cannot put an approval beside entries that it did not cover.
 */
export const readDossier = (store, jobId) =>
  store.connection.read(async (tx) => {
    const reader = createReader({ read: (question) => question(tx) });
    const job = await reader.get('job', jobId);
    return (
      job && { ...(await readJob(reader, job)), arriving: Boolean((await readPlace(tx)).copy) }
    );
  });
