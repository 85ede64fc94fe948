import { supervisorsOnly } from '../screens/setup/supervisorsOnly.js';
import { UsedOn } from '../screens/setup/UsedOn.js';

export default supervisorsOnly(UsedOn);
