// Words of the home-screen app: installing it, updating it, and reaching its server.
export const installWords = {
  title: 'Add it to your home screen',
  why: {
    apple:
      'Do this before you sign in. The home-screen app has storage of its own, so a sign-in made here does not carry over.',
    android: 'It then opens with one tap, like any other app, and also where the Wi-Fi is dead.',
  },
  steps: {
    apple: [
      ['share-outline', 'Tap Share', 'If you don’t see it, tap ••• first.'],
      ['add-circle-outline', 'Tap Add to Home Screen', 'Scroll down to find it, then tap Add.'],
      ['apps-outline', 'Open Job Cards', 'It is on your home screen. Sign in there.'],
    ],
    android: [
      ['ellipsis-vertical', 'Open the browser’s menu', 'It is beside the address.'],
      ['add-circle-outline', 'Tap Add to Home screen', 'Choose Install, or else Create shortcut.'],
      ['apps-outline', 'Open Job Cards', 'It is on your home screen.'],
    ],
  },
  install: 'Install',
  stay: 'Carry on in the browser',
  row: 'Add to home screen',
  rowHelp: 'Open it with one tap, like any other app',
  sendFirst:
    'The home-screen app has storage of its own. First see that the sync queue here shows 0, then sign in again there.',
};

export const offlineWords = {
  title: 'Working offline',
  kept: 'Opens without the server',
  keeping: 'Downloading the app…',
  notKept: 'Needs the server to open',
  notKeptHelp:
    'The app is not stored yet. Stay in range for a minute. If this stays, the window is private or the server’s certificate is not trusted.',
  protected: 'Storage is protected',
  unprotected: 'Storage is not protected',
  unprotectedHelp:
    'The browser may clear unsent work if space runs short. Installing the app usually protects it.',
  close: 'Close',
};

export const updateWords = {
  ready: 'A new version is ready',
  help: 'Unsent work is kept.',
  take: 'Update',
};

export const insecureWords = {
  title: 'This address is not secure',
  help: 'A browser keeps job cards and uses the camera only at an address that starts with https. On the server’s PC, open Setup > Phones, and scan its code with this phone.',
};

export const reachWords = {
  why: 'Why is the server out of reach?',
  title: 'What to check',
  likely: 'Most likely',
  causes: {
    noNetwork: ['No network', 'Turn off airplane mode, and join the shop’s Wi-Fi.'],
    otherNetwork: ['Another network', 'Join the shop’s own Wi-Fi, not the guests’, with no VPN.'],
    mobileData: ['Mobile data', 'Turn it off. A phone may prefer it to a Wi-Fi with no internet.'],
    stopped: ['The server is off', 'See that its PC is awake and the server is running.'],
    trust: [
      'The phone does not trust it',
      'If the test warns of a certificate, check the phone’s date, then scan the code in Setup > Phones again.',
    ],
  },
  test: 'Test in the browser',
  testHelp: (host) => `A page that says “ok” means that ${host} answers.`,
};
