// A store whose file is damaged gives up what can still be read, and says what cannot.
import assert from 'node:assert/strict';
import path from 'node:path';
import test from 'node:test';
import { RESCUE_REPORT, rescueStore } from '../../services/store/rescue.js';
import { damage } from '../support/damage.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { scratchFolder } from '../support/serverProcess.js';
import { openSyncFloor } from '../support/syncFloor.js';

const UNSENT = 40;

async function damageAndRescue(t, choose) {
  const { phoneOf, points } = await openSyncFloor(t);
  const file = path.join(scratchFolder(), 'phone.sqlite');
  const phone = await phoneOf('inspector', { sqlite: openNodeSqlite(file) });
  for (let n = 0; n < UNSENT; n += 1) await phone.point(`P${n}`);
  await phone.store.drafts.set('form', { point: 'Half' });
  await damage(phone.sqlite, choose);

  const [damaged, fresh] = [openNodeSqlite(file), openNodeSqlite()];
  await rescueStore(damaged, fresh);
  await damaged.closeAsync();
  const { store } = await phoneOf('inspector', { sqlite: fresh });
  assert.equal(await store.count('job'), 1);
  const report = await store.recall(RESCUE_REPORT);
  return { report, arrived: (await points()).length, draft: await store.drafts.get('form') };
}

test('damage among the records loses nothing', async (t) => {
  assert.deepEqual(await damageAndRescue(t, (pagesOf) => pagesOf('stages')), {
    report: { kept: UNSENT, lost: 0, draftsLost: false },
    arrived: UNSENT,
    draft: { point: 'Half' },
  });
});

test('damage inside the queue loses one page of it, and counts the loss', async (t) => {
  const { report, arrived } = await damageAndRescue(t, (pagesOf) =>
    pagesOf('savedChanges').slice(1, 2),
  );
  assert.ok(report.lost > 0 && report.lost < 10);
  assert.deepEqual([report.kept, arrived], [UNSENT - report.lost, UNSENT - report.lost]);
});

test('a file that cannot be read at all is rebuilt, and the loss is not claimed to be known', async (t) => {
  const { report } = await damageAndRescue(t, () => [1]);
  assert.deepEqual(report, { kept: 0, lost: null, draftsLost: true });
});
