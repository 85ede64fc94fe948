export { CycleScreen as default } from '../../../../../screens/heat/CycleScreen.js';
