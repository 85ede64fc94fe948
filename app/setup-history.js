import { supervisorsOnly } from '../screens/setup/supervisorsOnly.js';
import { SetupHistory } from '../screens/setup/SetupHistory.js';

export default supervisorsOnly(SetupHistory);
