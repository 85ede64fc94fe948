// Sends sign-in codes through the shop's SMTP server, and remembers how that last went.
import nodemailer from 'nodemailer';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { stateWords as words } from '../../locales/server.js';
import { CODE_MINUTES } from './codes.js';

// Shorter than the app's own time-out, so that the person is told what went wrong.
const PATIENCE = 7000;
const SHOWN_ONLY_BY_SENDING = ['EENVELOPE', 'EMESSAGE'];

// The mail server's own words may name someone of another site, so they go only to the console.
const problemOf = ({ code }) => words.mailFaults[code] ?? words.mailUnreachable;

/** Null when no mail server is set. */
export function openMail({ smtpUrl, mailFrom }, output) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  let tried = false;
  let failure = null;
  // By site. A refused address is the business of its own supervisor, and a stranger's of nobody.
  const refused = new Map();

  function noteWorking(siteId) {
    [tried, failure] = [true, null];
    refused.delete(siteId);
  }

  return {
    state: (siteId) => ({
      tried,
      problem: failure ? problemOf(failure) : (refused.get(siteId) ?? null),
    }),

    async sendCode({ email, siteId }, code) {
      try {
        await transport.sendMail({
          from: mailFrom,
          to: { name: '', address: email },
          subject: accountWords.mailSubject,
          text: accountWords.mailText(code, CODE_MINUTES),
        });
        noteWorking(siteId);
      } catch (error) {
        output.error(`Could not mail a sign-in code to ${email}: ${error.message}`);
        if (error.command === 'RCPT TO') refused.set(siteId, words.addressRefused(email));
        else failure = error;
        throw new Refusal(502, 'mail_failed', accountWords.mailFailed);
      }
    },

    /** Signs in to the mail server, and sends nothing. */
    async check(siteId) {
      try {
        await transport.verify();
        if (!SHOWN_ONLY_BY_SENDING.includes(failure?.code)) noteWorking(siteId);
      } catch (error) {
        output.error(`The mail server cannot be used: ${error.message}`);
        failure = error;
      }
    },
  };
}
