// Someone at another device, who reaches the server over HTTP. Tests arrange and check through one.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createApi } from '../../services/api/client.js';
import { recordsOf } from './quickChanges.js';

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

  // Answers with the records. Any refusal throws.
  async function send(changes) {
    const { results } = await api.post('/changes', {
      changes: changes.map((change) => ({ id: randomUUID(), ...change })),
    });
    return recordsOf(results);
  }

  return {
    ...api,
    user,
    add,
    send,
    addJob: (fields) =>
      add('/jobs', { jobNumber: 'J-1001', partDescription: 'Valve body', ...fields }),
    // What a phone keeps once this person has signed in on it.
    kept: { server: serverUrl, user, tokens },
  };
}
