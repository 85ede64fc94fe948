// The HTTP server: who may reach which routes. It neither listens nor opens a database.
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '../domain/limits.js';
import { authRoutes } from './accounts/authRoutes.js';
import { spendCode } from './accounts/codes.js';
import { deviceRoutes } from './accounts/deviceRoutes.js';
import { requireRole, requireSession } from './accounts/guards.js';
import { openMail } from './accounts/mail.js';
import { profileRoutes } from './accounts/profileRoutes.js';
import { userRoutes } from './accounts/userRoutes.js';
import { exportRoutes } from './export/routes.js';
import { answerError, answerNoSuchRoute } from './http/errors.js';
import { setCommonHeaders } from './http/headers.js';
import { describeApi } from './http/openApi.js';
import { webApp } from './http/webApp.js';
import { expiryOf } from './network/certificates.js';
import { phoneRoutes } from './network/phoneRoutes.js';
import { setUpRoutes } from './network/setUpRoutes.js';
import { recordRoutes } from './records/routes.js';
import { readSettings } from './settings.js';
import { isDiskFull, watchDisk } from './state/disk.js';
import { healthRoute, stateRoutes } from './state/routes.js';

// Many clients declare JSON on every call, a DELETE with no body included.
async function allowEmptyBody({ headers }) {
  const empty = !headers['transfer-encoding'] && !Number(headers['content-length']);
  if (empty) delete headers['content-type'];
}

async function shopRoutes(app) {
  app.addHook('onRequest', requireRole);
  app.addHook('onRoute', (route) => {
    route.bodyLimit ??= LIMITS.bodyBytes;
  });
  app.addHook('onSend', ({ method }, { statusCode }, payload, done) => {
    if (method !== 'GET' && statusCode < 300) app.disk.noteSaved();
    done(null, payload);
  });
  app.register(recordRoutes);
}

async function signedInRoutes(app) {
  app.addHook('onRequest', requireSession(app.db));
  app.register(profileRoutes);
  app.register(userRoutes);
  app.register(deviceRoutes);
  app.register(phoneRoutes);
  app.register(stateRoutes);
  app.register(exportRoutes);
  app.register(shopRoutes);
}

/**
 * `output` is a console. `checkCode(trx, email, code)` decides a sign-in. `extend(app)` runs before
 * any route is added. The caller closes `db`. Only a real run gives `backups`, `disk` and `network`.
 */
export async function buildServer({
  db,
  settings = readSettings(),
  output = console,
  checkCode = spendCode,
  extend,
  backups = null,
  disk = watchDisk(),
  network = null,
  https,
  ownCertificateEnds = https && expiryOf(https.cert),
  webDir,
  version = 'unreleased',
  now = () => Date.now(),
}) {
  const app = Fastify({
    https,
    bodyLimit: LIMITS.signedOutBodyBytes,
    requestTimeout: 300_000,
    // Only the nearest hop is ours. Anything before it in X-Forwarded-For is the caller's claim.
    trustProxy: settings.plainHttp === 'proxy' && ((_, hop) => hop === 0),
    routerOptions: { maxParamLength: 1400 },
    frameworkErrors: answerError,
  });
  app.decorate('db', db);
  app.decorate('settings', settings);
  app.decorate('output', output);
  app.decorate('now', now);
  const parts = { backups, disk, network, ownCertificateEnds, mail: openMail(settings, output) };
  for (const [name, part] of Object.entries(parts)) app.decorate(name, part);
  app.decorateRequest('user', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('onRequest', allowEmptyBody);
  app.addHook('onError', async (_request, _reply, error) => {
    if (isDiskFull(error)) await disk.noteRefusal();
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNoSuchRoute);
  app.addHook('onRequest', setCommonHeaders(settings));
  await extend?.(app);

  await describeApi(app, version);
  app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  app.register(healthRoute);
  app.register(webApp, { webDir });
  if (network) app.register(setUpRoutes, { network });
  app.register(authRoutes, { checkCode });
  app.register(signedInRoutes);
  await app.ready();
  return app;
}
