export { ChangePin as default } from '../screens/sharing/ChangePin.js';
