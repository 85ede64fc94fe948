// Writes this release's sample databases: `node test/samples/make.js`. Run it once for each release.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { migrate } from '../../server/database/migrate.js';
import { openSqlite } from '../../server/database/sqlite.js';
import { siteReader } from '../../server/records/siteReader.js';
import { VERSION } from '../../server/release.js';
import { openDevice } from '../support/device.js';
import { fillShop, validPayload, WRITTEN } from '../support/everyEntity.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { scratchFolder } from '../support/serverProcess.js';
import { openStandIn } from '../support/standIn.js';

const scratch = scratchFolder();
const db = await migrate(openSqlite(path.join(scratch, 'server.sqlite')));
const shop = await openStandIn({ db });
const boss = await shop.signIn('supervisor');
const reader = siteReader(db, boss.user.siteId);
const synced = await fillShop(boss, 'Synced');
for (const [entity, { id }] of Object.entries(synced))
  synced[entity] = await reader.get(entity, id);

const sqlite = openNodeSqlite(path.join(scratch, 'phone.sqlite'));
const phone = await (await openDevice(shop, { sqlite })).signIn(boss);
await phone.sync();
phone.online = false;
const unsent = {};
for (const entity of WRITTEN) {
  const payload = validPayload(entity, unsent, 'Unsent');
  unsent[entity.name] = await phone.save(entity.name, 'create', payload);
}
await phone.save('deposition', 'update', { ...synced.deposition, thicknessMm: 3.4 });
const draft = { key: 'half-typed', value: { point: 'P7', thicknessMm: '3,' } };
await phone.store.drafts.set(draft.key, draft.value);

const contents = {
  synced,
  unsentIds: Object.fromEntries(Object.entries(unsent).map(([name, { id }]) => [name, id])),
  queued: (await phone.counts()).queued,
  draft,
};
await shop.expireSessions();
await Promise.all([shop.close(), sqlite.closeAsync()]);
await db.destroy();

const folder = new URL(`./${VERSION}/`, import.meta.url);
mkdirSync(folder, { recursive: true });
for (const name of ['server.sqlite', 'phone.sqlite']) {
  writeFileSync(new URL(`${name}.gz`, folder), gzipSync(readFileSync(path.join(scratch, name))));
}
writeFileSync(new URL('contents.json', folder), `${JSON.stringify(contents)}\n`);
