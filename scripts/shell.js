// Runs the project's tools. It imports no package, since it also runs before any is installed.
import { spawn, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const PARENT = process.ppid;

// Expo is kept from contacting its own services.
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const optionsFor = ({ env, stdio = 'inherit' } = {}) => ({
  cwd: ROOT,
  stdio,
  env: { ...process.env, ...QUIET_EXPO, ...env },
});

/** The script behind an installed package's command, to run with Node on any system. */
export function commandOf(name) {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  return path.join(
    path.dirname(manifest),
    typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0]),
  );
}

function exitOnFailure({ status }) {
  if (status !== 0) process.exit(status ?? 1);
}

export const runNode = (args, options) =>
  exitOnFailure(spawnSync(process.execPath, args, optionsFor(options)));

// On Windows npm is a batch file, which only a shell can run.
export const runNpm = (words, options) =>
  exitOnFailure(spawnSync(`npm ${words}`, { ...optionsFor(options), shell: true }));

export const startNode = (args, options) => spawn(process.execPath, args, optionsFor(options));

/** npm hands SIGTERM to a shell, which may die without passing it on and leave a server running. */
export function stopWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  setInterval(() => process.ppid !== PARENT && process.kill(process.pid, 'SIGTERM'), 250).unref();
}
