export { JobDetailScreen as default } from '../../../screens/job/JobDetailScreen.js';
