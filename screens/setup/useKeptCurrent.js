// Asks a useRemote's question again every few seconds, while its screen is in front.
import { useEffect } from 'react';
import { useIsFocused } from 'expo-router';

const ASK_EVERY_MS = 5000;

export function useKeptCurrent(remote) {
  const { data, error, reload } = remote;
  const isShown = useIsFocused();
  // From each answer, so that a slow one is never dropped for the next question.
  useEffect(() => {
    if (!isShown || !(data || error)) return undefined;
    const timer = setTimeout(reload, ASK_EVERY_MS);
    return () => clearTimeout(timer);
  }, [isShown, data, error, reload]);
  return remote;
}
