// Hands on the PastePlan screen of a job's dimensions.
export { PastePlan as default } from '../../../../screens/dimensions/PastePlan.js';
