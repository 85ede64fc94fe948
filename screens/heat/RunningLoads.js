// The cycles that are running when another is about to start: to join one, or to be warned of it.
// `running` lists `{ load, entries }`, and `stage` is the job's heat treatment stage.
import { router } from 'expo-router';
import { askToChoose, askToConfirm, Group, Row } from '../../components/kit/index.js';
import { isLateFor } from '../../domain/heat/joining.js';
import { heatWords as words } from '../../locales/heat.js';
import { currentShift } from '../../stores/sessionStore.js';
import { showWhen } from '../../utils/dates.js';
import { addJob } from './addJob.js';
import { cyclePath } from './looks.js';

const nameOf = (load) => load.furnace?.name ?? load.procedure.name;
const entryOf = (job, entries) => entries.find(({ jobId }) => jobId === job.id);

async function join(job, stage, load) {
  if (!(await addJob(job, stage, load))) return;
  const where = { jobId: job.id, loadId: load.id };
  const [entry] = await currentShift().store.find('heatTreatment', where);
  router.replace(cyclePath(entry));
}

/** Resolves to true if the furnace is free, or the person wants a second cycle in it. */
export async function mayUseFurnace(furnaceId, { job, stage, running }) {
  const inIt = running.filter(
    ({ load, entries }) => furnaceId && load.furnaceId === furnaceId && entries.length > 0,
  );
  if (inIt.length === 0) return true;
  const { load, entries } = inIt.find((each) => entryOf(job, each.entries)) ?? inIt[0];
  const own = entryOf(job, entries);
  const answer = await askToChoose({
    title: words.busyTitle(nameOf(load)),
    message: words.busyHelp(load.procedure.name, showWhen(load.startAt)),
    options: [
      { value: 'share', label: own ? words.busyOpen : words.busyJoin, icon: 'flame' },
      { value: 'second', label: words.busyStart, icon: 'add' },
    ],
  });
  if (answer === 'share' && own) router.replace(cyclePath(own));
  else if (answer === 'share') await join(job, stage, load);
  return answer === 'second';
}

export function RunningLoads({ job, stage, running }) {
  const others = running.filter(({ entries }) => !entryOf(job, entries));
  async function offer(load) {
    const question = { title: words.joinTitle(nameOf(load)), confirmLabel: words.add };
    // A late job is asked for its reason, and one question is enough.
    if (isLateFor(load) || (await askToConfirm(question))) await join(job, stage, load);
  }
  if (others.length === 0) return null;
  return (
    <Group title={words.join}>
      {others.map(({ load }) => (
        <Row
          key={load.id}
          icon="flame"
          title={nameOf(load)}
          detail={`${load.procedure.name} · ${showWhen(load.startAt)}`}
          onPress={() => offer(load)}
        />
      ))}
    </Group>
  );
}
