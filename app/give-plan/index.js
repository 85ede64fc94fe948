export { GivePlan as default } from '../../screens/orders/GivePlan.js';
