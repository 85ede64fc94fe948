// `npm run test:simulation`: the sync simulation over 1,000 seeds. SEEDS and FIRST_SEED choose others.
import { installIfStale } from './install.js';
import { runNode } from './shell.js';

process.env.SEEDS ??= '1000';
installIfStale();
runNode(['--test', '--test-reporter=spec', 'test/sync/simulation.test.js']);
