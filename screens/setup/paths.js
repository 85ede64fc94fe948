// Addresses of Setup's screens.
const withParams = (path, params) => (params ? `${path}?${new URLSearchParams(params)}` : path);

export const listPath = (entity) => `/setup-list/${entity}`;

export const recordPath = (entity, id = 'new', params) =>
  withParams(`${listPath(entity)}/${encodeURIComponent(id)}`, params);

/** With `{ kind, id }`, both open on that record. */
export const usedOnPath = (about) => withParams('/used-on', about);
export const historyPath = (about) => withParams('/setup-history', about);
