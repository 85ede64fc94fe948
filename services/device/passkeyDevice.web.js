// The browser's passkeys, which work only at the host that the server names.
import * as Passkeys from 'react-native-passkeys';

export const authenticator = () => Passkeys;

export const worksWith = (offer) => offer.rpId === location.hostname && Passkeys.isSupported();
