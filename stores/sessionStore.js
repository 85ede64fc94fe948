// Who is signed in, to which server, and who holds the phone. Leaving never touches the queue.
import { create } from 'zustand';
import { dequal } from 'dequal/lite';
import { PRESET_SERVER_URL } from '../config/presetServer';
import { sharingWords } from '../locales/sharing.js';
import { createApi } from '../services/api/client.js';
import { checkAddress } from '../services/api/serverAddress.js';
import { keep, readKept } from '../services/device/deviceStorage';
import * as kept from '../services/device/keptPeople.js';
import { forgetPin } from '../services/device/pins.js';
import { startStopwatch } from '../utils/stopwatch.js';
import { dismissPrompts } from './promptStore.js';
import { startRollCall } from './rollCall.js';
import { startShift } from './shift.js';
import { createSites } from './sites.js';

export const useSession = create(() => ({
  ready: false,
  serverUrl: PRESET_SERVER_URL,
  // Each is { user, api }. On a shared phone, one whose session has ended stays, with no `api`.
  people: [],
  // Nobody holds a shared phone until they have given their PIN.
  shared: false,
  // Whoever holds the phone. `shift` is { store, api, sync }, once their site's store is open.
  user: null,
  api: null,
  shift: null,
  fault: null,
  // What a shared phone asks for while nobody holds it: { step: 'pin' | 'newPin' | 'signIn', id }.
  asking: null,
  // { id, age() } of whoever last gave a code, a passkey or their PIN.
  proof: null,
  expired: false,
}));

const { getState, setState } = useSession;

export const currentShift = () => getState().shift;

export const publicApi = () => createApi({ serverUrl: getState().serverUrl });

export const personOf = (id) => getState().people.find(({ user }) => user.id === id);

const without = (id) => getState().people.filter(({ user }) => user.id !== id);
const replacing = (person) =>
  getState().people.map((each) => (each.user.id === person.user.id ? person : each));

const sites = createSites({ onUser: hearOf, onChange: () => settle() });
let rollCall = null;

/**
 * The one way in which people or the holder change. It keeps the list, then brings the sites and
 * the shift into line. Answers once every site that is needed has opened.
 */
export function settle({ holderId = getState().user?.id, ...changes } = {}) {
  const before = getState();
  const { people, shared } = { ...before, ...changes };
  if (before.ready && (people !== before.people || shared !== before.shared)) {
    kept.keepPeople(
      people.map(({ user }) => user),
      shared,
    );
  }
  const opened = sites.serve(people, holderId);
  const holder = people.find(({ user, api }) => api && user.id === holderId);
  const { site, fault = null } = sites.of(holder?.user);
  const goesOn = site && before.shift?.site === site && before.shift.api === holder.api;
  if (!goesOn) before.shift?.end();
  else if (people !== before.people) before.shift.recount();
  // A question or an Undo that one person left open must not be answered by the next.
  if (before.user && before.user.id !== holder?.user.id) dismissPrompts();
  const shift = goesOn ? before.shift : site ? startShift(site, holder) : null;
  setState({ ...changes, user: null, api: null, ...holder, shift, fault });

  if (shared) {
    rollCall ??= startRollCall(() => getState().people.flatMap(({ api }) => api ?? []), hearOf);
  } else {
    rollCall?.stop();
    rollCall = null;
  }
  return opened;
}

// Each answer from the server names its user, so a new role applies at once.
function hearOf(user) {
  const known = personOf(user?.id);
  if (!known?.api || dequal(user, known.user)) return undefined;
  return settle({ people: replacing({ ...known, user }) });
}

function expire({ user }) {
  const { shared, user: holder, asking } = getState();
  const isHere = [holder?.id, asking?.id].includes(user.id);
  kept.forgetSecrets(user.id).catch(() => {});
  settle({
    people: shared ? replacing({ user, api: null }) : [],
    ...(isHere && { expired: true, asking: shared ? { step: 'signIn', id: user.id } : null }),
  });
}

function withSession(user, tokens) {
  const isCurrent = () => personOf(user.id)?.api === api;
  const api = createApi({
    serverUrl: getState().serverUrl,
    tokens,
    onTokens: (fresh) => isCurrent() && kept.keepTokens(user.id, fresh),
    onExpired: () => isCurrent() && expire(personOf(user.id)),
  });
  return { user, api };
}

export const reloadUser = async () => hearOf(await getState().api.get('/me'));

// Asks nothing of the network, so the app opens where there is none.
export async function resumeSession() {
  if (getState().ready) return sites.retry();
  try {
    setState({ serverUrl: readKept('server') ?? PRESET_SERVER_URL, fault: null });
    const { users, shared } = await kept.readPeople();
    const people = users.flatMap((user) => {
      const tokens = kept.readTokens(user.id);
      return tokens ? withSession(user, tokens) : shared ? { user, api: null } : [];
    });
    const opened = settle({ people, shared, holderId: shared ? null : users[0]?.id });
    if (!shared) await opened;
    setState({ ready: true });
  } catch (fault) {
    setState({ fault });
  }
  return undefined;
}

/** Stops all that runs in anyone's name, and leaves what is kept as it is. */
export function suspendSession() {
  setState({ ready: false });
  settle({ people: [], shared: false, asking: null, proof: null });
}

export async function chooseServer(typed) {
  const serverUrl = await checkAddress(typed);
  // Their tokens would go to the new address.
  if (serverUrl !== getState().serverUrl && getState().people.some(({ api }) => api)) {
    throw new Error(sharingWords.oneServer);
  }
  keep('server', serverUrl);
  setState({ serverUrl });
}

export const requestCode = (email) => publicApi().post('/auth/code', { email });

export const proofOf = (id) => ({ id, age: startStopwatch() });

// Offline, the tokens are simply forgotten here and lapse on the server.
const endOnServer = (id) =>
  personOf(id)
    ?.api?.signOut()
    .catch(() => {});

// `proof` is { email, code } or { passkey }.
export async function signIn(proof) {
  const { user, token, refreshToken } = await publicApi().post('/auth/verify', proof);
  const tokens = { token, refreshToken };
  // Pinned, so that these tokens never go to a later preset address.
  keep('server', getState().serverUrl);
  await forgetPin(user.id);
  kept.keepTokens(user.id, tokens);
  endOnServer(user.id);
  const others = without(user.id);
  const shared = others.length > 0;
  await settle({
    people: [...others, withSession(user, tokens)],
    shared,
    holderId: shared ? null : user.id,
    asking: shared ? { step: 'newPin', id: user.id } : null,
    proof: proofOf(user.id),
    expired: false,
  });
}

/** The phone stays shared, so that it never falls open in the name of whoever is left. */
export async function takeOffDevice(id) {
  endOnServer(id);
  const people = without(id);
  settle({ people, shared: people.length > 0, asking: null, proof: null, expired: false });
  await kept.forgetSecrets(id);
}

export const signOut = () => takeOffDevice(getState().user.id);
