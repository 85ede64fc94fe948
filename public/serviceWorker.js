// Keeps one whole release of the web app on the device, so that it opens with no server.
// The build puts the release's id and files above this, so each release is a new worker.
const { id, files } = self.RELEASE;

const APP = '/app/';
const PAGE = `${APP}index.html`;
const PREFIX = 'release-';
const cacheName = PREFIX + id;
const PATIENCE_MS = 1500;

// addAll keeps all or nothing, and a file that is cut short or of another release fails its hash.
async function keepRelease() {
  const kept = await caches.open(cacheName);
  const fetchAll = (cache) =>
    kept.addAll(
      Object.entries(files).map(([url, integrity]) => new Request(url, { integrity, cache })),
    );
  // Most files are in the browser's own cache already, but one of them may be the wrong one.
  await fetchAll('default').catch(() => fetchAll('reload'));
}

async function dropOtherReleases() {
  const names = await caches.keys();
  // One of them belongs to a still newer worker, which tidies up in its turn.
  if (self.registration.installing || self.registration.waiting) return;
  const others = names.filter((name) => name.startsWith(PREFIX) && name !== cacheName);
  await Promise.all(others.map((name) => caches.delete(name)));
}

async function answerWith(file, event) {
  const kept = await caches.match(file, { cacheName, ignoreVary: true }).catch(() => null);
  if (kept) return kept;
  // The browser has cleared the copy.
  if (file === PAGE) event.waitUntil(keepRelease());
  return fetch(event.request);
}

// The server is asked first, since another program may have this port on the PC by now.
async function leadToApp(request) {
  const answer = await Promise.race([
    fetch(request).catch(() => null),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  return answer && answer.status < 500 ? answer : Response.redirect(APP);
}

self.addEventListener('install', (event) => event.waitUntil(keepRelease()));

// A new worker waits for this word from the app, or for the app to be closed.
self.addEventListener('message', ({ data }) => data === 'take over' && self.skipWaiting());

self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), dropOtherReleases()])),
);

self.addEventListener('fetch', (event) => {
  const { method, mode, url } = event.request;
  const { pathname } = new URL(url);
  if (method !== 'GET') return;
  if (pathname in files) event.respondWith(answerWith(pathname, event));
  else if (mode !== 'navigate') return;
  else if (pathname.startsWith(APP)) event.respondWith(answerWith(PAGE, event));
  else if (pathname === '/' || pathname === '/app') event.respondWith(leadToApp(event.request));
});
