export { CopyJob as default } from '../../../screens/orders/CopyJob.js';
