// Going through the stages that wait for inspection, in the order of the Jobs list that led here.
import { useEffect, useState } from 'react';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { showToast } from '../../components/kit/index.js';
import { INSPECTORS } from '../../domain/roles.js';
import { useLive } from '../../hooks/useLive.js';
import { inspectionWords as words } from '../../locales/inspection.js';
import { decisionWords } from '../../locales/stage.js';
import { useSelection } from '../../stores/selectionStore.js';
import { shopNow } from '../../utils/shopClock.js';
import { inspectionPath } from '../job/paths.js';
import { askedOf } from '../jobs/useJobList.js';
import { undoApproval } from './stageActions.js';

const MOST_JOBS = 500;
// Each stage's button lies where the last one's was, and nobody reads results in less than this.
const LOOK_FIRST_MS = 800;

async function readQueue(store) {
  const asked = askedOf({ ...useSelection.getState().filters, show: 'waiting' }, shopNow());
  const { jobs } = await store.jobList({ ...asked, limit: MOST_JOBS });
  return jobs.flatMap(({ id, waiting }) => waiting.map((stage) => ({ jobId: id, stage })));
}

const goTo = ({ jobId, stage }) => router.replace(inspectionPath(jobId, stage));

/** Null, unless an inspector came from the list of what waits. */
export function useInspection({ job, stage, user }) {
  const inspecting = Boolean(useLocalSearchParams().inspect) && INSPECTORS.includes(user.role);
  const focused = useIsFocused();
  const { data: queue } = useLive(readQueue, [], { paused: !focused || !inspecting });
  const [seenId, setSeenId] = useState(null);
  useEffect(() => {
    if (!inspecting) return undefined;
    const timer = setTimeout(() => setSeenId(stage.id), LOOK_FIRST_MS);
    return () => clearTimeout(timer);
  }, [inspecting, stage.id]);
  if (!inspecting) return null;

  const all = queue ?? [];
  const at = all.findIndex((one) => one.jobId === job.id && one.stage === stage.stage);
  const next = [...all.slice(at + 1), ...all.slice(0, Math.max(0, at))][0];

  function moveOn(state) {
    if (next) goTo(next);
    else router.dismissTo('/jobs');
    showToast(`${job.jobNumber}: ${decisionWords.decided[state](stage.stage)}`, {
      detail: next ? undefined : words.noneLeft,
      action:
        state === 'done'
          ? { label: words.undo, onPress: () => undoApproval(job, stage) }
          : undefined,
    });
  }

  return {
    place: queue && words.place(at + 1, queue.length),
    hasLooked: Boolean(queue) && seenId === stage.id,
    skip: next && (() => goTo(next)),
    moveOn,
  };
}
