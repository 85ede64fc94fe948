// Runs before each file of screen tests. Only native modules are replaced; the app's code is real.
import { format } from 'node:util';
import axios from 'axios';
import { AppState } from 'react-native';
import { configure } from '@testing-library/react-native';
import { closeApp } from './app.js';
import { subscribe } from './nativeMocks.js';
import { phone, unboxPhone } from './phone.js';
import { closeShop, openFreshShop } from './shop.js';

jest.mock('expo/fetch', () => require('./downloads.js').fetching());
jest.mock('expo-camera', () => require('./nativeMocks.js').camera());
jest.mock('expo-file-system', () => require('./nativeMocks.js').fileSystem());
jest.mock('expo-haptics', () => require('./nativeMocks.js').haptics());
jest.mock('expo-network', () => require('./nativeMocks.js').network());
jest.mock('expo-print', () => require('./nativeMocks.js').print());
jest.mock('expo-secure-store', () => require('./nativeMocks.js').secureStore());
jest.mock('expo-sqlite', () => require('./nativeMocks.js').sqlite());
jest.mock('expo-sqlite/kv-store', () => require('./nativeMocks.js').plainStore());
jest.mock('expo-sharing', () => require('./nativeMocks.js').sharing());
jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => require('./phone.js').phone.clipboard,
}));
jest.mock('expo-crypto', () => require('./nativeMocks.js').crypto());
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
// On Android its import throws without the native module.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The app keeps a site's store open, and each phone in a test needs its own.
jest.mock('../../../services/sqlite/siteStore.js', () => {
  const real = jest.requireActual('../../../services/sqlite/siteStore.js');
  const { phone: current } = require('./phone.js');
  return { ...real, openSiteStore: (siteId) => real.openSiteStore(`${siteId}${current.serial}`) };
});

const http = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
  const request = `${config.method.toUpperCase()} ${config.url}`;
  phone.requests.push(request);
  if (phone.gate) await phone.gate(request);
  if (!phone.online) throw new Error('Network Error');
  return http(config);
};

AppState.addEventListener = (event, listener) =>
  subscribe(event === 'change' ? phone.appStateListeners : new Set(), listener);

configure({ asyncUtilTimeout: 15_000 });

let complaints;

beforeEach(async () => {
  // Sync and live queries draw in their own time, as on a phone, so tests wait with findBy.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = [];
  console.error = (...words) => complaints.push(format(...words));
  unboxPhone();
  await openFreshShop();
});

afterEach(async () => {
  await closeApp();
  expect(complaints).toEqual([]);
});

afterAll(closeShop);
