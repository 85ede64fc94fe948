// What an invitation's QR code holds: the server's address, and a person's one-time code.
// It is a link, so a phone's own camera app opens Sign-in. No server is sent what follows the #.
import { emailSchema } from './account.js';

const SHAPE = /^(https?:\/\/[\w.:[\]-]+)\/app\/sign-in#(\d{6})-(\S+)$/;

export const invitationText = ({ address, email, code }) =>
  `${address}/app/sign-in#${code}-${email}`;

/** { address, email, code }, or null for any other text. */
export function readInvitation(text) {
  const [, address, code, email] = SHAPE.exec(text.trim()) ?? [];
  const { data } = emailSchema.safeParse(email);
  return data ? { address: address.toLowerCase(), email: data, code } : null;
}
