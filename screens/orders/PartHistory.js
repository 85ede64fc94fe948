// On Job Detail: the earlier jobs on the same part, and the plan that it last had.
import { useState } from 'react';
import { router, useIsFocused } from 'expo-router';
import { ErrorNotice, Group, Row } from '../../components/kit/index.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { earlierJobs, lastPlans } from '../../domain/jobs/partHistory.js';
import { entryRefusal } from '../../domain/rules/guards.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLive } from '../../hooks/useLive.js';
import { useUser } from '../../hooks/useShop.js';
import { partWords as words } from '../../locales/orders.js';
import { statusNames } from '../../locales/workflow.js';
import { showDay } from '../../utils/dates.js';
import { usePlanEdits } from '../dimensions/planEdits.js';
import { jobPath } from '../job/paths.js';

const FIRST = 2;

async function readOffer(store, job) {
  const planned = await store.count(planFeature.name, { jobId: job.id });
  return planned ? null : (await lastPlans(store, [job])).get(job.id);
}

/** A row that adds the part's last plan, for someone who may, while the job has none. Else null. */
export function useLastPlanRow(job) {
  const paused = !useIsFocused();
  const mayPlan = !entryRefusal(useUser(), planFeature, { job });
  const wanted = Boolean(job.partKey) && mayPlan;
  const read = (store) => wanted && readOffer(store, job);
  const { data: offer, loading } = useLive(read, [job.id, job.partKey, wanted], { paused });
  const { addAll } = usePlanEdits(job.id);
  const { attempt } = useAttempt();
  if (!offer || loading) return null;
  return (
    <Row
      icon="copy-outline"
      title={words.usePlan(offer.job.jobNumber)}
      detail={words.features(offer.plan.length)}
      chevron={false}
      onPress={() => attempt('plan', () => addAll(offer.plan))}
    />
  );
}

function Visits({ job }) {
  const [showAll, setShowAll] = useState(false);
  const paused = !useIsFocused();
  const read = (store) => earlierJobs(store, job);
  const { data: jobs, error, retry } = useLive(read, [job.partKey], { paused });
  const lastPlan = useLastPlanRow(job);
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  if (!jobs?.length) return null;
  return (
    <Group title={words.title}>
      {jobs.slice(0, showAll ? undefined : FIRST).map((visit) => (
        <Row
          key={visit.id}
          title={visit.jobNumber}
          detail={`${visit.partDescription} · ${statusNames[visit.status]}`}
          value={showDay(visit.createdAt)}
          onPress={() => router.push(jobPath(visit.id))}
        />
      ))}
      {!showAll && jobs.length > FIRST && (
        <Row title={words.all(jobs.length)} onPress={() => setShowAll(true)} />
      )}
      {lastPlan}
    </Group>
  );
}

// Most jobs have no serial number, and a scan of one asks nothing more of the store.
export const PartHistory = ({ job }) => (job.partKey ? <Visits key={job.id} job={job} /> : null);
