// Addresses of a job's screens.
export const jobPath = (jobId) => `/job/${jobId}`;

export const stagePath = (jobId, stage) => `${jobPath(jobId)}/stage/${stage}`;

export const entryPath = (jobId, stage, entryId) =>
  `${jobPath(jobId)}/entry/${stage}${entryId ? `?entry=${encodeURIComponent(entryId)}` : ''}`;

export const labelsPath = (jobIds) => `/labels?ids=${jobIds.join(',')}`;
