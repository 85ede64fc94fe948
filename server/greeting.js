// What the server prints once it is listening: where it is, and how to sign in.
import { isIPv6 } from 'node:net';
import { backupsIn } from './backups/folder.js';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

function originOf({ publicUrl, tls, host }, port) {
  const name = EVERY_ADDRESS.includes(host) ? 'localhost' : host;
  return publicUrl ?? `${tls ? 'https' : 'http'}://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

function howToSignIn({ smtpUrl }, isNew) {
  if (isNew) {
    return 'Open it and enter your e-mail address. Your code appears here, and the first person to sign in becomes supervisor.';
  }
  return `Sign in with your e-mail address. Codes ${smtpUrl ? 'go by e-mail' : 'appear here, since SMTP_URL is not set'}.`;
}

export function greeting(settings, { port, isNew }) {
  const { databaseUrl, dataDir, backupDir, plainHttp, tls } = settings;
  return [
    `Welding Job Tracker is running at ${originOf(settings, port)}/app/`,
    howToSignIn(settings, isNew),
    `Records are kept in ${databaseUrl ? 'PostgreSQL' : dataDir}.`,
    isNew &&
      !databaseUrl &&
      backupsIn(settings).length > 0 &&
      `This shop is empty, but ${backupDir} holds backups. To go back to one, stop the server and use "restore".`,
    plainHttp === 'trial' &&
      !tls &&
      'This trial is unencrypted: anyone on the network can read its traffic. Keep real records out of it.',
  ].filter(Boolean);
}
