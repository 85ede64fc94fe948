// Serves the demo shop from a temporary folder, which goes when the server stops.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CODE_MINUTES, makeCode } from '../../server/accounts/codes.js';
import { withDatabase } from '../../server/database/open.js';
import { serve } from '../../server/serve.js';
import { readSettings } from '../../server/settings.js';
import { SetupError } from '../../server/SetupError.js';
import { stockShop } from './shop.js';

// Not the real server's port, since a browser keeps one sign-in for each address.
const DEMO_PORT = 8090;

async function waysIn(db, staff) {
  const lines = ['', 'This is a demo shop. Everything in it is deleted when you stop it.'];
  lines.push('Enter an address, choose "I have a code", and type its code:', '');
  for (const { role, email } of staff) {
    const { code } = await makeCode(db, email, 'issued');
    lines.push(`  ${role.padEnd(12)}${email.padEnd(24)}${code}`);
  }
  lines.push(
    '',
    `Each works once, within ${CODE_MINUTES} minutes. "Send code" prints a new one here.`,
  );
  return lines.join('\n');
}

const dataDir = mkdtempSync(path.join(tmpdir(), 'welding-demo-'));
try {
  // No other setting is read, so a real database or mail server is never reached.
  const settings = readSettings({ DATA_DIR: dataDir, PORT: process.env.PORT || DEMO_PORT });
  const notes = [await withDatabase(settings, async (db) => waysIn(db, await stockShop(db)))];
  // The server's first words are its address, and the ways in belong under them.
  const log = (text) => console.log([text, ...notes.splice(0)].join('\n'));
  await serve(settings, { ...console, log });
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(dataDir, { recursive: true, force: true });
}
