// What the signed-in person does to the records. Each write is local first, then starts a sync.
import { fetchJob, fetchLoad, lookUpCard } from '../services/sync/lookUp.js';
import { allArrived, useQueue } from './queueStore.js';
import { useSession } from './sessionStore.js';

export { newId } from '../services/siteStore.js';

const currentShift = () => useSession.getState().shift;

// Lets the screen draw the result before the network's work begins.
const SYNC_DELAY_MS = 50;

async function thenSync(write) {
  const { shift, user } = useSession.getState();
  const result = await write(shift.store, user);
  setTimeout(shift.sync.run, SYNC_DELAY_MS);
  return result;
}

// `change` is { entity, op, payload }, with `seen` (the record as the form opened it) for an edit
// and `draftKey` for a draft to drop. Answers the record, or throws a Refusal.
export const save = (change) => thenSync((store, user) => store.save(user, change));

// Several changes, all or none.
export const saveAll = (changes, draftKey) =>
  thenSync((store, user) => store.saveAll(user, changes, draftKey));

export const applyAgain = (changeId, edits) =>
  thenSync((store, user) => store.applyAgain(user, changeId, edits));

export const discardChange = (changeId) => currentShift().store.discard(changeId);

export const remember = (key, value) => currentShift().store.remember(key, value);

export const syncNow = () => currentShift().sync.run({ force: true });

const FRESH_MS = 1000;
let found = null;

// `wanted` is { id } or { number }. A cached job is answered at once.
export async function findJob(wanted) {
  const card = await lookUpCard(currentShift(), wanted);
  found = { card, at: performance.now() };
  return card.job;
}

// What a scan has just read, so that the screen it opens can draw without reading it again.
export const cardJustFound = (id) =>
  found?.card.job.id === id && performance.now() - found.at < FRESH_MS ? found.card : null;

// Until the first sync ends, a cached job may lack entries, so it is fetched whole.
export function refreshJob(id) {
  const shift = currentShift();
  if (allArrived(useQueue.getState())) return shift.sync.run();
  return fetchJob(shift, { id }).catch(() => {});
}

export const refreshLoad = (id) => fetchLoad(currentShift(), id);
