// Small values that outlive a restart, kept in the phone's secure store.
import * as SecureStore from 'expo-secure-store';

export const readKept = (key) => JSON.parse(SecureStore.getItem(key) ?? 'null');
export const keep = (key, value) => SecureStore.setItem(key, JSON.stringify(value));
export const forget = (key) => SecureStore.deleteItemAsync(key);
