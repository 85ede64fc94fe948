// Security headers. The content policy lets the web app talk to this server and to nothing else.
import helmet from 'helmet';

const SELF = "'self'";

const helmetOptions = (settings) => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // SQLite and the QR decoder are WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // React Native for Web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      fontSrc: [SELF, 'data:'],
      workerSrc: [SELF, 'blob:'],
      frameSrc: [SELF, 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: [SELF],
    },
  },
  strictTransportSecurity: Boolean(settings.tls || settings.plainHttp === 'proxy') && {
    includeSubDomains: false,
  },
});

/** A hook. Fastify's own plugin for helmet would work the policy out again for each request. */
export function setHeaders(settings) {
  const secure = helmet(helmetOptions(settings));
  return (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    secure(request.raw, reply.raw, done);
  };
}
