// Permission to use the phone's camera. Each answer is { status, canAskAgain }.
import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

export const readCameraAccess = () => Camera.getCameraPermissionsAsync();
export const askForCamera = () => Camera.requestCameraPermissionsAsync();
export const openCameraSettings = () => Linking.openSettings();

// The permission can only have changed while the app was away.
export function watchCameraAccess(onChange) {
  const watch = AppState.addEventListener('change', (state) => state === 'active' && onChange());
  return () => watch.remove();
}

// The phone's decoder is built in, and its camera can be dropped at any moment. See the web twin.
export const loadDecoder = async () => true;
export const MUST_FINISH_STARTING = false;
