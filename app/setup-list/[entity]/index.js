import { SetupList } from '../../../screens/setup/SetupList.js';
import { supervisorsOnly } from '../../../screens/setup/supervisorsOnly.js';

export default supervisorsOnly(SetupList);
