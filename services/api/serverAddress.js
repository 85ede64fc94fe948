// Turns a typed server address into one that is known to answer.
import { ruleWords } from '../../locales/workflow.js';
import { createApi } from './client.js';

// People paste the web app's address, or leave the scheme off. Plain HTTP must be asked for.
export function tidyAddress(typed) {
  const [, scheme = 'https://', host] = /^(https?:\/\/)?([^/?#]*)/i.exec(typed.replace(/\s/g, ''));
  return (scheme + host).toLowerCase();
}

export const isOnThisPc = (serverUrl) =>
  /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|$)/.test(serverUrl);

const healthOf = (serverUrl) =>
  createApi({ serverUrl })
    .get('/health', { timeout: 8000 })
    // A server with a full disk refuses, but still says what it is.
    .catch((error) => error.extra ?? Promise.reject(error));

/** A phone that cannot find the server's name has it by number, and a desk by localhost. */
export async function isSameServer(serverUrl, address) {
  if (!serverUrl) return false;
  if (tidyAddress(serverUrl) === address) return true;
  const health = await healthOf(serverUrl).catch(() => null);
  return Boolean(health?.address) && tidyAddress(health.address) === address;
}

export async function checkAddress(typed) {
  const serverUrl = tidyAddress(typed);
  const health = await healthOf(serverUrl).catch(() => null);
  if (health?.product !== 'welding-job-tracker') throw new Error(ruleWords.notOurServer);
  return serverUrl;
}
