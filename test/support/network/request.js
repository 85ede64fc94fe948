// One request to a server at a known address, trusting only the root that is given.
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

/** Answers { status, headers, body, certificate }, or { error } with the cause of a failure. */
export async function request(url, { address = '127.0.0.1', root, token, json, method } = {}) {
  const outgoing = (url.startsWith('https') ? https : http).request(url, {
    method,
    agent: false,
    ca: root,
    lookup: (_name, _options, done) => done(null, [{ address, family: 4 }]),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && { 'content-type': 'application/json' }),
    },
  });
  try {
    const [reply] = await once(outgoing.end(json && JSON.stringify(json)), 'response');
    const { statusCode: status, headers, socket } = reply;
    const certificate = socket.getPeerX509Certificate?.().toString();
    const body = await text(reply);
    const isJson = headers['content-type']?.includes('json');
    return { status, headers, certificate, body: isJson ? JSON.parse(body) : body };
  } catch (error) {
    return { error: `${error.code}: ${error.message}` };
  }
}
