// The site's users. Accounts are changed on the server only, so they are not kept on the phone.
import { useCallback } from 'react';
import { useRemote } from '../../hooks/useRemote.js';
import { useSession } from '../../stores/sessionStore.js';

export function useUsers() {
  const api = useSession((session) => session.api);
  const { data, ...rest } = useRemote(useCallback(async () => api.get('/users'), [api]));
  return { api, users: data?.users, ...rest };
}
