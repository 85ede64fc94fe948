#!/usr/bin/env node
// The welding-job-tracker command.
import { parseArgs } from 'node:util';
import { COMMANDS } from './commands.js';
import { isDamage } from './database/sqlite.js';
import { VERSION } from './release.js';
import { loadSettings, settingsFile } from './settings.js';
import { SetupError } from './SetupError.js';

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  ...Object.fromEntries(
    Object.values(COMMANDS)
      .flatMap(({ options = {} }) => Object.keys(options))
      .map((option) => [option, { type: 'string' }]),
  ),
};

const usageOf = (name) => [name, ...COMMANDS[name].takes].join(' ');

const helpOn = (name) =>
  [
    [usageOf(name), COMMANDS[name].does],
    ...Object.entries(COMMANDS[name].options ?? {}).map(([option, [takes, does]]) => [
      `  --${option} ${takes}`,
      does,
    ]),
  ].map(([usage, does]) => `  ${usage.padEnd(27)}${does}`);

const help = () => `Usage: welding-job-tracker [command]

${Object.keys(COMMANDS).flatMap(helpOn).join('\n')}
  --help, --version

Settings come from the environment, or from ${settingsFile()}

  HOST, PORT                 Where to listen (127.0.0.1, 8080)
  SHOP_NETWORK, HTTPS_PORT   "on" serves phones over the server's own HTTPS (off, 8443)
  DATA_DIR                   The folder for the database and settings.env
  PUBLIC_URL                 The address that phones use, under a domain of your own
  TLS_CERT, TLS_KEY          PEM files, for HTTPS under that domain
  PLAIN_HTTP                 "proxy" or "trial", to listen on a network without TLS
  SMTP_URL, MAIL_FROM        The mail server that sends sign-in codes
  BACKUP_DIR, BACKUP_KEEP    Where daily backups go, and how many stay (30)
  DATABASE_URL               A PostgreSQL address, in place of SQLite
  IOS_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_SHA256
                             The phone apps that may use passkeys`;

async function main() {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
    strict: false,
  });
  const [name = 'start', ...given] = positionals;
  if (values.help || name === 'help') return help();
  if (values.version) return VERSION;
  if (!Object.hasOwn(COMMANDS, name))
    throw new SetupError(`There is no command "${name}". See --help.`);
  const { takes, options, run } = COMMANDS[name];
  for (const [option, value] of Object.entries(values)) {
    if (!Object.hasOwn(options ?? {}, option))
      throw new SetupError(`There is no option "${option}". See --help.`);
    if (value === true) throw new SetupError(`--${option} needs a value. See --help.`);
  }
  const needed = takes.filter((argument) => argument.startsWith('<'));
  if (given.length < needed.length || given.length > takes.length) {
    throw new SetupError(`Usage: welding-job-tracker ${usageOf(name)}`);
  }
  return run(loadSettings(), ...given, ...(options ? [values] : []));
}

// Errors from the system or a database carry a code, and a stack would only bury their message.
function explain(error) {
  if (error instanceof SetupError || error.name === 'Refusal') return error.message;
  if (!error.code) return error.stack;
  if (isDamage(error)) {
    return 'The database is damaged. Go back to a backup with "welding-job-tracker restore <file>".';
  }
  return `Could not go on: ${error.message || error.code}`;
}

try {
  const answer = await main();
  if (answer) console.log(answer);
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
