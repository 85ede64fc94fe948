export { SetDueDate as default } from '../screens/orders/SetDueDate.js';
