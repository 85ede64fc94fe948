// How this device describes itself in Setup > Devices.
import { Platform } from 'react-native';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { devicesWords as words } from '../../locales/devices.js';
import { keep, readKept } from './deviceStorage';
import { KIND_OF_PHONE, PHONE_IN_BROWSER } from './homeScreen';

export function deviceId() {
  if (!readKept('deviceId')) keep('deviceId', randomUUID());
  return readKept('deviceId');
}

function usualName() {
  if (!KIND_OF_PHONE) return words.computer;
  const form = Platform.OS !== 'web' ? 'app' : PHONE_IN_BROWSER ? 'browser' : 'homeScreen';
  return `${words.kinds[KIND_OF_PHONE]}, ${words.forms[form]}`;
}

export const deviceName = () => readKept('deviceName') || usualName();
export const nameDevice = (name) => keep('deviceName', name);

export const RELEASE = Constants.expoConfig?.version ?? '';
