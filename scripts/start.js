// `npm start`: installs and builds what is missing, then runs the server in this process.
import './build.js';
import { stopWithNpm } from './shell.js';

stopWithNpm();
// Imported late, because its packages may only just have been installed.
await import('../server/main.js');
