// Puts each part of the server's state into words, with those that need attention first.
import { phonesWords, serverStateWords as words } from '../../locales/serverSetup.js';
import { showDay, showWhen } from '../../utils/dates.js';

const [MB, GB] = [2 ** 20, 2 ** 30];

const showSize = (bytes) =>
  bytes < 2 * GB
    ? words.megabytes(Math.floor(bytes / MB))
    : words.gigabytes(Math.floor(bytes / GB));

function backupPart(backup) {
  if (!backup) return { value: words.noBackups, notes: [words.onPostgres] };
  const { lastAt, sameDisk, folder } = backup;
  return {
    value: lastAt ? showWhen(lastAt) : words.noBackup,
    inUse: Boolean(lastAt),
    warning: sameDisk && { title: words.sameDisk, message: words.sameDiskHelp },
    notes: [...(sameDisk === false ? [words.otherDisk] : []), words.folder(folder)],
  };
}

const diskPart = ({ freeBytes, totalBytes }) =>
  freeBytes === null
    ? { value: words.notMeasured }
    : { value: words.freeOf(showSize(freeBytes), showSize(totalBytes)), inUse: true };

function mailPart(mail) {
  if (!mail) return { value: words.noMail, notes: [words.noMailHelp] };
  if (mail.problem) return { value: words.mailFails };
  return { value: mail.tried ? words.mailWorks : words.mailUntried, inUse: mail.tried };
}

function certificatePart(certificate) {
  const link = { title: phonesWords.title, to: '/phones' };
  if (!certificate?.expiresAt)
    return { value: words.noCertificate, notes: [words.noCertificateHelp], link };
  const until = words.until(showDay(certificate.expiresAt));
  return certificate.renewsItself
    ? { value: words.renewsItself, notes: [until], inUse: true, link }
    : { value: until, inUse: true, link };
}

const PARTS = [
  ['backup', 'archive-outline', backupPart],
  ['disk', 'server-outline', diskPart],
  ['mail', 'mail-outline', mailPart],
  ['certificate', 'lock-closed-outline', certificatePart],
];

export const serverParts = (state) =>
  PARTS.map(([name, icon, describe]) => ({
    icon,
    title: words[name],
    notes: [],
    problem: state[name]?.problem,
    ...describe(state[name]),
  })).sort((a, b) => Boolean(b.problem) - Boolean(a.problem));
