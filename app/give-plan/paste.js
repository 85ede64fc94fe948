export { GivePastedPlan as default } from '../../screens/orders/GivePlan.js';
