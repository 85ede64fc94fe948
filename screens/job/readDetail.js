// What Job Detail shows above its history. It is read at one go, and so drawn once.
import { SUPERVISORS } from '../../domain/roles.js';
import { STAGES } from '../../domain/stages.js';
import { isClosed } from '../../domain/status.js';
import { useSession } from '../../stores/sessionStore.js';
import { readTemplates } from '../stage/plain/Checklist.js';
import { partOf } from '../stage/registry.js';

async function readSummaries(store, { job, stages }) {
  const summaries = {};
  for (const name of STAGES) {
    summaries[name] = await partOf(name).summary(store, { job, stage: stages[name] });
  }
  return summaries;
}

// A finished job needs only its ticks, so a supervisor gets them here and opens no stage.
async function readDispatch(store, { job }) {
  if (job.currentStage !== 'dispatch' || isClosed(job) || job.status === 'on_hold') return null;
  const checklists = await store.find('dispatchChecklist', { jobId: job.id });
  return { checklists, templates: await readTemplates(store) };
}

/** { dispatch, summaries }. The job opens even if its entries are `unread`, an error. */
export async function readDetail(store, card, { role }) {
  const dispatch = SUPERVISORS.includes(role) ? await readDispatch(store, card) : null;
  try {
    const summaries = await readSummaries(await store.withEntriesOf(card.job.id), card);
    return { dispatch, summaries };
  } catch (unread) {
    return { dispatch, unread };
  }
}

let ahead = null;

/**
 * Calls `open` with the job read already, which spares a slow phone a screen that says "Loading".
 * Whatever cannot be read is left for the screen to report.
 */
export async function openRead(card, open) {
  const { shift, user } = useSession.getState();
  const detail = await readDetail(shift.store, card, user).catch(() => null);
  if (shift !== useSession.getState().shift) return;
  ahead = detail && { ...card, ...detail };
  open();
}

/** What `openRead` read of this job, once. */
export function takeRead(id) {
  const taken = ahead?.job.id === id ? ahead : undefined;
  ahead = null;
  return taken;
}
