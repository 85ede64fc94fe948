// What a phone's system does behind the app's back: its keychain and its keyboard.
import { DeviceEventEmitter, Platform } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { askForNote } from '../../stores/promptStore.js';
import { keepTokens, readTokens } from '../../services/device/keptPeople.js';
import { openApp, phone, restartApp, sync } from '../support/screens/app.js';

const keyboard = (move, screenY) =>
  act(async () => {
    const event = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${move}`;
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY } });
  });

test('a new install starts at Sign-in, though the keychain kept its tokens', async () => {
  const { id } = await openApp('supervisor');
  expect(phone.secureStore.has(`tokens.${id}`)).toBe(true);
  expect([...phone.plainStore.values()].join()).not.toContain(readTokens(id).token);
  phone.plainStore.clear();
  await restartApp();
  expect(await screen.findByLabelText('Server address')).toBeTruthy();
});

test('tokens that are refreshed after the phone locks are kept', async () => {
  const { id } = await openApp('operator');
  keepTokens(id, { ...readTokens(id), token: 'lapsed' });
  phone.locked = true;
  await restartApp();
  await sync();
  expect(readTokens(id).token).not.toBe('lapsed');
});

test('a sheet that opens over a raised keyboard sits above it', async () => {
  await openApp('operator');
  await keyboard('Show', 500);
  await act(async () => void askForNote({ title: 'Why?' }));
  const room = screen.getAllByTestId('keyboard-room').at(-1);
  await act(async () =>
    fireEvent(room, 'layout', { nativeEvent: { layout: { y: 0, height: 844 } } }),
  );
  expect(room).toHaveStyle({ paddingBottom: 344 });
  await keyboard('Hide', 844);
  expect(room).toHaveStyle({ paddingBottom: 0 });
});
