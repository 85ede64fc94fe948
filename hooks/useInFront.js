// Whether the app is in sight.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchFront(onChange) {
  const watch = AppState.addEventListener('change', onChange);
  return () => watch.remove();
}

// iOS is "inactive" under a system prompt, with the app still in sight.
const isInFront = () => AppState.currentState !== 'background';

export const useInFront = () => useSyncExternalStore(watchFront, isInFront);
