// Locks a shared phone that has been left. Mount it while someone holds one.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePathname } from 'expo-router';
import { watchInput } from '../../services/device/input';
import { lockIfIdle, noteActivity } from '../../stores/handOver.js';

const LOOK_EVERY_MS = 2000;

export function IdleLock() {
  const path = usePathname();
  // A scan opens a job with no touch at all.
  useEffect(() => noteActivity(), [path]);

  useEffect(() => {
    const timer = setInterval(lockIfIdle, LOOK_EVERY_MS);
    const waking = AppState.addEventListener('change', lockIfIdle);
    const stopWatching = watchInput(noteActivity);
    return () => {
      clearInterval(timer);
      waking.remove();
      stopWatching();
    };
  }, []);
  return null;
}
