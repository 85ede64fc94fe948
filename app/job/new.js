export { NewJob as default } from '../../screens/jobs/JobForm.js';
