// Runs the server until it is told to stop.
import { readFileSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';
import { hasSupervisor } from './accounts/users.js';
import { buildServer } from './app.js';
import { openDatabase } from './database/open.js';

const WEB_DIR = fileURLToPath(new URL('../dist', import.meta.url));

export async function serve(settings, output = console) {
  const { host, port, tls } = settings;
  const https = tls && { cert: readFileSync(tls.cert), key: readFileSync(tls.key) };
  const db = await openDatabase(settings);
  const app = await buildServer({ db, settings, output, https, webDir: WEB_DIR });
  await app.listen({ host, port });
  const origin = `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${app.server.address().port}`;
  output.log(`Welding Job Tracker is running at ${settings.publicUrl ?? origin}/app/`);
  if (!(await hasSupervisor(db))) {
    output.log(
      'Sign in with any e-mail address. The code appears here, and you become supervisor.',
    );
  }
  return app;
}
