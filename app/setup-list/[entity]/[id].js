import { SetupForm } from '../../../screens/setup/SetupForm.js';
import { supervisorsOnly } from '../../../screens/setup/supervisorsOnly.js';

export default supervisorsOnly(SetupForm);
