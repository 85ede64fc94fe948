// Hooks that turn a caller away before the request's body is read.
import DataLoader from 'dataloader';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { sessionEnded, usersOfTokens } from './sessions.js';

export const tokenOf = ({ headers }) => /^Bearer (\S+)$/i.exec(headers.authorization)?.[1];

export function requireSession(db) {
  // Requests that arrive together share a query. Nothing is kept, so a sign-out applies at once.
  const users = new DataLoader((tokens) => usersOfTokens(db, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return async (request) => {
    const token = tokenOf(request);
    request.user = token && (await users.load(token));
    if (!request.user) throw sessionEnded();
  };
}

export async function requireRole({ user }) {
  if (!user.role) throw new Refusal(403, 'no_role', accountWords.noRole);
}

export async function requireSupervisor({ user }) {
  if (user.role !== 'supervisor') throw new Refusal(403, 'forbidden', accountWords.supervisorsOnly);
}
