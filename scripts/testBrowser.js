// `npm run test:browser`: installs and builds what is missing, then runs Playwright.
import { installIfStale } from './install.js';
import { commandOf, runNode, runNpm } from './shell.js';

installIfStale();
runNpm('run build');
runNode([commandOf('@playwright/test'), 'test', ...process.argv.slice(2)]);
