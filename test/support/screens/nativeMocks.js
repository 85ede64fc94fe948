// Stand-ins for native modules, written from their source. Each is built when first imported.
import { hash, randomFillSync, randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { View } from 'react-native';
import { openNodeSqlite } from '../nodeSqlite.js';
import { phone } from './phone.js';

export function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function secureStore() {
  function checked(key, { keychainAccessible } = {}) {
    if (phone.locked && !keychainAccessible) throw new Error('User interaction is not allowed');
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItem: (key, options) => phone.secureStore.get(checked(key, options)) ?? null,
    setItem(key, value, options) {
      if (Buffer.byteLength(value) > 2048) throw new Error(`Too large for SecureStore: ${key}`);
      phone.secureStore.set(checked(key, options), value);
    },
    deleteItemAsync: async (key, options) => void phone.secureStore.delete(checked(key, options)),
  };
}

export const crypto = () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  getRandomValues: randomFillSync,
  randomUUID,
});

export const plainStore = () => ({
  getItemSync: (key) => phone.plainStore.get(key) ?? null,
  setItemSync: (key, value) => void phone.plainStore.set(key, value),
  removeItemSync: (key) => phone.plainStore.delete(key),
});

export const sqlite = () => ({
  async openDatabaseAsync() {
    const opened = openNodeSqlite();
    async function getAllAsync(sql, values) {
      if (phone.gate) await phone.gate(sql);
      return opened.getAllAsync(sql, values);
    }
    return { ...opened, getAllAsync };
  },
});

export const network = () => ({
  getNetworkStateAsync: async () => ({ isConnected: phone.online }),
  addNetworkStateListener: (listener) => subscribe(phone.networkListeners, listener),
});

function CameraView(props) {
  useEffect(() => {
    const { camera } = phone;
    camera.view = props;
    return () => {
      camera.view = null;
    };
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera starts once
  useEffect(() => void props.onCameraReady?.(), []);
  return <View testID="camera" />;
}

export function camera() {
  const getCameraPermissionsAsync = async () => {
    const { permission: status } = phone.camera;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  };
  async function requestCameraPermissionsAsync() {
    const { canAskAgain, granted } = await getCameraPermissionsAsync();
    if (canAskAgain && !granted) phone.camera.permission = phone.camera.answer;
    return getCameraPermissionsAsync();
  }
  return { CameraView, Camera: { getCameraPermissionsAsync, requestCameraPermissionsAsync } };
}

export const haptics = () => ({
  ImpactFeedbackStyle: { Medium: 'tick' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: async (feel) => phone.buzzes.push(feel),
  notificationAsync: async (feel) => phone.buzzes.push(feel),
});

const pdfs = new Map();
const pdfAt = (uri) => ({ ...pdfs.get(uri), uri });

export const print = () => ({
  async printToFileAsync(options) {
    const uri = `cache/print-${pdfs.size}.pdf`;
    pdfs.set(uri, options);
    return { uri };
  },
  printAsync: async ({ uri }) => void phone.printed.push(pdfAt(uri)),
});

export const sharing = () => ({ shareAsync: async (uri) => void phone.shared.push(pdfAt(uri)) });

export const fileSystem = () => ({
  Paths: { cache: 'cache' },
  Directory: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.exists = true;
    }

    create() {}

    delete() {
      for (const uri of phone.files.keys()) if (uri.startsWith(this.uri)) phone.files.delete(uri);
    }
  },
  File: class {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }

    create() {
      if (phone.files.has(this.uri)) throw new Error('The file already exists');
      phone.files.set(this.uri, []);
    }

    open() {
      return { writeBytes: (bytes) => phone.files.get(this.uri).push(bytes), close() {} };
    }

    delete() {
      phone.files.delete(this.uri);
    }

    async move({ uri }) {
      pdfs.set(uri, pdfs.get(this.uri));
    }
  },
});
