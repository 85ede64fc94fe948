// Reads the cycle that the route names, and hands it on with what this user may do to it.
import { useLocalSearchParams } from 'expo-router';
import { LockedScreen } from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { cyclesOfJob, readCycle } from '../../domain/heat/cycleBook.js';
import { HEAT_STAGE } from '../../domain/heat/loadRules.js';
import { timeAtTemperature } from '../../domain/heat/outcome.js';
import { entryRefusal } from '../../domain/rules/guards.js';
import { isClosed } from '../../domain/status.js';
import { usePeople, useUser } from '../../hooks/useShop.js';
import { heatWords as words } from '../../locales/heat.js';
import { JobLoader } from '../job/JobLoader.js';
import { stagePath } from '../job/paths.js';
import { mayReopen } from '../stage/stageActions.js';
import { cyclePath } from './looks.js';

export const heatRefusal = (user, job) => entryRefusal(user, entityNamed('heatTreatment'), { job });

/** A screen that `writes` to the load opens only for someone who may. A `light` one reads no values. */
export function CycleLoader({ title, writes, light, children }) {
  const { entry: entryId } = useLocalSearchParams();
  const user = useUser();
  const nameOf = usePeople();

  async function read(store, { job }) {
    const cycle = await readCycle(store, String(entryId), { bulky: !light });
    if (cycle?.job?.id !== job.id) return {};
    const active = cycle.jobs.filter((each) => !isClosed(each));
    const stages = await store.find('stage', {
      jobId: active.map(({ id }) => id),
      stage: HEAT_STAGE,
    });
    const approved = stages.find(({ state }) => state === 'done');
    const reworkable = active.filter(
      ({ id }) => !stages.some(({ jobId, state }) => jobId === id && state === 'rejected'),
    );
    return {
      cycle: { ...cycle, reworkable },
      approved,
      total: timeAtTemperature(await cyclesOfJob(store, job.id)),
    };
  }

  function draw({ job, stages, cycle, approved, total }) {
    const refusal = heatRefusal(user, job);
    const message = !cycle
      ? words.gone
      : writes && (refusal?.message ?? (!cycle.load && words.notHere));
    if (message)
      return <LockedScreen {...{ title, message }} backTo={stagePath(job.id, HEAT_STAGE)} />;
    return children({
      ...{ ...cycle, total, nameOf, refusal },
      stage: stages[HEAT_STAGE],
      frame: { title, subtitle: job.jobNumber, backTo: cyclePath(cycle.entry) },
      // A change to the load reopens the stage of every job in it.
      mayChange: async () => !approved || mayReopen(approved),
    });
  }

  return (
    <JobLoader title={title} read={read} deps={[entryId]}>
      {draw}
    </JobLoader>
  );
}
