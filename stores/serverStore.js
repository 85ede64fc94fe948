// What the server last said of its own state, for a supervisor's Setup tab and its badge.
import { create } from 'zustand';
import { useSession } from './sessionStore.js';

const PARTS = ['backup', 'disk', 'mail', 'certificate'];

/** `api` is the session that was told, so that the next person on the phone is not shown it. */
export const useServer = create(() => ({ api: null, state: null, error: null }));

export const problemsIn = (state) => PARTS.map((part) => state?.[part]?.problem).filter(Boolean);

let latest = Promise.resolve();

// One question at a time, so that a slow answer never replaces a newer one. False if it failed.
function remember(api, ask) {
  const askUnlessGone = () => (useSession.getState().api === api ? ask() : null);
  latest = latest.then(askUnlessGone).then(
    (state) => {
      useServer.setState({ api, state, error: null });
      return true;
    },
    (error) => {
      useServer.setState((last) => ({ api, state: last.api === api ? last.state : null, error }));
      return false;
    },
  );
  return latest;
}

export const askServer = (api) => remember(api, () => api.get('/server'));

export const checkServerAgain = (api) => remember(api, () => api.post('/server/check'));
