export { JobsTab as default } from '../../screens/jobs/JobsTab.js';
