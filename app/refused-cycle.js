export { RefusedCycleForm as default } from '../screens/heat/RefusedCycleForm.js';
