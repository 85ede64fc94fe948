// What the server prints once it is listening: where it is, and how to sign in.
import { backupsIn } from './backups/folder.js';
import { isEveryAddress, originAt } from './network/addresses.js';

function originOf({ publicUrl, tls, host }, port) {
  const name = isEveryAddress(host) ? 'localhost' : host;
  return publicUrl ?? originAt(tls ? 'https' : 'http', name, port);
}

function howToSignIn({ smtpUrl }, isNew) {
  if (isNew) {
    return 'Open it and enter your e-mail address. Your code appears here, and the first person to sign in becomes supervisor.';
  }
  return `Sign in with your e-mail address. Codes ${smtpUrl ? 'go by e-mail' : 'appear here, since SMTP_URL is not set'}.`;
}

function aboutPhones({ shopNetwork }, network) {
  if (network) return network.news ?? 'To put it on phones, sign in and open Setup > Phones.';
  return shopNetwork && 'SHOP_NETWORK is not used, since TLS_CERT or PLAIN_HTTP is set.';
}

export async function greeting(settings, { port, isNew, network }) {
  const { databaseUrl, dataDir, backupDir, plainHttp, tls, host } = settings;
  return [
    `Welding Job Tracker is running at ${host ? originOf(settings, port) : network.origin()}/app/`,
    howToSignIn(settings, isNew),
    aboutPhones(settings, network),
    `Records are kept in ${databaseUrl ? 'PostgreSQL' : dataDir}.`,
    isNew &&
      !databaseUrl &&
      (await backupsIn(settings)).length > 0 &&
      `This shop is empty, but ${backupDir} holds backups. To go back to one, stop the server and use "restore".`,
    plainHttp === 'trial' &&
      !tls &&
      'This trial is unencrypted: anyone on the network can read its traffic. Keep real records out of it.',
  ].filter(Boolean);
}
