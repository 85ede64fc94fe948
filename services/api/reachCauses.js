// Why a server may be out of reach. No app is told, so the device's network only ranks the causes.
import { isOnThisPc } from './serverAddress.js';

const USUAL = ['otherNetwork', 'mobileData', 'stopped', 'trust'];

/** `likely` is the cause that the device itself shows, if any. It comes first in `causes`. */
export function reachCauses(serverUrl, { isConnected, onMobileData }) {
  if (isOnThisPc(serverUrl)) return { likely: 'stopped', causes: ['stopped'] };
  if (isConnected === false) return { likely: 'noNetwork', causes: ['noNetwork'] };
  if (!onMobileData) return { likely: null, causes: USUAL };
  return { likely: 'mobileData', causes: [...new Set(['mobileData', ...USUAL])] };
}
