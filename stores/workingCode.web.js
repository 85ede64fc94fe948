// The store and the screens come in a second script, so that Sign-in does not wait for them.
// No shift starts without it, so no screen ever waits for its code.
import { storeWords } from '../locales/store.js';

let loaded = null;

export async function loadWorkingCode() {
  loaded ??= await import('./secondScript.web.js').catch((cause) => {
    throw Object.assign(new Error(storeWords.notArrived, { cause }), { notArrived: true });
  });
  return loaded;
}

export const loadedRoute = (file) => loaded.routes(file);
