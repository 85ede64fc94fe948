// Sign-in and the guards round the app.
import { screen, waitFor } from '@testing-library/react-native';
import { worksWith } from '../../services/device/passkeyDevice';
import {
  arriveAt,
  openApp,
  phone,
  restartApp,
  shop,
  tap,
  typeInto,
} from '../support/screens/app.js';

async function signInAs(email) {
  await typeInto('E-mail address', email);
  await tap('Send code');
  await typeInto('Code', '123456');
  await tap('Sign in');
}

test('a typed server address is checked, tidied and remembered', async () => {
  await restartApp({ at: '/profile' });
  await typeInto('E-mail address', 'operator@shop.test');
  await typeInto('Server address', shop.url);
  await shop.set({ fail: true });
  await tap('Send code');
  await screen.findByText('No Welding Job Tracker server answered at this address');

  await shop.set({ fail: false });
  await typeInto('Server address', ` ${shop.url.toUpperCase()}/app/ `);
  await signInAs('operator@shop.test');
  await tap('Sign out');
  await restartApp();
  expect(await screen.findByText(`Server: ${shop.url}`)).toBeTruthy();
});

test('passkeys that the server allows are not offered without their native module', () => {
  expect(worksWith({ ios: true, android: true })).toBe(false);
});

test('Back keeps the address, and passkeys are not offered unless the server allows them', async () => {
  await openApp(null);
  await typeInto('E-mail address', 'operator@shop.test');
  await tap('Send code');
  await tap('Back');
  expect((await screen.findByLabelText('E-mail address')).props.value).toBe('operator@shop.test');
  expect(phone.requests).toContain('GET /passkeys/available');
  expect(screen.queryByText('Sign in with a passkey')).toBeNull();
});

test('someone with no role is told to ask, and gets in once given one', async () => {
  await openApp(null, { at: '/profile' });
  await signInAs('newcomer@shop.test');
  await screen.findByText('Ask your supervisor for access');
  await (
    await shop.as('supervisor')
  ).post('/users', { email: 'newcomer@shop.test', role: 'operator' });
  await tap('Check again');
  await screen.findByText('newcomer@shop.test');
  expect(screen.queryByText('Ask your supervisor for access')).toBeNull();
});

test('an expired session returns to Sign-in, and the queue is sent afterwards', async () => {
  await openApp('supervisor', { at: '/setup-list/machine/new' });
  await typeInto('Name', 'SAW 1');
  await shop.set({ fail: true });
  await tap('Save');
  await screen.findByText('SAW 1');
  await shop.set({ fail: false, expire: true });
  await screen.findByText('Your session has ended');

  await signInAs('supervisor@shop.test');
  const office = await shop.as('supervisor2');
  await waitFor(async () =>
    expect((await office.get('/setup')).machines).toMatchObject([{ name: 'SAW 1' }]),
  );
});

test.each(['/users', '/setup-list/machine/new'])(
  'an operator is turned away from %s',
  async (at) => {
    await openApp('operator', { at });
    await arriveAt('/');
    expect(phone.requests).not.toContain('GET /users');
  },
);
