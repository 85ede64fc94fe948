// Addresses of a job's measuring and plan screens.
import { jobPath } from '../job/paths.js';

export function dimensionPath(jobId, screen, params = {}) {
  const query = Object.entries(params).map(([name, to]) => `${name}=${encodeURIComponent(to)}`);
  return [`${jobPath(jobId)}/dimensions/${screen}`, query.join('&')].filter(Boolean).join('?');
}
