// Whether this device and the chosen server can use passkeys together.
import { useCallback } from 'react';
import { passkeysWork } from '../services/api/passkeys.js';
import { publicApi, useSession } from '../stores/sessionStore.js';
import { useRemote } from './useRemote.js';

export function usePasskeysWork() {
  const serverUrl = useSession((session) => session.serverUrl);
  // A shared phone's screen lock is everyone's, so a passkey on it would be too.
  const shared = useSession((session) => session.shared);
  const ask = useCallback(async () => Boolean(serverUrl) && passkeysWork(publicApi()), [serverUrl]);
  return useRemote(ask).data === true && !shared;
}
