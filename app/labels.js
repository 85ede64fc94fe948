export { Labels as default } from '../screens/jobs/Labels.js';
