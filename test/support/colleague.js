// Someone at another device, who reaches the server over HTTP. Tests arrange and check through one.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createApi } from '../../services/api/client.js';

// Its own adapter keeps it online while the phone under test is not.
const adapter = axios.getAdapter('http');

export const publicApiAt = (serverUrl) => createApi({ serverUrl, adapter });

/** `get`, `post`, `put` and `delete` answer the body, or throw the server's Refusal. */
export async function signInColleague(serverUrl, email, code) {
  const { user, token, refreshToken } = await publicApiAt(serverUrl).post('/auth/verify', {
    email,
    code,
  });
  const tokens = { token, refreshToken };
  const api = createApi({ serverUrl, tokens, adapter });
  const add = (url, fields) => api.post(url, { id: randomUUID(), ...fields });
  return {
    ...api,
    user,
    add,
    addJob: (fields) =>
      add('/jobs', { jobNumber: 'J-1001', partDescription: 'Valve body', ...fields }),
    // What a phone keeps once this person has signed in on it.
    kept: { server: serverUrl, user, tokens },
  };
}
