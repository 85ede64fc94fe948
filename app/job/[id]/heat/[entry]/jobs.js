export { AddJobsScreen as default } from '../../../../../screens/heat/AddJobsScreen.js';
