// Where a refused change is put right: its own form, or the stage or job that it decided.
import { entityNamed, stageOfEntry } from '../../domain/entities/index.js';
import { REVIEW_PARAM } from '../../hooks/useRefusedChange.js';
import { dimensionPath } from '../dimensions/paths.js';
import { entryPath, jobPath, stagePath } from '../job/paths.js';

export const decidedAt = ({ entity, payload }) =>
  entity === 'stage' ? stagePath(payload.jobId, payload.stage) : jobPath(payload.jobId);

function formPath(entity, { job, current, record }) {
  if (entity.name === 'job') return current ? `${jobPath(current.id)}/edit` : '/job/new';
  if (entity.setup)
    return `/setup-list/${entity.name}/${current ? encodeURIComponent(current.id) : 'new'}`;
  if (entity.name === 'heatLoad') return '/refused-cycle';
  if (!job || record.loadId) return null;
  if (entity.name === 'heatTreatment' && !current) return '/refused-cycle';
  if (entity.name === 'planFeature')
    return dimensionPath(job.id, 'feature', current ? { feature: current.id } : {});
  const path = entryPath(job.id, stageOfEntry(entity, record), current?.id);
  return current ? path : `${path}?entity=${entity.name}`;
}

/** Null where there is nothing to type, as for a deletion or a furnace's readings. */
export function formOfChange(change, compared) {
  const entity = entityNamed(change.entity);
  const path = entity?.writers && change.op !== 'delete' && formPath(entity, compared);
  return path
    ? `${path}${path.includes('?') ? '&' : '?'}${REVIEW_PARAM}=${encodeURIComponent(change.id)}`
    : null;
}
