// Hands on the FeatureForm screen of a job's dimensions.
export { FeatureForm as default } from '../../../../screens/dimensions/FeatureForm.js';
