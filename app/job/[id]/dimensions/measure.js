// Hands on the Measure screen of a job's dimensions.
export { Measure as default } from '../../../../screens/dimensions/Measure.js';
