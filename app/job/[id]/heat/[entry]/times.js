export { CycleTimesForm as default } from '../../../../../screens/heat/CycleTimesForm.js';
