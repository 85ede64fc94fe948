// What the Jobs tab offers to do. Each action is { name, icon, roles, run }, in the order shown.
import { router } from 'expo-router';
import { openDossiers } from '../../components/DossierSheet.js';
import { INSPECTORS, SUPERVISORS } from '../../domain/roles.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { listWords, selectionWords } from '../../locales/orders.js';
import { dossierWords } from '../../locales/print.js';
import { DUE_DATE_PATH, GIVE_PLAN_PATH, PASTE_JOBS_PATH } from '../orders/paths.js';
import { holdJobs } from '../orders/holdJobs.js';

const opening = (path) => () => router.navigate(path);

/** Ways to add jobs. The first is the main one. */
export const NEW_JOB_ACTIONS = [
  { name: words.create, icon: 'add', roles: SUPERVISORS, run: opening('/job/new') },
  {
    name: listWords.title,
    icon: 'clipboard-outline',
    roles: SUPERVISORS,
    run: opening(PASTE_JOBS_PATH),
  },
];

/** `run(jobIds)` is given the selected jobs, which may be closed, or deleted since. */
export const SELECTION_ACTIONS = [
  {
    name: selectionWords.plan,
    icon: 'list-outline',
    roles: INSPECTORS,
    run: opening(GIVE_PLAN_PATH),
  },
  {
    name: selectionWords.dueDate,
    icon: 'calendar-outline',
    roles: SUPERVISORS,
    run: opening(DUE_DATE_PATH),
  },
  { name: selectionWords.hold, icon: 'pause-outline', roles: INSPECTORS, run: holdJobs },
  { name: words.labels, icon: 'qr-code-outline', roles: SUPERVISORS, run: opening('/labels') },
  { name: dossierWords.title, icon: 'document-text-outline', roles: INSPECTORS, run: openDossiers },
];

export const openTo = ({ role }, actions) => actions.filter(({ roles }) => roles.includes(role));
