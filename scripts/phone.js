// `npm run phone`: the server and Expo, for a trial on a phone on the same network.
import { networkInterfaces } from 'node:os';
import './build.js';
import { commandOf, startNode, stopWithNpm } from './shell.js';
import { planTrial } from './trial.js';

// Imported late, because its packages may only just have been installed.
const { readSettings } = await import('../server/settings.js');
const { dataDir } = readSettings();
const trial = planTrial({ env: process.env, interfaces: networkInterfaces(), dataDir });
if (!trial) {
  console.error('This computer is on no local network. Join one, or set HOST to its address.');
  process.exit(1);
}

console.log(`The app on the phone will use ${trial.url}. Scan Expo's code below with Expo Go.`);
const children = [
  startNode(['server/main.js'], { env: trial.server, stdio: ['ignore', 1, 2] }),
  startNode([commandOf('expo'), 'start', '--go'], { env: trial.expo }),
];
const stopBoth = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
stopWithNpm();
for (const child of children) {
  child.on('exit', (status) => {
    process.exitCode ||= status ?? 0;
    stopBoth();
  });
}
