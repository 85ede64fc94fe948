export { ShareDevice as default } from '../screens/sharing/ShareDevice.js';
