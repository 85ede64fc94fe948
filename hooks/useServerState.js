// The server's backups, disk, mail and certificate, as a supervisor is shown them.
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { askServer, checkServerAgain, problemsIn, useServer } from '../stores/serverStore.js';
import { useSession } from '../stores/sessionStore.js';

const ASK_EVERY_MS = 5 * 60_000;

export function useServerState() {
  const api = useSession((session) => session.api);
  const told = useServer();
  const { state, error } = told.api === api ? told : {};
  return {
    state,
    error,
    problems: problemsIn(state),
    reload: useCallback(() => void (api && askServer(api)), [api]),
    checkAgain: () => checkServerAgain(api),
  };
}

/** Keeps asking while a supervisor has the app open. Answers the count for the Setup tab's badge. */
export function useServerBadge(supervisor) {
  const { problems, reload } = useServerState();
  useEffect(() => {
    if (!supervisor) return undefined;
    const askIfInUse = () => AppState.currentState === 'active' && reload();
    reload();
    const timer = setInterval(askIfInUse, ASK_EVERY_MS);
    const waking = AppState.addEventListener('change', askIfInUse);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [supervisor, reload]);
  return problems.length || undefined;
}
