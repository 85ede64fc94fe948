// Small values that outlive a restart: tokens and PINs in the phone's secure store, the rest beside the app.
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';

// A refresh can finish after the phone locks, and its token must not be restored to another phone.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const SECURE = {
  read: (key) => SecureStore.getItem(key, ACCESS),
  write: (key, text) => SecureStore.setItem(key, text, ACCESS),
  remove: (key) => SecureStore.deleteItemAsync(key, ACCESS),
};

const PLAIN = {
  read: (key) => Storage.getItemSync(key),
  write: (key, text) => Storage.setItemSync(key, text),
  remove: (key) => Storage.removeItemSync(key),
};

// iOS keeps the keychain after an uninstall. With the people kept elsewhere, a new install asks again.
// A secure value must stay under 2 KB, so each person has keys of their own.
const shelfOf = (key) => (/^(tokens|pin|deviceId)(\.|$)/.test(key) ? SECURE : PLAIN);

export const readKept = (key) => JSON.parse(shelfOf(key).read(key) ?? 'null');
export const keep = (key, value) => shelfOf(key).write(key, JSON.stringify(value));
export const forget = async (key) => shelfOf(key).remove(key);
