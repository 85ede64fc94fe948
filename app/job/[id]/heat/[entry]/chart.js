export { PaperChartForm as default } from '../../../../../screens/heat/PaperChartForm.js';
