// What the Jobs tab offers to do. Each action is { name, icon, roles, run }, in the order shown.
import { router } from 'expo-router';
import { showToast } from '../../components/kit/index.js';
import { MOST_LABELS } from '../../constants/label.js';
import { SUPERVISORS } from '../../domain/roles.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { labelWords } from '../../locales/labels.js';
import { labelsPath } from '../job/paths.js';

/** Ways to add jobs. The first is the main one. */
export const NEW_JOB_ACTIONS = [
  { name: words.create, icon: 'add', roles: SUPERVISORS, run: () => router.navigate('/job/new') },
];

function printLabels(jobIds) {
  if (jobIds.length <= MOST_LABELS) router.navigate(labelsPath(jobIds));
  else showToast(labelWords.tooMany(MOST_LABELS), { tone: 'warning' });
}

/** `run(jobIds)` is given the selected jobs, which may be closed, or deleted since. */
export const SELECTION_ACTIONS = [
  { name: words.labels, icon: 'qr-code-outline', roles: SUPERVISORS, run: printLabels },
];

export const openTo = ({ role }, actions) => actions.filter(({ roles }) => roles.includes(role));
