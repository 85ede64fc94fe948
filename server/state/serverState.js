// What a supervisor is shown of the server. It says nothing of any other site.
import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';
import { stateWords as words } from '../../locales/server.js';
import { VERSION } from '../release.js';

const WARN_DAYS_BEFORE_EXPIRY = 14;

const part = (shape) => z.object({ ...shape, problem: z.string().nullable() });
const instant = z.string().nullable();

export const stateShape = z.object({
  version: z.string(),
  backup: part({ lastAt: instant, sameDisk: z.boolean().nullable(), folder: z.string() })
    .nullable()
    .describe('Null on PostgreSQL, which the server does not back up'),
  disk: part({ freeBytes: z.number().nullable(), totalBytes: z.number().nullable() }),
  mail: part({ tried: z.boolean() }).nullable().describe('Null with no mail server'),
  certificate: part({ renewsItself: z.boolean(), expiresAt: instant })
    .nullable()
    .describe('Null where the server does no HTTPS itself'),
});

function certificateState({ network, ownCertificateEnds: ends }) {
  if (network?.on) {
    const { expiresAt, problem } = network;
    return { renewsItself: true, expiresAt: expiresAt?.toISOString() ?? null, problem };
  }
  if (!ends) return null;
  const isEnding = differenceInDays(ends, Date.now()) < WARN_DAYS_BEFORE_EXPIRY;
  const problem = ends < Date.now() ? words.certificateEnded : words.certificateEnding;
  return { renewsItself: false, expiresAt: ends.toISOString(), problem: isEnding ? problem : null };
}

export async function serverState(app, siteId) {
  const { level, ...room } = await app.disk.state();
  return {
    version: VERSION,
    backup: app.backups && { ...app.backups.state, folder: app.settings.backupDir },
    disk: { ...room, problem: words.disk[level] ?? null },
    mail: app.mail?.state(siteId) ?? null,
    certificate: certificateState(app),
  };
}
