export { TypeNumber as default } from '../screens/scan/TypeNumber.js';
