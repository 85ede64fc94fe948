// Who is signed in, and to which server. Signing out or expiring never touches the queue.
import { create } from 'zustand';
import { dequal } from 'dequal/lite';
import { PRESET_SERVER_URL } from '../config/presetServer';
import { createApi } from '../services/api/client.js';
import { checkAddress } from '../services/api/serverAddress.js';
import { forget, keep, readKept } from '../services/device/deviceStorage';
import { endAccess, startShift } from './shift.js';

// `shift` is { store, api, sync }, once a user with a role has their site's store open.
export const useSession = create(() => ({
  ready: false,
  serverUrl: PRESET_SERVER_URL,
  user: null,
  api: null,
  shift: null,
  expired: false,
  fault: null,
}));

const { getState, setState } = useSession;

export const currentShift = () => getState().shift;

export const publicApi = () => createApi({ serverUrl: getState().serverUrl });

async function beginShift(user, api) {
  const onUser = (current) => becomeUser(current, api).catch((fault) => setState({ fault }));
  const shift = await startShift({ user, api, onUser, onDamage: reopenStore });
  if (getState().api !== api) return shift.end();
  getState().shift?.end();
  setState({ user, shift, expired: false });
}

async function reopenStore() {
  const { user, api, shift } = getState();
  shift?.end();
  setState({ shift: null, ready: false });
  await beginShift(user, api).catch((fault) => setState({ fault }));
  setState({ ready: true });
}

// Each answer from the server names the user, so a new role applies at once.
async function becomeUser(user, api) {
  const before = getState();
  if (before.api !== api || dequal(user, before.user)) return;
  keep('user', user);
  if (before.shift && user.role && user.siteId === before.user.siteId) return setState({ user });
  const ended = before.shift?.end();
  if (user.role) return beginShift(user, api);
  setState({ user, shift: null, expired: false });
  // Whether or not this device saw the role go, it may hold the site's records.
  if (user.siteId) endAccess(user, ended).catch(() => {});
}

async function endSession(expired) {
  getState().shift?.end();
  setState({ user: null, api: null, shift: null, expired });
  await Promise.all([forget('tokens'), forget('user')]);
}

function beginSession(user, tokens) {
  const isCurrent = () => getState().api === api;
  const api = createApi({
    serverUrl: getState().serverUrl,
    tokens,
    onTokens: (fresh) => isCurrent() && keep('tokens', fresh),
    onExpired: () => isCurrent() && endSession(true),
  });
  setState({ api });
  return becomeUser(user, api);
}

export async function reloadUser() {
  const { api } = getState();
  await becomeUser(await api.get('/me'), api);
}

// Asks nothing of the network, so the app opens where there is none.
export async function resumeSession() {
  if (getState().ready && !getState().fault) return;
  try {
    setState({ serverUrl: readKept('server') ?? PRESET_SERVER_URL, fault: null });
    const [user, tokens] = [readKept('user'), readKept('tokens')];
    if (user && tokens) await beginSession(user, tokens);
    setState({ ready: true });
  } catch (fault) {
    setState({ ready: true, fault });
  }
}

export async function chooseServer(typed) {
  const serverUrl = await checkAddress(typed);
  keep('server', serverUrl);
  setState({ serverUrl });
}

export const requestCode = (email) => publicApi().post('/auth/code', { email });

// `proof` is { email, code } or { passkey }.
export async function signIn(proof) {
  const { token, refreshToken, user } = await publicApi().post('/auth/verify', proof);
  // Pinned, so that these tokens never go to a later preset address.
  keep('server', getState().serverUrl);
  keep('tokens', { token, refreshToken });
  await beginSession(user, { token, refreshToken });
}

export async function signOut() {
  // Offline, the tokens are simply forgotten here and lapse on the server.
  getState()
    .api?.signOut()
    .catch(() => {});
  await endSession(false);
}
