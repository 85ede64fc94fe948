// `npm run demo`: installs and builds what is missing, then serves a throw-away shop.
import './build.js';
import { stopWithNpm } from './shell.js';

stopWithNpm();
// Imported late, because its packages may only just have been installed.
await import('./demo/serve.js');
