export { EditJob as default } from '../../../screens/jobs/JobForm.js';
