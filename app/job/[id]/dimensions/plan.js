// Hands on the Plan screen of a job's dimensions.
export { Plan as default } from '../../../../screens/dimensions/Plan.js';
