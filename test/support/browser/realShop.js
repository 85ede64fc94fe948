// The shipped server in its own process, on an empty data folder, with codes read off its console.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { ROOT } from '../../../scripts/shell.js';
import { publicApiAt, signInColleague } from '../colleague.js';

export async function openRealShop() {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'welding-shop-'));
  const server = spawn(process.execPath, [path.join(ROOT, 'server/main.js')], {
    env: { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  let unread = '';
  server.stdout.setEncoding('utf8').on('data', (text) => (unread += text));

  /** Waits for a line on the console, which is then read and gone. */
  async function take(pattern) {
    while (!pattern.test(unread)) {
      if (server.exitCode !== null || server.killed) throw new Error(`No ${pattern} in: ${unread}`);
      await pause(20);
    }
    const [line, wanted] = pattern.exec(unread);
    unread = unread.replace(line, '');
    return wanted;
  }

  // Passkeys need a name, not an address.
  const url = `http://localhost:${await take(/running at \S+:(\d+)\/app/)}`;
  const codeFor = (email) =>
    take(new RegExp(`code for ${email.replace(/\W/g, '\\$&')}: (\\d+)\\n`));

  async function signIn(email) {
    await publicApiAt(url).post('/auth/code', { email });
    return signInColleague(url, email, await codeFor(email));
  }

  // The first person to sign in becomes supervisor, and adds the others.
  async function hire(who) {
    const email = `${who}@shop.test`;
    if (who !== 'supervisor') {
      await (await as('supervisor')).post('/users', { email, role: who.replace(/\d+$/, '') });
    }
    return signIn(email);
  }
  const staff = {};
  const as = (who) => (staff[who] ??= hire(who));

  return {
    url,
    dataDir,
    codeFor,
    signIn,
    as,
    addJob: async (fields) => (await as('supervisor')).addJob(fields),
    async close() {
      server.kill('SIGKILL');
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
