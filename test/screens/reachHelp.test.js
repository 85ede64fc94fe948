// The help for a server that is out of reach, on a phone.
import { Linking } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import { explainReach } from '../../screens/homeScreen/ReachHelp.js';
import { openApp, setOnline, shop, tap, typeInto } from '../support/screens/app.js';

const WHY = 'Why is the server out of reach?';
const SHOP = 'https://jobs-7k2f.local:8443';

test('Sign-in offers help when the server gives no answer', async () => {
  await openApp(null);
  await typeInto('E-mail address', 'operator@shop.test');
  expect(screen.queryByText(WHY)).toBeNull();
  await setOnline(false);
  await tap('Send code');
  await tap(WHY);
  expect(await screen.findByText('What to check')).toBeTruthy();
  await tap('Close');

  await tap(`Server: ${shop.url}`);
  await tap('Send code');
  await screen.findByText('No Welding Job Tracker server answered at this address');
  expect(screen.getAllByText(WHY)).toHaveLength(1);
});

test('Profile offers it while out of reach, and says nothing of a browser’s storage', async () => {
  await openApp('operator', { at: '/profile' });
  expect(screen.queryByText(WHY)).toBeNull();
  await setOnline(false);
  await tap(WHY);
  expect(await screen.findByText('What to check')).toBeTruthy();
  expect(screen.queryByText('Working offline')).toBeNull();
});

test('with a network it offers a test in the browser, and with none it says so', async () => {
  const opening = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openApp('operator');
  await act(async () => void explainReach(SHOP));
  await screen.findByText('The phone does not trust it');
  await tap('Test in the browser');
  expect(opening).toHaveBeenCalledWith(`${SHOP}/health`);

  await setOnline(false);
  await act(async () => void explainReach(SHOP));
  await screen.findByText('No network');
  expect(screen.queryByText('Test in the browser')).toBeNull();
});
