// Addresses of the screens that make or change many jobs, and the way back to the list.
import { router } from 'expo-router';
import { selectJobs } from '../../stores/selectionStore.js';
import { jobPath } from '../job/paths.js';

export const PASTE_JOBS_PATH = '/paste-jobs';
export const GIVE_PLAN_PATH = '/give-plan';
export const DUE_DATE_PATH = '/due-date';
export const copyPath = (jobId) => `${jobPath(jobId)}/copy`;

/** Opens Jobs with these ticked, so that their plan and labels are a tap away. */
export function showSelected(jobIds) {
  selectJobs(jobIds);
  if (!router.canDismiss()) return router.replace('/jobs');
  router.dismissAll();
  return router.navigate('/jobs');
}
