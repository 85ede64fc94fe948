// A server that runs from a copy, whose web build can be replaced, and a phone that notices.
import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { listRelease } from '../../../scripts/listRelease.js';
import { ROOT } from '../../../scripts/shell.js';
import { scratchFolder } from '../serverProcess.js';

export function copyOfServer() {
  const folder = scratchFolder();
  for (const name of ['dist', 'domain', 'locales', 'server', 'package.json']) {
    fs.cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  const command = [process.execPath, path.join(folder, 'server/main.js')];
  return { command, webDir: path.join(folder, 'dist') };
}

/** Gives the build other scripts, which say what release they are. Answers with the first's file. */
export function release({ webDir }, name) {
  const scripts = path.join(webDir, '_expo/static/js/web');
  function renew(kind, namedIn) {
    const old = fs.readdirSync(scripts).find((file) => file.startsWith(`${kind}-`));
    const script = path.join(scripts, `${kind}-${name}.js`);
    fs.renameSync(path.join(scripts, old), script);
    fs.appendFileSync(script, `\nwindow.release = '${name}';`);
    const text = fs.readFileSync(namedIn, 'utf8');
    fs.writeFileSync(namedIn, text.replaceAll(old, path.basename(script)));
    return script;
  }
  const first = renew('entry', path.join(webDir, 'index.html'));
  renew('secondScript', first);
  listRelease(webDir);
  return first;
}

export const untilRunning = (phone, name) =>
  phone.waitForFunction((it) => window.release === it, name);

export const setInFront = (phone, inFront) =>
  phone.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inFront ? 'visible' : 'hidden',
  );

// Coming back to the app makes it look for a release, unless it is looking already.
export const untilFetched = (phone) =>
  expect(async () => {
    await setInFront(phone, false);
    await setInFront(phone, true);
    const { waiting } = await phone.evaluate(async () => ({
      waiting: Boolean((await navigator.serviceWorker.getRegistration()).waiting),
    }));
    expect(waiting).toBe(true);
  }).toPass();
