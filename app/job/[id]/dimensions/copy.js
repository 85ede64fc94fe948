// Hands on the CopyPlan screen of a job's dimensions.
export { CopyPlan as default } from '../../../../screens/dimensions/CopyPlan.js';
