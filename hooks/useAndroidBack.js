// Lets something that is not a route answer Android's back button.
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
