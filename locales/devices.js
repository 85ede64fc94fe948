// Words of Setup > Devices.
import { counted } from './counted.js';

export const devicesWords = {
  title: 'Devices',
  detail: 'Last sync, unsent work, and signing out a lost one',
  failed: 'Devices are listed by the server',
  computer: 'Computer',
  kinds: { apple: 'iPhone or iPad', android: 'Android' },
  forms: { app: 'native app', homeScreen: 'home screen', browser: 'browser' },
  unnamed: 'An older app, or a program',
  release: (name, release) => `${name} · Release ${release}`,
  lastSync: (when) => `Last sync: ${when}`,
  lastRenewed: (when) => `Signed in or renewed: ${when}`,
  thisOne: 'This device',
  unsent: (count) => `${count} unsent`,
  allSent: 'All sent',
  footnote:
    'Each device is shown as it was at its last sync. Work saved since then is not counted.',
  signOut: 'Sign out',
  signOutNamed: (names, name) => `Sign out ${names} on ${name}`,
  signOutTitle: 'Sign this device out?',
  signOutHelp: (names, unsent) =>
    `${names} will have to sign in on it again, once it reaches the server. ` +
    (unsent
      ? `It holds ${counted(unsent, 'unsent change')}, which stay on it until then.`
      : 'Any unsent work stays on it until then.'),
  signedOut: 'Device signed out',
};
