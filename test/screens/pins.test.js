// An operator on a shared phone finds no way into the supervisor's account.
import { act, screen, waitFor } from '@testing-library/react-native';
import { keepPin, triesLeft, tryPin } from '../../services/device/pins.js';
import { askToConfirm } from '../../stores/promptStore.js';
import { useSession } from '../../stores/sessionStore.js';
import { goTo, openApp, restartApp, setAppState, tap } from '../support/screens/app.js';
import {
  choosePin,
  holderIs,
  keyPin,
  openSharedPhone,
  openSwitch,
  PINS,
  scanInvitation,
  switchTo,
} from '../support/screens/sharing.js';

const MINUTE = 60_000;
const NAMES = 'Who is recording?';

// As a phone that slept: its date moves on, and no timer fires.
function moveDate(ms) {
  const now = Date.now.getMockImplementation?.() ?? Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + ms);
}
afterEach(() => Date.now.mockRestore?.());

async function missSupervisorsPin(message) {
  await keyPin('0001');
  await screen.findByText(message);
}

test('five wrong PINs block it, whatever restarts, waits and other PINs come between', async () => {
  await openSharedPhone('supervisor');
  await restartApp();
  await tap('Supervisor');
  await missSupervisorsPin('Wrong PIN. 4 tries left');
  await missSupervisorsPin('Wrong PIN. 3 tries left');
  await restartApp();
  await tap('Supervisor');
  await missSupervisorsPin('Wrong PIN. 2 tries left');
  await tap('Back');
  await tap('Operator');
  await keyPin(PINS.operator);
  await openSwitch();
  moveDate(2 * MINUTE);
  await tap('Supervisor');
  await missSupervisorsPin('Wrong PIN. 1 try left');
  await missSupervisorsPin(/Too many wrong PINs/);

  moveDate(48 * 60 * MINUTE);
  await restartApp();
  await tap('Supervisor');
  await tap('Sign in again');
  await scanInvitation('supervisor');
  await choosePin('5917');
  await holderIs('supervisor');
});

test('a few guesses each day run out too, while the owner’s own slips cost nothing', async () => {
  await keepPin('owner', '8264');
  for (let day = 0; day < 30; day += 1) {
    await tryPin('owner', '8265', 0);
    expect(await tryPin('owner', '8264', 1)).toEqual({ byOthers: 0 });
  }
  let guesses = 0;
  while (triesLeft('owner') > 0) {
    for (let n = 0; n < 4 && triesLeft('owner') > 0; n += 1, guesses += 1) {
      await tryPin('owner', '0001', n);
    }
    await tryPin('owner', '8264', 0);
  }
  expect([guesses, await tryPin('owner', '8264', 0)]).toEqual([20, null]);
});

test('signing out leaves the phone locked, and it is unshared once the last person is in', async () => {
  await openSharedPhone('supervisor');
  await switchTo('operator');
  await goTo('/profile');
  await tap('Sign out');
  await screen.findByText(NAMES);
  await restartApp();
  await tap('Supervisor');
  await keyPin(PINS.supervisor);
  await screen.findAllByText('This device no longer asks for a PIN.');
  expect(screen.queryByLabelText(/^Recording as/)).toBeNull();
});

test('a PIN that was never chosen cannot be chosen later, after a restart, Back or a wait', async () => {
  await openSharedPhone();
  for (const leave of [restartApp, () => tap('Back')]) {
    await scanInvitation('supervisor');
    await screen.findByText('Choose a PIN of 4 digits');
    await leave();
    await screen.findByText('Must sign in again');
    await tap('Supervisor');
    await tap('Sign in again');
  }
  await scanInvitation('supervisor');
  await screen.findByText('Choose a PIN of 4 digits');
  moveDate(6 * MINUTE);
  await choosePin('5917');
  await screen.findByText(/That took too long/);
  expect(useSession.getState().user).toBeNull();
});

test('a supervisor’s own phone, found open, takes a PIN only after they sign in again', async () => {
  await openApp('supervisor', { at: '/share' });
  await tap('Sign in again first');
  await scanInvitation('operator');
  await choosePin(PINS.operator);
  await openSwitch();
  await screen.findByText('Must sign in again');

  await openApp('supervisor', { at: '/share' });
  await tap('Sign in again first');
  await scanInvitation('supervisor');
  await choosePin(PINS.supervisor);
  // It is handed over locked, so Back from the next person's Sign-in opens nothing.
  await screen.findByText('Add a person');
  await tap('Back');
  await screen.findByText(NAMES);
});

test('a new PIN needs the old one, and must be typed twice and not be obvious', async () => {
  await openSharedPhone('supervisor');
  await goTo('/pin');
  await missSupervisorsPin('Wrong PIN. 4 tries left');
  await keyPin(PINS.supervisor);
  await screen.findByText('Choose a PIN of 4 digits');
  await keyPin('1234');
  await screen.findByText(/too easy to guess/);
  await keyPin('5917');
  await keyPin('5918');
  await screen.findByText(/did not match/);
  await choosePin('5917');
  await screen.findByText('PIN changed');
  await restartApp();
  await tap('Supervisor');
  await keyPin('5917');
  await holderIs('supervisor');
});

test('an idle phone locks by its holder’s own setting, and answers no open question', async () => {
  await openSharedPhone('supervisor');
  await switchTo('operator');
  await goTo('/profile');
  await tap('Never', 'radio');
  moveDate(60 * MINUTE);
  await setAppState('active');
  await switchTo('supervisor');

  let answer;
  await act(async () => void askToConfirm({ title: 'Approve?' }).then((yes) => (answer = yes)));
  // Setting the clock back must not keep it open.
  moveDate(-6 * MINUTE);
  await setAppState('active');
  await screen.findByText(NAMES);
  await waitFor(() => expect(answer).toBe(false));
});
