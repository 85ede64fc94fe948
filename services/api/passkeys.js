// Making and using a passkey: the server's challenge, the device's answer.
import { Platform } from 'react-native';
import { passkeyWords } from '../../locales/signIn.js';
import { authenticator, worksWith } from '../device/passkeyDevice';

export const passkeysWork = async (api) => worksWith(await api.get('/passkeys/available'));

// Platforms word their failures for developers, and hide whether the person simply cancelled.
async function answer(ceremony, options, message) {
  const credential = await authenticator()
    [ceremony](options)
    .catch((cause) => {
      throw new Error(message, { cause });
    });
  if (!credential) throw new Error(message);
  return credential;
}

export const provePasskey = async (api) =>
  answer('get', await api.post('/auth/passkey-options'), passkeyWords.notUsed);

export async function addPasskey(api) {
  const credential = await answer(
    'create',
    await api.post('/passkeys/options'),
    passkeyWords.notAdded,
  );
  return api.post('/passkeys', { name: passkeyWords.deviceNames[Platform.OS], credential });
}
