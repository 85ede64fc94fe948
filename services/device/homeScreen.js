// The phone app is on the home screen already. See the web twin.
import { Platform } from 'react-native';

export const KIND_OF_PHONE = Platform.OS === 'ios' ? 'apple' : 'android';
export const PHONE_IN_BROWSER = null;
export const watchInstallOffer = () => {};
