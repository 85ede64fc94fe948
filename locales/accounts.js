// What the server says about signing in and about people's accounts.
const waitOf = (minutes) =>
  minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minute${minutes > 1 ? 's' : ''}`;

export const accountWords = {
  badEmail: 'Enter an e-mail address such as name@example.com',
  longName: (most) => `A name can have at most ${most} characters`,
  oneLineName: 'A name must fit on one line',
  codeOrPasskey: 'Enter your e-mail address and the code',
  wrongCode: 'That code is wrong or has expired',
  tooManyCodes: (minutes) =>
    `Too many codes were requested. Try again in ${waitOf(minutes)}, or ask your supervisor for one`,
  tooManyRequests: 'Too many sign-in requests came from this network. Try again in a few minutes',
  mailFailed: 'The server could not send the e-mail. Ask your supervisor for a code',
  mailSubject: 'Your Welding Job Tracker sign-in code',
  mailText: (code, minutes) =>
    `Your sign-in code is ${code}\n\nIt works once, within ${minutes} minutes. ` +
    'If you did not ask for it, you can ignore this message.\n',
  consoleCode: (email, code) => `Sign-in code for ${email}: ${code}`,
  sessionEnded: 'Your session has ended. Sign in again',
  noRole: 'Ask your supervisor for access',
  supervisorsOnly: 'Only a supervisor can do this',
  noSuchUser: 'This person is not on your site',
  emailTaken: 'Someone already has this e-mail address',
  nameOrEmail: 'Enter a name or an e-mail address',
  nameTaken: 'Someone already has this name. Add an initial or a number',
  noMailbox: 'This person has no mailbox. Ask your supervisor for an invitation',
  noSuchDevice: 'Nobody from your site is signed in on this device',
  idTaken: 'Someone already has this id',
  conflict: 'Updated by someone else — review',
  lastSupervisor: 'Make someone else a supervisor first. A site needs at least one',
  roleBeforeCode: 'Give this person a role first',
  productName: 'Welding Job Tracker',
  noPasskeys: 'Passkeys need the server to have an HTTPS name. Sign in with a code',
  wrongPasskey: 'That passkey was not accepted. Try again, or sign in with a code',
  passkeyNotAdded: 'The passkey could not be added. Try again',
  tooManyPasskeys: (most) => `Remove a passkey first. An account can have ${most}`,
  unnamedPasskey: 'Passkey',
  firstSiteName: 'Main shop',
};
