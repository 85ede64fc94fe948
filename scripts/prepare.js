// Builds the web app for `npm pack` and for an install from a git address.
import { realpathSync } from 'node:fs';
import { ROOT } from './shell.js';

// npm also runs this after a plain install in the checkout, which needs no build.
const calledFrom = process.env.INIT_CWD;
const isInCheckout = calledFrom && realpathSync(calledFrom) === realpathSync(ROOT);
if (!isInCheckout || ['pack', 'publish'].includes(process.env.npm_command))
  await import('./build.js');
