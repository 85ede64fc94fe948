// Turns a typed server address into one that is known to answer.
import { ruleWords } from '../../locales/workflow.js';
import { createApi } from './client.js';

// People paste the web app's address, or leave the scheme off. Plain HTTP must be asked for.
export function tidyAddress(typed) {
  const [, scheme = 'https://', host] = /^(https?:\/\/)?([^/?#]*)/i.exec(typed.replace(/\s/g, ''));
  return (scheme + host).toLowerCase();
}

export async function checkAddress(typed) {
  const serverUrl = tidyAddress(typed);
  const health = await createApi({ serverUrl })
    .get('/health', { timeout: 8000 })
    // A server with a full disk refuses, but still says what it is.
    .catch((error) => error.extra);
  if (health?.product !== 'welding-job-tracker') throw new Error(ruleWords.notOurServer);
  return serverUrl;
}
