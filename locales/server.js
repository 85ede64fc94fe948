// What the server says when a request fails before, or outside, the shop's rules.
export const serverWords = {
  noSuchRoute: 'There is nothing at this address',
  notBuilt: 'The web app has not been built. Run "npm run build"',
  tooLarge: 'This is too large to send',
  unreadable: 'The request could not be read',
  diskFull: 'The server’s disk is full, so nothing was saved there. Tell your supervisor',
  failed: 'The server could not finish this. Try again',
};

const unwritable = (folder) => `${folder} cannot be written to`;
const missing = (folder) => `${folder} cannot be found, or is not a folder`;
const noRoom = (folder) => `there is no room in ${folder}`;

// What a supervisor is told when part of the server needs attention.
export const stateWords = {
  backupFailed: (reason) => `Today’s backup failed, and is tried again each hour: ${reason}`,
  backupHangs: 'it has not finished in an hour',
  fileFaults: {
    EACCES: unwritable,
    EPERM: unwritable,
    EROFS: unwritable,
    ENOENT: missing,
    ENOTDIR: missing,
    EEXIST: missing,
    ENOSPC: noRoom,
    SQLITE_FULL: noRoom,
  },
  disk: {
    low: 'The server’s disk is nearly full. Make room before saves and backups fail.',
    full: 'The server’s disk is full. Phones keep their changes until there is room.',
  },
  mailUnreachable: 'The mail server cannot be reached. Check SMTP_URL.',
  mailFaults: {
    EAUTH: 'The mail server refused the user name or password in SMTP_URL.',
    EENVELOPE: 'The mail server refused the sender in MAIL_FROM.',
    EMESSAGE: 'The mail server refused the message. The server’s window has its reason.',
  },
  addressRefused: (email) => `The mail server refused a sign-in code for ${email}.`,
  certificateEnding: 'The certificate is about to expire. Renew it, and restart the server.',
  certificateEnded:
    'The certificate has expired, so phones cannot connect. Renew it, and restart the server.',
};
