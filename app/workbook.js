import { supervisorsOnly } from '../screens/setup/supervisorsOnly.js';
import { Workbook } from '../screens/setup/Workbook.js';

export default supervisorsOnly(Workbook);
