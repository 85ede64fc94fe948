// The store and the screens come in a second script, so that Sign-in does not wait for them.
// No shift starts without it, so no screen ever waits for its code.
import { storeWords } from '../locales/store.js';
import { filesFree } from '../services/sqlite/filesFree.web.js';

let loaded = null;

export async function loadWorkingCode() {
  // The store would wait for this in its turn.
  filesFree();
  loaded ??= await import('./secondScript.web.js').catch((cause) => {
    throw Object.assign(new Error(storeWords.notArrived, { cause }), { notArrived: true });
  });
  return loaded;
}

export const loadedRoute = (file) => loaded.routes(file);

/** Runs a screen's code now, so that its first opening does not have to. */
export const runAhead = (route) => void loadedRoute(`./${route}.js`);
