// When sync runs unasked: on reconnecting, on coming to the front, and every few seconds there.
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const POLL_MS = 4000;

// Only `isConnected` is read: Android calls a shop Wi-Fi with no internet unreachable.
export function watchDevice(run) {
  let online = true;
  const onNetwork = ({ isConnected }) => {
    const wasOnline = online;
    online = isConnected !== false;
    if (online !== wasOnline) run({ force: online });
  };
  getNetworkStateAsync().then(onNetwork, () => {});
  const network = addNetworkStateListener(onNetwork);
  const front = AppState.addEventListener('change', (state) => {
    if (state === 'active') run({ force: true });
  });
  const timer = setInterval(() => AppState.currentState !== 'background' && run(), POLL_MS);

  return {
    isOnline: () => online,
    stop() {
      network.remove();
      front?.remove();
      clearInterval(timer);
    },
  };
}
