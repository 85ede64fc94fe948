// Gets a sign-in code to its owner: through the shop's SMTP server, or on the server's console.
import nodemailer from 'nodemailer';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { CODE_MINUTES } from './codes.js';

// Shorter than the app's own time-out, so that the person is told what went wrong.
const PATIENCE = 7000;

export function codeDelivery({ smtpUrl, mailFrom }, output) {
  const transport =
    smtpUrl &&
    nodemailer.createTransport({
      url: smtpUrl,
      connectionTimeout: PATIENCE,
      greetingTimeout: PATIENCE,
      socketTimeout: PATIENCE,
    });

  return async function deliver({ email, code, consoleOnly }) {
    if (consoleOnly || !transport) {
      output.log(accountWords.consoleCode(email, code));
      return 'console';
    }
    try {
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        subject: accountWords.mailSubject,
        text: accountWords.mailText(code, CODE_MINUTES),
      });
      return 'mail';
    } catch (error) {
      output.error(`Could not mail a sign-in code to ${email}: ${error.message}`);
      throw new Refusal(502, 'mail_failed', accountWords.mailFailed);
    }
  };
}
