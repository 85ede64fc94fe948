// Words of the page that sets a phone up. <b> marks what the person will see on their own screen.
const compare = (where) => `${where} Its SHA-256 fingerprint must be the one on the desk’s screen.`;

export const setUpWords = {
  title: 'Set up this phone',
  computerTitle: 'Set up this computer',
  trustTitle: 'Trust the shop’s server',
  download: 'Download the certificate',
  devices: { iphone: 'iPhone or iPad', android: 'Android', computer: 'Computer' },
  trustSteps: {
    iphone: (root) => [
      'In <b>Safari</b>, tap the button above, then <b>Allow</b>.',
      'Within 8 minutes, open <b>Settings</b> and tap <b>Profile Downloaded</b>.',
      compare('Open the certificate under <b>More Details</b>.'),
      'Go back, tap <b>Install</b> and enter the phone’s passcode.',
      `In <b>Settings › General › About › Certificate Trust Settings</b>, turn on <b>${root}</b>.`,
      'Come back to this page.',
    ],
    android: (root) => [
      'In <b>Chrome</b>, tap the button above and keep the file. Close any message that sends you to Settings.',
      'Open <b>Settings</b>, search for <b>CA certificate</b> and choose it. The phone needs a screen lock.',
      'Tap <b>Install anyway</b>, and pick <b>shop-ca.crt</b> from Downloads.',
      compare(`Open <b>${root}</b> under <b>Trusted credentials › User</b>.`),
      'Come back to this page.',
    ],
    computer: (root) => [
      '<b>Windows:</b> open the file, choose <b>Install Certificate</b>, and place it in <b>Trusted Root Certification Authorities</b>.',
      `<b>macOS:</b> open the file. In Keychain Access open <b>${root}</b>, and choose <b>Always Trust</b>.`,
      '<b>Linux:</b> import the file under the browser’s certificate authorities, to identify websites.',
      compare('View the certificate in the browser’s certificate manager.'),
      'Restart the browser, and come back to this page.',
    ],
  },
  fingerprint: 'SHA-256 fingerprint',
  mismatch: 'If the desk shows another, remove the certificate and tell your supervisor.',
  waiting: 'This page moves on by itself once the certificate is trusted.',
  stuck: 'Done all that, and still here?',
  stuckSteps: (port) => [
    'Turn off mobile data and any VPN, and stay on the shop’s Wi-Fi.',
    'Close the browser fully, and scan the desk’s code again.',
    `The server PC’s firewall must let in TCP port ${port} and UDP port 5353.`,
  ],
  trusted: 'The shop’s server is trusted',
  open: 'Open the app',
  noNameTitle: 'The server’s name is not found',
  noName: (name) =>
    `The certificate works, but this device cannot find <b>${name}</b>. Turn off mobile data and any VPN. This page keeps looking.`,
  byAddressHelp:
    'Older Android phones never find it, and some Wi-Fi networks block it. Then use the PC’s number, once your supervisor has reserved it in the router: if it changes, unsent work is stranded on the phone.',
  openByAddress: (host) => `Open the app at ${host}`,
};
