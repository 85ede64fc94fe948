// The real command in a process of its own, on loopback, with a throw-away data folder.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { codesIn } from './consoleCodes.js';

export const IN_CHECKOUT = [
  process.execPath,
  fileURLToPath(new URL('../../server/main.js', import.meta.url)),
];

const folders = [];
process.on('exit', () => folders.forEach((made) => rmSync(made, { recursive: true, force: true })));

export function scratchFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), 'welding-job-tracker-')));
  return folders.at(-1);
}

// Nothing is inherited, so that a developer's own DATABASE_URL or SMTP_URL is never used.
function launch(args, env, [program, ...first] = IN_CHECKOUT) {
  const child = spawn(program, [...first, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: env.DATA_DIR ?? scratchFolder(), ...env },
  });
  child.stdout.setMaxListeners(0);
  const run = { child, stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (run[stream] += text));
  }
  run.ended = once(child, 'close').then(([status]) => Object.assign(run, { status }));
  return run;
}

/** Runs a command to its end, and answers { status, stdout, stderr }. */
export const runCommand = (args, env = {}, command) => launch(args, env, command).ended;

/** `t.after` kills the server. `command` is [program, ...arguments], for an installed copy. */
export async function startServer(t, env = {}, command) {
  const run = launch([], env, command);
  const codesTaken = {};
  function stop(signal = 'SIGTERM') {
    run.child.kill(signal);
    return run.ended;
  }
  t.after(() => stop('SIGKILL'));

  async function printed(find) {
    while (!find(run.stdout)) {
      await Promise.race([once(run.child.stdout, 'data'), run.ended]);
      if ('status' in run) throw new Error(`The server ended: ${run.stderr}`);
    }
    return find(run.stdout);
  }
  const url = await printed((text) => /running at (\S+)\/app\//.exec(text)?.[1]);

  async function call(method, route, payload, token) {
    const reply = await fetch(url + route, {
      method,
      body: payload && JSON.stringify(payload),
      headers: {
        ...(payload && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    return { status: reply.status, body: await reply.json() };
  }

  /** Waits for the next code that the console shows for this address. */
  function codeFor(email) {
    const turn = (codesTaken[email] = (codesTaken[email] ?? 0) + 1);
    return printed((text) => codesIn(text, email)[turn - 1]);
  }

  /** The same person's calls, on this server. */
  const as = (session) => ({
    ...session,
    call: (method, route, payload) => call(method, route, payload, session.token),
  });

  async function signIn(email) {
    await call('POST', '/auth/code', { email });
    const code = await codeFor(email);
    return as((await call('POST', '/auth/verify', { email, code })).body);
  }

  return { url, run, stop, call, codeFor, signIn, as };
}
