// Signing in by scanning an invitation, and showing one.
import { screen } from '@testing-library/react-native';
import { readKept } from '../../services/device/deviceStorage';
import {
  arriveAt,
  openApp,
  phone,
  restartApp,
  scanCodes,
  setOnline,
  shop,
  tap,
  typeInto,
} from '../support/screens/app.js';
import { invitationFor } from '../support/screens/sharing.js';

const verifications = () => phone.requests.filter((one) => one === 'POST /auth/verify').length;

test('a new install learns its server from an invitation, once that is confirmed', async () => {
  await restartApp();
  await tap('Scan invitation');
  await scanCodes('WJ1:not-an-invitation');
  await screen.findByText('That is not an invitation');
  await scanCodes(invitationFor('operator'));
  await screen.findByText(`The invitation is from ${shop.url}.`);
  expect(phone.requests).toEqual([]);
  await tap('Use it');
  await screen.findByText('Type job number');
  expect(readKept('server')).toBe(shop.url);
});

test('Scan passes over the invitation just used, and says what a colleague’s is for', async () => {
  await openApp('operator');
  await scanCodes(invitationFor('operator'), invitationFor('inspector'));
  await screen.findByText('That is an invitation. To add its owner, open Profile.');
  await openApp('operator');
  await scanCodes(invitationFor('operator'), 'https://supplier.example');
  await screen.findByText(/That is not a job card’s code/);
});

test('another server’s invitation is shown and asked about, and a no sends it nowhere', async () => {
  await openApp(null);
  await tap('Scan invitation');
  await scanCodes(invitationFor('operator', 'https://jobs.example'));
  await screen.findByText('This invitation is for another server');
  await screen.findByText(/It is from https:\/\/jobs\.example, and this app uses http:\/\/127/);
  await tap('Cancel');
  await screen.findByText('The invitation was not used here');
  expect([verifications(), readKept('server')]).toEqual([0, shop.url]);
});

test('an invitation held in view is tried once, and again only when asked', async () => {
  await openApp(null);
  await setOnline(false);
  await tap('Scan invitation');
  await scanCodes(invitationFor('operator'));
  await screen.findByText('The server is out of reach');
  await setOnline(true);
  await scanCodes(invitationFor('operator'), invitationFor('operator'));
  expect(verifications()).toBe(1);
  await tap('Try again');
  await screen.findByText('Type job number');
});

test('someone with no mailbox is added by name, invited, and can type the code instead', async () => {
  await openApp('supervisor', { at: '/users' });
  await tap('Add user');
  await tap('Save');
  await screen.findByText('Enter a name or an e-mail address');
  await typeInto('Name', 'Bay Two');
  await tap('Save');
  await arriveAt('/users');
  await screen.findByText('Operator · No mailbox');
  await tap('Invite Bay Two');
  await screen.findByLabelText('QR code that signs Bay Two in');
  await screen.findByText(/enter bay\.two as the address/);

  await openApp(null, { at: '/profile' });
  await typeInto('E-mail address', ' Bay.Two');
  await tap('I have a code');
  await typeInto('Code', '123456');
  await tap('Sign in');
  await screen.findByText('Bay Two');
  expect(screen.queryByText(/no-mailbox/)).toBeNull();
});
