// How phones reach the server, kept current while it is on screen.
import { useCallback } from 'react';
import { useRemote } from '../../hooks/useRemote.js';
import { useSession } from '../../stores/sessionStore.js';
import { useKeptCurrent } from './useKeptCurrent.js';

/** `phones` is the answer of GET /server/phones. Its `address` is the one to give to a phone. */
export function usePhones() {
  const api = useSession((session) => session.api);
  // The PC may join a network, or change its address, while someone looks at the code.
  const { data, error, reload } = useKeptCurrent(
    useRemote(useCallback(async () => api.get('/server/phones'), [api])),
  );
  const turn = (on) => api.put('/server/phones', { on }).finally(reload);
  return { phones: data, error, reload, turn };
}
