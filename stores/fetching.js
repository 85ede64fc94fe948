// What the signed-in person asks of the server now, without waiting for the next sync.
import { sharingWords } from '../locales/sharing.js';
import { fetchJob, fetchLoad, lookUpCard } from '../services/sync/lookUp.js';
import { allArrived, useQueue } from './queueStore.js';
import { currentShift } from './sessionStore.js';

export const syncNow = () => currentShift().sync.run({ force: true });

// `wanted` is { id } or { number }. A cached job is answered at once.
export async function findCard(wanted) {
  const shift = currentShift();
  const card = await lookUpCard(shift, wanted);
  // What the asker meant to do with it must not be done in the next person's name.
  if (shift !== currentShift()) throw new Error(sharingWords.handedOver);
  return card;
}

export const findJob = async (wanted) => (await findCard(wanted)).job;

// Until the first sync ends, a cached job may lack entries, so it is fetched whole.
export function refreshJob(id) {
  const shift = currentShift();
  if (allArrived(useQueue.getState())) return shift.sync.run();
  return fetchJob(shift, { id }).catch(() => {});
}

export const refreshLoad = (id) => fetchLoad(currentShift(), id);
