export { RoundScreen as default } from '../../../../../screens/heat/RoundScreen.js';
