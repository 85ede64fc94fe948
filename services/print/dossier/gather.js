// Makes the dossiers of one job or many, after fetching what this device still lacks.
import { fetchLoad } from '../../sync/lookUp.js';
import { dossierPrintout, layOutDossier } from './dossier.js';
import { readDossier } from './read.js';

// Long enough to send a dispatch that was saved a moment ago, and short where the Wi-Fi is dead.
const SYNC_WAIT_MS = 1500;

// Names, and the other jobs in a load, can be anywhere in a first sync, so that one is waited out.
async function catchUp({ sync }, syncState) {
  const synced = sync.run();
  let timer;
  await Promise.race([
    synced,
    new Promise((resolve) => (timer = setTimeout(resolve, SYNC_WAIT_MS))),
  ]);
  clearTimeout(timer);
  if (syncState().arriving && syncState().reachable) await synced;
}

/**
 * `wanted` is { jobIds, stage, entryId, printedBy }. `syncState()` gives { arriving, reachable, lastSyncAt }.
 * Answers the `dossiers` in order of job number, and `printout(paper)`.
 */
export async function gatherDossiers(shift, wanted, { syncState, onProgress, signal }) {
  const { jobIds, ...which } = wanted;
  const { store } = shift;
  await catchUp(shift, syncState);
  let mayFetch = syncState().reachable;

  async function readWhole(jobId) {
    const dossier = await readDossier(store, jobId);
    const lacking = mayFetch ? (dossier?.cycles ?? []).filter(({ complete }) => !complete) : [];
    for (const { entry } of lacking)
      if (mayFetch) await fetchLoad(shift, entry.loadId).catch(() => (mayFetch = false));
    return lacking.length > 0 ? readDossier(store, jobId) : dossier;
  }

  const dossiers = [];
  for (const [done, jobId] of jobIds.entries()) {
    if (signal?.aborted) break;
    onProgress?.(done);
    const { arriving, reachable, lastSyncAt } = syncState();
    const dossier = await readWhole(jobId);
    if (!dossier) continue;
    const offlineSince = !reachable && lastSyncAt;
    const printing = { ...which, now: store.now(), offlineSince };
    dossiers.push(layOutDossier({ ...dossier, arriving: arriving || dossier.arriving }, printing));
  }
  dossiers.sort((a, b) => a.jobNumber.localeCompare(b.jobNumber, undefined, { numeric: true }));
  return { dossiers, printout: (paper) => dossierPrintout(dossiers, paper) };
}
