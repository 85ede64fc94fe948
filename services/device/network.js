// What the device can tell of its own network.
import { getNetworkStateAsync } from 'expo-network';

export async function readNetwork() {
  const { isConnected, type } = await getNetworkStateAsync().catch(() => ({}));
  // expo-network names no type in a browser, but Chrome on Android does.
  const onMobileData = type === 'CELLULAR' || globalThis.navigator?.connection?.type === 'cellular';
  return { isConnected, onMobileData };
}
