export { StartCycle as default } from '../../../../screens/heat/StartCycle.js';
