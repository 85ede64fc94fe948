import { Phones } from '../screens/setup/Phones.js';
import { supervisorsOnly } from '../screens/setup/supervisorsOnly.js';

export default supervisorsOnly(Phones);
