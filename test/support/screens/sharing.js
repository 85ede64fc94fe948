// Invitations and a shared phone, by the taps that people make.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { invitationText } from '../../../domain/invitation.js';
import { goTo, openApp, scanCodes, shop, sync, tap } from './app.js';

export const PINS = { operator: '2580', operator2: '1379', inspector: '7091', supervisor: '8264' };

export const invitationFor = (who, address = shop.url) =>
  invitationText({ address, email: `${who}@shop.test`, code: '123456' });

export const nameOf = (who) => who[0].toUpperCase() + who.slice(1);
// iOS keeps every tab mounted, so the name is there several times.
export const holderIs = (who) =>
  screen.findAllByLabelText(`Recording as ${nameOf(who)}. Switch person`);

const press = (control) => act(async () => void fireEvent.press(control));

export async function keyPin(pin) {
  await screen.findByLabelText('0 of 4 digits entered');
  for (const digit of pin) await press(screen.getByLabelText(digit));
}

export async function choosePin(pin) {
  await screen.findByText('Choose a PIN of 4 digits');
  await keyPin(pin);
  await screen.findByText('Enter it once more');
  await keyPin(pin);
}

export async function scanInvitation(who) {
  await tap('Scan invitation');
  await scanCodes(invitationFor(who));
}

// Only the one on the tab in front takes the press.
export async function openSwitch() {
  for (const name of await screen.findAllByLabelText(/^Recording as/)) await press(name);
}

export async function switchTo(who) {
  await openSwitch();
  await tap(nameOf(who));
  await keyPin(PINS[who]);
  await holderIs(who);
}

/** A new phone that the operator shares with `others`, the last of whom holds it. */
export async function openSharedPhone(...others) {
  await openApp('operator');
  await goTo('/share');
  await tap('Choose my PIN');
  await choosePin(PINS.operator);
  for (const [n, who] of others.entries()) {
    if (n > 0) await openSwitch().then(() => tap('Add a person'));
    await scanInvitation(who);
    await choosePin(PINS[who]);
    await holderIs(who);
  }
  if (others.length > 0) await sync();
}
