// The few things that nearly every screen reads.
import { useCallback } from 'react';
import { shopWords } from '../locales/store.js';
import { useSession } from '../stores/sessionStore.js';
import { useLive } from './useLive.js';

const NOBODY = { id: null, name: '', email: '', role: null };

// A screen can draw once more after sign-out, before the guard removes it.
export const useUser = () => useSession((session) => session.user ?? NOBODY);

export const useStore = () => useSession((session) => session.shift?.store);

// Gives nameOf(userId).
export function usePeople() {
  const { id, name } = useUser();
  const { data } = useLive(async (store) => {
    return new Map((await store.find('person')).map((person) => [person.id, person.name]));
  });
  return useCallback(
    (userId) => (userId === id ? name : (data?.get(userId) ?? (data ? shopWords.someone : ''))),
    [data, id, name],
  );
}

// Gives markOf(recordId): 'synced', 'local', 'stuck' or 'review'.
export function useSyncMarks(options) {
  const { data } = useLive((store) => store.marks(), [], options);
  return useCallback((id) => data?.get(id) ?? 'synced', [data]);
}
