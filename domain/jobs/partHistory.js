// A part's earlier jobs, and the plan that it last had.
import { inOrder } from '../order.js';
import { plansOf } from './plans.js';

const earlierThan = (job, visits) =>
  visits.filter((other) => other.id !== job.id && !(other.createdAt >= job.createdAt)).reverse();

/** Newest first. A `job` that is not saved yet needs only its `partKey`. */
export async function earlierJobs(reader, job) {
  if (!job.partKey) return [];
  return earlierThan(job, inOrder('job', await reader.find('job', { partKey: job.partKey })));
}

/** By the id of each of `jobs` whose part has had a plan: `{ job, plan }` of the latest. */
export async function lastPlans(reader, jobs) {
  const returning = jobs.filter(({ partKey }) => partKey);
  const byPart = new Map(returning.map(({ partKey }) => [partKey, []]));
  if (byPart.size === 0) return new Map();
  const visits = inOrder('job', await reader.find('job', { partKey: [...byPart.keys()] }));
  for (const visit of visits) byPart.get(visit.partKey).push(visit);
  const earlier = returning.map((job) => earlierThan(job, byPart.get(job.partKey)));
  const plans = await plansOf(reader, earlier.flat());
  return new Map(
    returning.flatMap(({ id }, n) => {
      const job = earlier[n].find((visit) => plans.get(visit.id).length > 0);
      return job ? [[id, { job, plan: plans.get(job.id) }]] : [];
    }),
  );
}
