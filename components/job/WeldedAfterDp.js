// Says, before dispatch, that a job has weld metal which no DP has seen. It forbids nothing.
import { useIsFocused } from 'expo-router';
import { weldedAfterDp } from '../../domain/lastDp.js';
import { isClosed } from '../../domain/status.js';
import { useLive } from '../../hooks/useLive.js';
import { dpWords as words } from '../../locales/plainStages.js';
import { showInstant } from '../../utils/dates.js';
import { Notice } from '../kit/index.js';

/** { title, message }, or null if there is nothing to say. */
export async function readDpWarning(store, jobId) {
  const reports = await store.find('dpReport', { jobId });
  const at = weldedAfterDp(await store.find('weldLine', { jobId }), reports);
  const title = reports.length > 0 ? words.weldedSince : words.neverTested;
  return at && { title, message: words.lastWelded(showInstant(at)) };
}

export function WeldedAfterDp({ job }) {
  const paused = !useIsFocused();
  const { data } = useLive((store) => readDpWarning(store, job.id), [job.id], { paused });
  return data && !isClosed(job) ? <Notice tone="warning" {...data} /> : null;
}
