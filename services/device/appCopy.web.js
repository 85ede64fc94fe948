// The browser's own copy of the app, which public/serviceWorker.js keeps, and new releases of it.
export const UPDATES_ITSELF = true;

// Missing over plain HTTP, and in some private windows.
const workers = navigator.serviceWorker;

// The old release's files go when a new worker takes over, so no tab may go on running it.
let controller = workers?.controller;
workers?.addEventListener('controllerchange', () => {
  if (controller) window.location.reload();
  controller = workers.controller;
});

const registration = async () => (await workers?.getRegistration().catch(() => null)) ?? {};

/** Whether the app opens with no server, and whether a newer release is here whole. */
export async function readCopy() {
  const { active, waiting } = await registration();
  return { kept: Boolean(active ?? waiting), updateReady: Boolean(active && waiting) };
}

/** Downloads the server's release if it is not here. A failure changes nothing: see readCopy. */
export async function fetchRelease() {
  try {
    const found = await workers.register('/app/serviceWorker.js', { scope: '/' });
    if (!found.installing) await found.update();
    const { installing } = found;
    if (installing) await new Promise((done) => installing.addEventListener('statechange', done));
  } catch {
    // The server is out of reach, or its release has no worker, or the browser allows none.
  }
}

/** With no copy the page comes from the server, and reloading without either would lose the app. */
export async function reloadIfItComesBack() {
  const { ok } = await fetch('/app/index.html').catch(() => ({ ok: false }));
  if (ok) window.location.reload();
  return ok;
}

/** Looks for a new release and restarts the app on it. False, and no restart, if none could be had. */
export async function takeUpdate() {
  if (!(await readCopy()).updateReady) await fetchRelease();
  const { active, waiting } = await registration();
  if (active) {
    waiting?.postMessage('take over');
    return Boolean(waiting);
  }
  return reloadIfItComesBack();
}

/** Asks the browser not to clear the store when space runs short. False if it refuses. */
export const protectStorage = async () =>
  Boolean(await navigator.storage?.persist?.().catch(() => false));
