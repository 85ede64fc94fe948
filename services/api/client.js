// The server's API for one session: the bearer header, refreshing, and plain errors.
import axios from 'axios';
import { Refusal } from '../../domain/refusal.js';
import { ruleWords } from '../../locales/workflow.js';

const TIMEOUT_MS = 20_000;

// No answer from our server: no network, a time-out, or a captive portal's or proxy's own page.
export class Unreachable extends Error {
  constructor() {
    super(ruleWords.unreachable);
    this.name = 'Unreachable';
  }
}

export function bodyOf({ status, data }) {
  if (data === null || typeof data !== 'object') throw new Unreachable();
  if (status < 300) return data;
  const { code, message, ...extra } = data;
  if (typeof code !== 'string' || typeof message !== 'string') throw new Unreachable();
  throw new Refusal(status, code, message, extra);
}

// Each call answers the body, or throws a Refusal or Unreachable. Without `tokens` it signs nothing.
export function createApi({ serverUrl, tokens, onTokens, onExpired, adapter }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    ...(adapter && { adapter }),
  });
  let refreshing = null;

  const send = (config) =>
    http.request(config).then(bodyOf, () => {
      throw new Unreachable();
    });

  async function refresh() {
    try {
      const data = { refreshToken: tokens.refreshToken };
      const { token, refreshToken } = await send({ method: 'post', url: '/auth/refresh', data });
      if (!token) throw new Unreachable();
      tokens = { token, refreshToken };
      await onTokens?.(tokens);
    } catch (error) {
      if (error.status === 401) await onExpired?.();
      throw error;
    } finally {
      refreshing = null;
    }
  }

  // `call({ serverUrl, headers })` is made again, with a new token, if it is refused with a 401.
  async function signed(call) {
    const tryIt = () => call({ serverUrl, headers: { Authorization: `Bearer ${tokens.token}` } });
    const used = tokens;
    try {
      return await tryIt();
    } catch (error) {
      if (error.status !== 401) throw error;
      // Calls that fail together share one refresh, since a refresh token works once.
      if (used === tokens) await (refreshing ??= refresh());
      return tryIt();
    }
  }

  const request = (config) =>
    tokens ? signed(({ headers }) => send({ ...config, headers })) : send(config);

  return {
    signed,
    get: (url, config) => request({ ...config, method: 'get', url }),
    post: (url, data = {}, config) => request({ ...config, method: 'post', url, data }),
    put: (url, data, config) => request({ ...config, method: 'put', url, data }),
    delete: (url, config) => request({ ...config, method: 'delete', url }),
    signOut: () =>
      send({ method: 'post', url: '/auth/sign-out', data: { refreshToken: tokens.refreshToken } }),
  };
}
