// Finds Chromium on PATH, or where the CHROMIUM variable says.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { scratchFolder } from '../serverProcess.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that `variable` names, or else the first of `names` on PATH. */
export function findBrowser(names, variable) {
  const folders = process.env.PATH.split(path.delimiter);
  const places = names.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env[variable] ?? places.find(existsSync);
  if (!found) throw new Error(`Install ${names[0]}, or set ${variable} to its path.`);
  return found;
}

export function launchOptions() {
  const executablePath = findBrowser(NAMES, 'CHROMIUM');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

/** A browser for openPhone with its profile on disk, as users have. A private one commits slowly. */
export function browserOnDisk(folder) {
  const contexts = [];
  return {
    async newContext({ storageState, ...options }) {
      const settings = { ...launchOptions(), ...options };
      const context = await chromium.launchPersistentContext(folder ?? scratchFolder(), settings);
      contexts.push(context);
      await context.addInitScript(({ origin, localStorage: kept }) => {
        if (window.location.origin !== origin || window.localStorage.length > 0) return;
        for (const { name, value } of kept) window.localStorage.setItem(name, value);
      }, storageState.origins[0]);
      return context;
    },
    close: () => Promise.all(contexts.map((context) => context.close())),
  };
}
