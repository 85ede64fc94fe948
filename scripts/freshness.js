// Redoes a slow step only when the files that it is made from have changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './shell.js';

function filesUnder(source) {
  const stats = statSync(path.join(ROOT, source), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [source] : [];
  return readdirSync(path.join(ROOT, source)).flatMap((name) => filesUnder(`${source}/${name}`));
}

export function whenStale({ sources, stamp, salt = '' }, redo) {
  const hash = createHash('sha256').update(salt);
  for (const file of sources.flatMap(filesUnder).sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  const fingerprint = hash.digest('hex');
  const stampFile = path.join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) return;
  redo();
  writeFileSync(stampFile, fingerprint);
}
