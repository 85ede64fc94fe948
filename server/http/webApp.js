// Serves the web build under /app/, because the API's /jobs and /setup are also screens' paths.
import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../../domain/refusal.js';
import { serverWords } from '../../locales/server.js';
import { answerNoSuchRoute } from './errors.js';
import { setPageHeaders } from './headers.js';

const hidden = { schema: { hide: true } };
// The bundler names everything in these folders after its contents.
const BUNDLED = /^\/app\/(_expo\/static|assets)\//;
const WORKER = '/app/serviceWorker.js';

async function serveBuild(app, { webDir }) {
  await app.register(fastifyStatic, {
    root: webDir,
    cacheControl: false,
    setHeaders(reply) {
      const lasting = BUNDLED.test(reply.request.url);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      // The worker also answers / and /app, which lie above its own folder.
      if (reply.request.url === WORKER) reply.header('service-worker-allowed', '/');
    },
  });
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && !BUNDLED.test(request.url)
      ? reply.sendFile('index.html')
      : answerNoSuchRoute(),
  );
}

export async function webApp(app, { webDir }) {
  app.addHook('onRequest', setPageHeaders);
  for (const url of ['/', '/app']) app.get(url, hidden, (_, reply) => reply.redirect('/app/'));
  if (webDir && existsSync(path.join(webDir, 'index.html'))) {
    return app.register(serveBuild, { prefix: '/app/', webDir });
  }
  app.get('/app/*', hidden, async () => {
    throw new Refusal(404, 'not_built', serverWords.notBuilt);
  });
}
