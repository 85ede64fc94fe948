import { Devices } from '../screens/setup/Devices.js';
import { supervisorsOnly } from '../screens/setup/supervisorsOnly.js';

export default supervisorsOnly(Devices);
