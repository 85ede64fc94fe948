// Feedback that can be felt through a glove, unless it is switched off on Profile.
import { useCallback } from 'react';
import * as Haptics from 'expo-haptics';
import { useLook } from '../contexts/LookContext.js';

const FEELS = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function useHaptics() {
  const { haptics } = useLook();
  return useCallback(
    async (feel = 'tick') => {
      try {
        if (haptics) await FEELS[feel]();
      } catch {
        // A device with no motor loses nothing but the buzz.
      }
    },
    [haptics],
  );
}
