// The shipped server in its own process, on an empty data folder, with codes read off its console.
import { publicApiAt, signInColleague } from '../colleague.js';
import { scratchFolder, startServer } from '../serverProcess.js';

/** `command` runs an installed copy in place of the checkout. */
export async function openRealShop(command, { dataDir = scratchFolder(), port = 0, env } = {}) {
  let kill;
  const owner = { after: (stop) => (kill = stop) };
  const startOn = (PORT) => startServer(owner, { DATA_DIR: dataDir, ...env, PORT }, command);
  let server = await startOn(String(port));
  // Passkeys need a name, not an address.
  const url = server.url.replace('127.0.0.1', 'localhost');
  const codeFor = (email) => server.codeFor(email);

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
    close: () => kill(),
    /** After `close`: the same shop, at the same address. */
    reopen: async () => (server = await startOn(new URL(url).port)),
  };
}
