// The hardware and system of the phone under test. The mocks in setup.js read and write this.
let serial = 0;

export const phone = {};

export function unboxPhone() {
  Object.assign(phone, {
    serial: ++serial,
    secureStore: new Map(),
    // Unlike an iPhone's keychain, this goes with the app.
    plainStore: new Map(),
    locked: false,
    online: true,
    networkListeners: new Set(),
    appStateListeners: new Set(),
    // Each as "GET /jobs", whether or not it got through.
    requests: [],
    // Awaited with each such request and with the SQL of each read, so it can hold or fail them.
    gate: null,
    // `view` holds the mounted camera's props. `answer` is what the user says when asked.
    camera: { permission: 'granted', answer: 'granted', view: null },
    buzzes: [],
    clipboard: '',
    // Each as { html, width, height, uri }.
    printed: [],
    shared: [],
    // By uri, the pieces of each file that was written.
    files: new Map(),
    // Given each piece of a download. It may wait, or answer null to end the download there.
    onPiece: null,
  });
}

unboxPhone();
