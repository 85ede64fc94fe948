// Words of Setup > Phones and Setup > Server.
export const phonesWords = {
  title: 'Phones',
  detail: 'Put the app on a phone',
  failed: 'This needs the server',
  switch: 'Let phones connect',
  switchDetail: 'Encrypted, over the shop’s own Wi-Fi',
  offHelp:
    'Until this is on, only the server’s own PC can open the app. If it then asks whether Node.js may use the network, allow it.',
  closeTitle: 'Cut phones off?',
  closeHelp: 'They keep working offline, and send their changes when this is on again.',
  close: 'Turn off',
  scanTitle: 'Set up a phone',
  scanHelp: 'Join it to the shop’s Wi-Fi, and scan this with its own camera app.',
  codeOf: (url) => `QR code for ${url}`,
  network: 'This PC is on several networks. Choose the phone’s',
  notOpening:
    'If the page does not open, the phone is on another network, or this PC’s firewall is in the way.',
  invite: 'Then invite the phone’s user',
  fingerprint: 'Certificate fingerprint (SHA-256)',
  fingerprintHelp: 'The phone’s settings must show the same one for the certificate.',
  address: 'Address',
  addressHelp:
    'For a phone that is already set up. It stays the same when the PC’s number changes.',
  noAddress:
    'Set PUBLIC_URL on the server to the address that phones use. Its code then shows here.',
};

export const serverStateWords = {
  title: 'Server',
  group: 'Phones and server',
  detail: 'Backups, disk, mail and certificate',
  onlyOneDisk: 'Backups are on the same disk as the records',
  stale: 'This is what the server last said.',
  checkAgain: 'Check again',
  checked: 'Checked',
  version: (version) => `Release ${version}`,

  backup: 'Last good backup',
  noBackup: 'None yet',
  noBackups: 'Not made here',
  onPostgres: 'The records are in PostgreSQL. Back them up with its own tools.',
  otherDisk: 'On another disk than the records',
  sameDisk: 'On the same disk as the records',
  sameDiskHelp:
    'If that disk fails, both are lost. Set BACKUP_DIR on the server to another disk or a network share.',
  folder: (folder) => `Folder: ${folder}`,

  disk: 'Free space',
  freeOf: (free, total) => `${free} of ${total}`,
  notMeasured: 'Not measured',
  megabytes: (amount) => `${amount} MB`,
  gigabytes: (amount) => `${amount} GB`,

  mail: 'Mail',
  noMail: 'Not set up',
  noMailHelp: 'Sign people in from Setup > Users.',
  mailUntried: 'Not tried since the server started',
  mailWorks: 'Working',
  mailFails: 'Failing',

  certificate: 'Certificate',
  noCertificate: 'None in use',
  noCertificateHelp: 'See Setup > Phones for how phones reach the server.',
  renewsItself: 'Renews itself',
  until: (day) => `Valid until ${day}`,
};
