export { PasteScreen as default } from '../../../../../screens/heat/PasteScreen.js';
