// Reading several jobs' measuring plans, and copying one to another job.
import { inPlanOrder } from '../dimensions/sheet.js';
import { planFeature } from '../entities/planFeature.js';

const COPIED = Object.keys(planFeature.fields).filter((name) => name !== 'position');

/** By job id. A job with no plan has an empty one. */
export async function plansOf(reader, jobs) {
  const plans = new Map(jobs.map(({ id }) => [id, []]));
  const features = await reader.find(planFeature.name, { jobId: [...plans.keys()] });
  for (const feature of inPlanOrder(features)) plans.get(feature.jobId).push(feature);
  return plans;
}

/** The changes that add `features` to the end of a job's plan. */
export const addingFeatures = (jobId, features) =>
  features.map((feature) => ({
    entity: planFeature.name,
    op: 'create',
    payload: { jobId, ...Object.fromEntries(COPIED.map((name) => [name, feature[name]])) },
  }));
