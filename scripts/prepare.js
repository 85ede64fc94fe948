// Builds the web app for `npm pack` and for an install from a git address.
import { realpathSync } from 'node:fs';
import { ROOT } from './shell.js';

// npm passes --global on to the install that it runs in its own clone, and the two then overwrite
// each other's files. Stopping here is better than leaving a command that is half installed.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error(
    'npm cannot install this globally from git. Leave out --global, or run ' +
      '"npm pack <git address>" and install the file that it makes.',
  );
  process.exit(1);
}

// npm also runs this after a plain install in the checkout, which needs no build.
const calledFrom = process.env.INIT_CWD;
const isInCheckout = calledFrom && realpathSync(calledFrom) === realpathSync(ROOT);
if (!isInCheckout || ['pack', 'publish'].includes(process.env.npm_command))
  await import('./build.js');
