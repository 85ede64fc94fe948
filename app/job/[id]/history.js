export { JobLogScreen as default } from '../../../screens/job/JobLogScreen.js';
