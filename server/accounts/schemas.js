// What the account routes take and give.
import { z } from 'zod';
import { ROLES } from '../../domain/roles.js';
import { accountWords } from '../../locales/accounts.js';

export { emailSchema as email, nameSchema as name } from '../../domain/account.js';

/** A code is often pasted with the spaces or the dash that made it easy to read. */
export const code = z
  .string(accountWords.wrongCode)
  .max(40, accountWords.wrongCode)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''));

export const role = z.preprocess((given) => given || null, z.enum(ROLES).nullable());

export const signedInUser = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(ROLES).nullable(),
  siteId: z.string().nullable(),
});

export const listedUser = signedInUser.extend({ version: z.int() });

export const session = z.object({
  token: z.string(),
  refreshToken: z.string(),
  user: signedInUser,
});

export const refreshBody = z.object({ refreshToken: z.string().max(200) });

// Users' ids are uuids and passkeys' ids are base64url.
const id = z.string().regex(/^[\w-]{1,1400}$/);

export const idParams = z.object({ id });

/** What an authenticator answers, and what it is asked. The WebAuthn library checks the rest. */
export const webauthnAnswer = z.looseObject({ id, response: z.looseObject({}) });
export const webauthnOptions = z.looseObject({ challenge: z.string() });

/** Route options that check a request and put it in the OpenAPI description. */
export const routesTagged = (tag, shared) => (summary, answer, parts) => ({
  schema: { tags: [tag], summary, response: { 200: answer }, ...shared, ...parts },
});

export const done = z.object({});
