// The server's settings, from the environment and from settings.env in the data folder.
import path from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { isEveryAddress, isLoopback } from './network/addresses.js';
import { readSettingsFile, settingsFileIn } from './settingsFile.js';
import { SetupError } from './SetupError.js';

const wholeNumber = (least, most) => {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
};
const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const listOf = (pattern, example) =>
  z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(pattern, `must look like ${example}`)))
    .default([]);
// Windows' `set NAME="value"` keeps the quotes, which no file's name there can have.
const place = z.string().overwrite((text) => text.replace(/^"(.*)"$/, '$1'));

const THIS_PC = '127.0.0.1';

const SETTINGS = z.object({
  HOST: z.string().optional(),
  PORT: wholeNumber(0, 65535).default(8080),
  SHOP_NETWORK: z.stringbool({ error: 'must be on or off' }).default(false),
  HTTPS_PORT: wholeNumber(0, 65535).default(8443),
  DATA_DIR: place.default(envPaths('welding-job-tracker', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/name')
    .optional(),
  BACKUP_DIR: place.optional(),
  BACKUP_KEEP: wholeNumber(1, 3650).default(30),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  PUBLIC_URL: address(/^https?$/, 'https://jobs.example.com')
    .refine((url) => URL.parse(url)?.pathname === '/', 'must be an address with no path')
    .optional(),
  TLS_CERT: place.optional(),
  TLS_KEY: place.optional(),
  PLAIN_HTTP: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['proxy', 'trial'], 'must be proxy or trial'))
    .optional(),
  IOS_APP_IDS: listOf(/^[A-Z0-9]{10}\.[\w.-]+$/, 'ABCDE12345.com.example.jobs'),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: listOf(/^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i, 'AB:CD:… (32 pairs)'),
});

const NEEDS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['TLS_CERT', 'TLS_KEY'],
  ['TLS_KEY', 'TLS_CERT'],
  ['IOS_APP_IDS', 'PUBLIC_URL'],
  ['ANDROID_PACKAGE', 'ANDROID_CERT_SHA256'],
  ['ANDROID_CERT_SHA256', 'ANDROID_PACKAGE'],
  ['ANDROID_PACKAGE', 'PUBLIC_URL'],
];

const withoutBlanks = (env) =>
  Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name, String(value ?? '').trim()])
      .filter(([, value]) => value),
  );

/**
 * `host` is where the whole server listens on PORT, or null for nowhere. The shop network's listeners
 * come beside it, on `onlyHost` or else on every local network. A shop that has its own way to
 * phones (a certificate, a proxy or a trial) gets none of them.
 */
function whereToListen({ HOST, SHOP_NETWORK, TLS_CERT, PLAIN_HTTP, PUBLIC_URL }) {
  const host = HOST ?? THIS_PC;
  const isChosen = Boolean(TLS_CERT || PLAIN_HTTP);
  if (!isLoopback(host) && !isChosen && !SHOP_NETWORK) {
    throw new SetupError(
      `HOST=${host} would put sign-ins on the network unencrypted: set SHOP_NETWORK=on, or TLS_CERT ` +
        'and TLS_KEY, or PLAIN_HTTP=proxy behind an HTTPS proxy, or PLAIN_HTTP=trial for a trial.',
    );
  }
  const hasOwnWay = isChosen || (Boolean(PUBLIC_URL) && !SHOP_NETWORK);
  const common = { hasOwnWay, shopNetwork: SHOP_NETWORK };
  if (hasOwnWay || isLoopback(host)) return { ...common, host, onlyHost: HOST };
  const limits = isEveryAddress(host) ? { host: THIS_PC } : { host: null, onlyHost: host };
  // Switched off, the server would not start again.
  return { ...common, ...limits, switchFixedBy: 'HOST' };
}

/** Checks a set of variables. Messages never repeat a value, since some hold passwords. */
export function readSettings(env = {}) {
  const given = withoutBlanks(env);
  const { data, error } = SETTINGS.safeParse(given);
  if (error) throw new SetupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  for (const [name, needed] of NEEDS) {
    if (given[name] && !given[needed]) throw new SetupError(`${name} needs ${needed} as well.`);
  }
  const dataDir = path.resolve(data.DATA_DIR);
  return {
    ...whereToListen(data),
    port: data.PORT,
    httpsPort: data.HTTPS_PORT,
    dataDir,
    databaseFile: path.join(dataDir, 'shop.sqlite'),
    databaseUrl: data.DATABASE_URL,
    backupDir: path.resolve(dataDir, data.BACKUP_DIR ?? 'backups'),
    backupKeep: data.BACKUP_KEEP,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    tls: data.TLS_CERT && {
      cert: path.resolve(dataDir, data.TLS_CERT),
      key: path.resolve(dataDir, data.TLS_KEY),
    },
    plainHttp: data.PLAIN_HTTP,
    iosAppIds: data.IOS_APP_IDS,
    androidPackage: data.ANDROID_PACKAGE,
    androidFingerprints: data.ANDROID_CERT_SHA256.map((print) => print.toUpperCase()),
  };
}

export const settingsFile = (env = process.env) =>
  settingsFileIn(readSettings({ DATA_DIR: env.DATA_DIR }).dataDir);

/** The settings of a real run. The environment wins over the file. */
export function loadSettings(env = process.env) {
  const file = settingsFile(env);
  const saved = readSettingsFile(file);
  const unknown = Object.keys(saved).find((name) => !(name in SETTINGS.shape));
  if (unknown) throw new SetupError(`${file} names ${unknown}, which is not a setting.`);
  if (saved.DATA_DIR) throw new SetupError(`Set DATA_DIR in the environment, not in ${file}.`);
  const given = withoutBlanks(env);
  const settings = readSettings({ ...saved, ...given });
  return given.SHOP_NETWORK ? { ...settings, switchFixedBy: 'SHOP_NETWORK' } : settings;
}
