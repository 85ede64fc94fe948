// Words of Sign-in, and of passkeys.
export const signInWords = {
  tagline: 'Scan a job card, record the work, and carry on when the network drops.',
  email: 'E-mail address',
  server: 'Server address',
  serverExample: 'jobs.example.com',
  serverHint: 'Your supervisor has the address of the shop’s server.',
  serverIs: (host) => `Server: ${host}`,
  sendCode: 'Send code',
  haveCode: 'I have a code',
  enterCode: 'Enter your code',
  code: 'Code',
  sent: {
    mail: (email) => `A code is on its way to ${email}. It works for 10 minutes.`,
    console: (email) =>
      `The code for ${email} is shown on the server’s console. It works for 10 minutes.`,
    held: (email) => `Type the code that was sent or given to you for ${email}.`,
  },
  signIn: 'Sign in',
  sendAgain: 'Send a new code',
  sentAgain: 'New code sent',
  expired: 'Your session has ended',
  expiredHelp: 'Sign in again. Changes that were not sent are still on this device.',
  noRoleHelp: (email) =>
    `You are signed in as ${email}. The app opens as soon as you are given a role.`,
  checkAgain: 'Check again',
  stillNoRole: 'You have no role yet',
  signOut: 'Sign out',
};

export const invitationWords = {
  scan: 'Scan invitation',
  or: 'or',
  hint: 'Point at the invitation on your supervisor’s screen',
  signingIn: 'Signing in…',
  cameraWhy: 'The camera is needed to read the invitation. Without it, go back and type the code.',
  notOne: 'That is not an invitation',
  where: 'A supervisor shows yours under Setup > Users.',
  spent: 'This invitation was used, or has expired',
  spentHelp: 'Ask your supervisor for a new one.',
  notFollowed: 'The invitation was not used here',
  firstServer: (address) => ({
    title: 'Use this server?',
    message: `The invitation is from ${address}.`,
    confirmLabel: 'Use it',
  }),
  otherServer: (address, inUse) => ({
    title: 'This invitation is for another server',
    message: `It is from ${address}, and this app uses ${inUse}. Go on only if your supervisor told you to.`,
    confirmLabel: 'Go to the other server',
    danger: true,
  }),
};

export const passkeyWords = {
  signIn: 'Sign in with a passkey',
  title: 'Passkeys',
  why: 'A passkey signs you in with your face, fingerprint or screen lock. Add one only on a device of your own.',
  none: 'No passkeys yet',
  unread: 'Your passkeys could not be read',
  add: 'Add a passkey',
  added: 'Passkey added',
  notUsed: 'No passkey was used. Try again, or sign in with a code.',
  notAdded: 'No passkey was added. This device may have one already.',
  deviceNames: { ios: 'iPhone or iPad', android: 'Android device', web: 'Browser' },
  addedOn: (day) => `Added ${day}`,
  lastUsed: (when) => `Last used: ${when}`,
  remove: 'Remove',
  removeNamed: (name) => `Remove passkey ${name}`,
  removeTitle: 'Remove this passkey?',
  removeHelp: 'You can still sign in with a code.',
};
