// Expo's streaming fetch, which is native code, over Node's own HTTP.
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { phone } from './phone.js';

function replyOf(message) {
  const pieces = message[Symbol.asyncIterator]();
  async function read() {
    const { value } = await pieces.next();
    const piece = value && phone.onPiece ? await phone.onPiece(value) : value;
    return piece ? { value: piece, done: false } : { done: true };
  }
  return {
    status: message.statusCode,
    ok: message.statusCode < 300,
    headers: { get: (name) => message.headers[name] ?? null },
    json: async () => JSON.parse(await text(message)),
    body: { getReader: () => ({ read }) },
  };
}

export const fetching = () => ({
  fetch: (url, { headers, signal }) =>
    new Promise((resolve, reject) => {
      phone.requests.push(`GET ${url.replace(/^http:\/\/[^/]+/, '')}`);
      if (!phone.online) throw new Error('Network Error');
      const request = http.get(url, { headers }, (message) => resolve(replyOf(message)));
      request.on('error', reject);
      signal.addEventListener('abort', () => request.destroy());
    }),
});
