// Words of a phone that several people share.
import { counted } from './counted.js';

export const sharingWords = {
  title: 'Share this device',
  detail: 'Several people stay signed in, each with a PIN',
  heading: 'One phone, several people',
  points: [
    ['people-outline', 'Everyone signs in once', 'Each scans their invitation and chooses a PIN'],
    ['swap-horizontal-outline', 'Tap your name to take over', 'This works with no network'],
    ['create-outline', 'Work stays its author’s', 'It is sent whoever holds the phone'],
  ],
  start: 'Choose my PIN',
  proveFirst: 'Sign in again first',
  proveWhy: 'So that nobody else can choose a PIN for your role.',

  who: 'Who is recording?',
  recordingAs: (name) => `Recording as ${name}. Switch person`,
  switchTitle: 'Switch person',
  add: 'Add a person',
  lock: 'Lock',
  mustSignIn: 'Must sign in again',
  noAccess: 'No access',

  enterPin: 'Enter your PIN',
  currentPin: 'Enter your current PIN',
  choosePin: (length) => `Choose a PIN of ${length} digits`,
  repeatPin: 'Enter it once more',
  typed: (count, length) => `${count} of ${length} digits entered`,
  wrongPin: (left) => `Wrong PIN. ${left === 1 ? '1 try' : `${left} tries`} left`,
  blocked: 'Too many wrong PINs. Sign in again to choose a new one',
  tooEasy: 'That is too easy to guess. Choose another',
  differs: 'The two did not match. Start again',
  tooLate: 'That took too long. Go back and start again',
  forgot: 'Forgot your PIN?',
  triedByOthers: (count) => `${counted(count, 'wrong PIN')} since you were last here`,
  signInHelp: 'Sign in with an invitation or a code, and choose a new PIN. Unsent work is kept.',
  signIn: 'Sign in again',
  remove: 'Remove from this device',
  removeQuestion: (name) => ({
    title: `Remove ${name} from this device?`,
    message: 'Any work of theirs that is unsent then waits here until they sign in again.',
    confirmLabel: 'Remove',
    danger: true,
  }),

  group: 'Shared device',
  changePin: 'Change my PIN',
  changed: 'PIN changed',
  idle: 'Lock when I leave it for',
  minutes: (count) => (count ? `${count} min` : 'Never'),
  name: 'Device name',
  nameHelp: 'Supervisors see it under Setup > Devices.',
  goesByItself: (name) => `They are sent in ${name}’s own name when the server is in reach.`,
  theirsToReview: (name) => `${name} has changes to review on this device.`,

  handedOver: 'Not saved, since the device has changed hands',
  oneServer: 'Everyone on this device must sign out before it can use another server',
};
