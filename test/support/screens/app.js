// Opens the real app on the phone under test, and does what a user does to it.
import path from 'node:path';
import { AppState } from 'react-native';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { keep } from '../../../services/device/deviceStorage';
import { useQueue } from '../../../stores/queueStore.js';
import { useSession } from '../../../stores/sessionStore.js';
import { phone, unboxPhone } from './phone.js';
import { shop } from './shop.js';

export { phone, shop };

let running = null;

export async function closeApp() {
  running?.unmount();
  running = null;
  useSession.setState(useSession.getInitialState(), true);
  useQueue.setState(useQueue.getInitialState(), true);
}

/** Starts the app again on the same phone, with whatever it has stored. */
export async function restartApp({ at = '/' } = {}) {
  await closeApp();
  AppState.currentState = 'active';
  running = renderRouter(path.resolve('app'), { initialUrl: at });
  jest.useRealTimers();
  await waitFor(() => expect(useSession.getState().ready).toBe(true));
}

/** Waits for a whole round of sync, without waiting for the next poll. */
export const sync = () => useSession.getState().shift.sync.run({ force: true });

/**
 * A new phone, signed in as `who` and synced. With no `who` it starts at Sign-in. `camera` changes
 * what phone.camera starts as.
 */
export async function openApp(who, { at = '/', camera } = {}) {
  await closeApp();
  unboxPhone();
  Object.assign(phone.camera, camera);
  const colleague = who && (await shop.as(who));
  for (const [key, value] of Object.entries(colleague ? colleague.kept : { server: shop.url })) {
    keep(key, value);
  }
  await restartApp({ at });
  if (colleague?.user.role) await sync();
  return colleague?.user;
}

export const pathname = () => running.getPathname();
export const arriveAt = (wanted) => waitFor(() => expect(pathname()).toBe(wanted));
export const goTo = (href) => act(async () => router.navigate(href));
export const goBack = () => act(async () => router.back());

/** Presses the control with this accessible name, once it is there and enabled. */
export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

/** Replaces the text of the field with this label. With `enter`, also presses the return key. */
export async function typeInto(label, text, { enter } = {}) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
  if (enter)
    await act(async () => void fireEvent(field, 'submitEditing', { nativeEvent: { text } }));
}

export const setOnline = (online) =>
  act(async () => {
    phone.online = online;
    for (const listener of phone.networkListeners) listener({ isConnected: online });
  });

/** 'background' or 'active'. */
export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const listener of [...phone.appStateListeners]) listener(state);
  });

/** The camera reads these codes, all in one frame. */
export async function scanCodes(...texts) {
  await waitFor(() => expect(phone.camera.view).not.toBeNull());
  const { onBarcodeScanned } = phone.camera.view;
  await act(async () => texts.forEach((data) => onBarcodeScanned({ type: 'qr', data })));
}
