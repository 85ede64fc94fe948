// Hooks that turn a caller away before the request's body is read.
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { sessionEnded, userOfToken } from './sessions.js';

export async function requireSession(request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
  request.user = token && (await userOfToken(request.server.db, token));
  if (!request.user) throw sessionEnded();
}

export async function requireRole({ user }) {
  if (!user.role) throw new Refusal(403, 'no_role', accountWords.noRole);
}

export async function requireSupervisor({ user }) {
  if (user.role !== 'supervisor') throw new Refusal(403, 'forbidden', accountWords.supervisorsOnly);
}
