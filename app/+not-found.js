export { NoSuchPage as default } from '../screens/shell/DeadEnds.js';
