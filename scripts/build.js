// Exports the web app to dist/, unless it is already up to date.
import { whenStale } from './freshness.js';
import { commandOf, runNode } from './shell.js';

const FOLDERS =
  'app assets components config constants contexts domain hooks locales public screens services stores utils';
const FILES = 'app.json app.config.js babel.config.cjs index.js metro.config.cjs package-lock.json';

whenStale({ sources: `${FOLDERS} ${FILES}`.split(' '), stamp: 'dist/.built-from' }, () => {
  console.log('Building the web app…');
  // The web app talks to the server that serves it, whatever address phones are given.
  runNode([commandOf('expo'), 'export', '--platform', 'web', '--output-dir', 'dist'], {
    EXPO_PUBLIC_SERVER_URL: undefined,
  });
});
