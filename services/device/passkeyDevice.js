// The phone's passkeys. The library throws on import without its native half, as in Expo Go.
import { Platform } from 'react-native';
import { requireOptionalNativeModule } from 'expo';

export const authenticator = () => require('react-native-passkeys');

/** `offer` is the server's answer to GET /passkeys/available. */
export const worksWith = (offer) =>
  Boolean(offer[Platform.OS] && requireOptionalNativeModule('ReactNativePasskeys')) &&
  authenticator().isSupported();
