export { PasteJobs as default } from '../screens/orders/PasteJobs.js';
