// Security headers. The content policy lets the web app talk to this server and to nothing else.
import helmet from 'helmet';

const SELF = "'self'";

const securePage = helmet({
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
  strictTransportSecurity: false,
});

/** A hook for every route. These are all that JSON needs, and a phone gets them at each poll. */
export function setCommonHeaders(settings) {
  const isSecure = settings.tls || settings.plainHttp === 'proxy';
  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    ...(isSecure && { 'strict-transport-security': 'max-age=31536000' }),
  };
  return (_, reply, done) => {
    reply.headers(headers);
    done();
  };
}

/** A hook for the web app's routes. */
export function setPageHeaders(request, reply, done) {
  reply.removeHeader('content-security-policy');
  securePage(request.raw, reply.raw, done);
}
