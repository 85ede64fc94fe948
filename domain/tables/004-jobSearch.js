// The phone's indexes for searching jobs. It changes no shared table. Frozen once released.
export const jobSearchStep = { name: 'job-search' };
