// The shipped server on a fresh database, with real codes read off its console.
import { addSite } from '../../server/accounts/sites.js';
import { inTurn } from '../../server/accounts/inTurn.js';
import { buildServer } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { codesIn } from './consoleCodes.js';
import { openTestDatabase } from './database.js';

/** `t` is the running test, which closes the shop. Other options go to `buildServer`. */
export async function openShop(t, { env, ...options } = {}) {
  const db = options.db ?? (await openTestDatabase());
  const printed = [];
  const faults = [];
  const output = { log: (line) => printed.push(line), error: (line) => faults.push(line) };
  const app = await buildServer({ settings: readSettings(env), output, ...options, db });
  t.after(() => app.close().then(() => db.destroy()));

  async function call(method, url, payload, { token, headers, ...rest } = {}) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const request = { method, url, payload, headers: { ...authorization, ...headers }, ...rest };
    const reply = await app.inject(request);
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
    };
  }

  async function requestCode(email) {
    await call('POST', '/auth/code', { email });
    return codesIn(printed.join('\n'), email).at(-1);
  }

  /** A session, with `call` bound to its token. */
  async function signIn(email, code) {
    const { body } = await call('POST', '/auth/verify', {
      email,
      code: code ?? (await requestCode(email)),
    });
    const bound = (method, url, payload, more) =>
      call(method, url, payload, { token: body.token, ...more });
    return { ...body, call: bound };
  }

  async function hire(supervisor, email, role) {
    await supervisor.call('POST', '/users', { email, role });
    return signIn(email);
  }

  async function openSite(name, email) {
    await inTurn(db, (trx) => addSite(trx, name, { email }));
    return signIn(email);
  }

  return { app, db, printed, faults, call, requestCode, signIn, hire, openSite };
}
