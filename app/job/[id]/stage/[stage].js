export { StageScreen as default } from '../../../../screens/stage/StageScreen.js';
