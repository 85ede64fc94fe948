// `npm run test:browser`: installs and builds what is missing, then runs Playwright.
import './build.js';
import { commandOf, runNode } from './shell.js';

runNode([commandOf('@playwright/test'), 'test', ...process.argv.slice(2)]);
