// The checks that come before any write: role, job, version.
import { dequal } from 'dequal/lite';
import { ruleWords } from '../../locales/workflow.js';
import { Refusal } from '../refusal.js';
import { isClosed } from '../status.js';

export const wrongRole = (user, roles) =>
  roles.includes(user.role) ? null : new Refusal(403, 'forbidden', ruleWords.onlyRoles(roles));

export const readOnly = (job) =>
  isClosed(job) ? new Refusal(422, 'job_closed', ruleWords.closed(job.status)) : null;

export const noJob = () => new Refusal(404, 'no_job', ruleWords.noJob);

export const conflict = (current) => new Refusal(409, 'conflict', ruleWords.conflict, { current });

export function refuse(refusal) {
  if (refusal) throw refusal;
}

export async function requireJob(reader, jobId) {
  const job = await reader.get('job', jobId);
  if (!job) throw noJob();
  return job;
}

// A version can match by chance, after a refusal or a restore, so phones also say which edit they saw.
// An action may name in `saw` the values that it counts on. It then conflicts only over those.
export function requireVersion(context, current, version, saw = context.saw) {
  context.reliedOn.add(current.id);
  const sameEdit = !context.seenAt || context.seenAt === current.updatedAt;
  if (version === current.version && sameEdit) return;
  const stands = ([name, value]) => dequal(current[name] ?? null, value);
  if (!saw || !Object.entries(saw).every(stands)) throw conflict(current);
}

// Why this user may not add an entry, or change `entry`; null if they may. Screens ask this too.
export function entryRefusal(user, entity, { job, stage, entry }) {
  const refusal = wrongRole(user, entity.writers) ?? readOnly(job);
  if (refusal || user.role !== 'operator') return refusal;
  if (entry && entry.createdBy !== user.id) return new Refusal(403, 'forbidden', ruleWords.onlyOwn);
  return stage?.state === 'done' ? new Refusal(403, 'stage_done', ruleWords.stageDone) : null;
}
