import { UserForm } from '../../screens/setup/UserForm.js';
import { supervisorsOnly } from '../../screens/setup/supervisorsOnly.js';

export default supervisorsOnly(UserForm);
