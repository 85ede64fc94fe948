// Finds Chromium on PATH, or where the CHROMIUM variable says.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { scratchFolder } from '../serverProcess.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions() {
  const folders = process.env.PATH.split(path.delimiter);
  const places = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? places.find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path.');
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
