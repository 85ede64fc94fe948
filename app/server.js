import { ServerState } from '../screens/setup/ServerState.js';
import { supervisorsOnly } from '../screens/setup/supervisorsOnly.js';

export default supervisorsOnly(ServerState);
