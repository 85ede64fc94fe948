// How phones reach the server, kept current while it is on screen.
import { useCallback, useEffect } from 'react';
import { useIsFocused } from 'expo-router';
import { useRemote } from '../../hooks/useRemote.js';
import { useSession } from '../../stores/sessionStore.js';

// The PC may join a network, or change its address, while someone looks at the code.
const ASK_EVERY_MS = 5000;

/** `phones` is the answer of GET /server/phones. Its `address` is the one to give to a phone. */
export function usePhones() {
  const api = useSession((session) => session.api);
  const { data, error, reload } = useRemote(
    useCallback(async () => api.get('/server/phones'), [api]),
  );
  const isShown = useIsFocused();
  // From each answer, so that a slow one is never dropped for the next question.
  useEffect(() => {
    if (!isShown || !(data || error)) return undefined;
    const timer = setTimeout(reload, ASK_EVERY_MS);
    return () => clearTimeout(timer);
  }, [isShown, data, error, reload]);

  const turn = (on) => api.put('/server/phones', { on }).finally(reload);
  return { phones: data, error, reload, turn };
}
