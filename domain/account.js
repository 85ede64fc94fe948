// What a person's account holds, for Sign-in, Setup and the server alike.
import { z } from 'zod';
import { accountWords } from '../locales/accounts.js';
import { LIMITS } from './limits.js';

export const emailSchema = z
  .string(accountWords.badEmail)
  .trim()
  .toLowerCase()
  .max(254, accountWords.badEmail)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: accountWords.badEmail }));

export const nameSchema = z
  .string()
  .trim()
  .max(LIMITS.shortText, accountWords.longName(LIMITS.shortText))
  .regex(/^\P{Cc}*$/u, accountWords.oneLineName);

// Someone with no mailbox is given an address that no mail can reach, since .invalid is reserved.
const NO_MAILBOX = '@no-mailbox.invalid';

export const addressWithNoMailbox = (signInName) => signInName + NO_MAILBOX;

export const hasMailbox = (email) => !email.endsWith(NO_MAILBOX);

/** What a person types beside their code: their address, or the name that stands for one. */
export const signInNameOf = (email) => (hasMailbox(email) ? email : email.split('@')[0]);
