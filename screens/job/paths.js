// Addresses of a job's screens.
export const jobPath = (jobId) => `/job/${jobId}`;

/** The navigator's own name for Job Detail: its file under app/. */
export const JOB_ROUTE = 'job/[id]/index';

export const stagePath = (jobId, stage) => `${jobPath(jobId)}/stage/${stage}`;

/** The same screen, as one of a run through the stages that wait for inspection. */
export const inspectionPath = (jobId, stage) => `${stagePath(jobId, stage)}?inspect=1`;

export const entryPath = (jobId, stage, entryId) =>
  `${jobPath(jobId)}/entry/${stage}${entryId ? `?entry=${encodeURIComponent(entryId)}` : ''}`;

export const labelsPath = (jobIds) => `/labels?ids=${jobIds.join(',')}`;
