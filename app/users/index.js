import { Users } from '../../screens/setup/Users.js';
import { supervisorsOnly } from '../../screens/setup/supervisorsOnly.js';

export default supervisorsOnly(Users);
