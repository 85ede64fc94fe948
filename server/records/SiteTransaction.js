// The writes of one transaction on one site, numbered in sequence and stored together.
import { entityNamed } from '../../domain/entities/index.js';
import { withSharedReads } from '../../domain/rules/sharedReads.js';
import { WriteBuffer } from '../../domain/rules/WriteBuffer.js';
import { layoutOf, toCell } from '../../domain/tables/rows.js';
import { runCompiled } from '../database/compiled.js';
import { epochFor, leaveEpoch } from './epochs.js';
import { siteReader } from './siteReader.js';
import { insertRows } from './insertRows.js';

// A page of the pull is a span of the sequence, so long traces take up more of it.
const BYTES_PER_STEP = 400;

const DELETIONS = {
  table: 'deletions',
  columns: ['siteId', 'seq', 'entity', 'id', 'jobId'],
  key: ['siteId', 'entity', 'id'],
};

function stepsFor({ entity, after }) {
  const bulk = (after && entityNamed(entity).bulky) ?? [];
  const bytes = bulk.reduce((sum, name) => sum + (toCell(after[name])?.length ?? 0), 0);
  return 1 + Math.floor(bytes / BYTES_PER_STEP);
}

const advanceSite = (trx, siteId, steps) =>
  runCompiled(trx, 'advance site', [steps, siteId], () =>
    trx
      .updateTable('sites')
      .set((eb) => ({ seq: eb('seq', '+', steps) }))
      .where('id', '=', siteId)
      .returning(['epoch', 'seq']),
  );

export class SiteTransaction extends WriteBuffer {
  // Locks the site's row first, so that writers take turns and sequence order is commit order.
  static async open(trx, siteId, changes = []) {
    const [site] = await advanceSite(trx, siteId, 0);
    const opened = new SiteTransaction(withSharedReads(siteReader(trx, siteId), changes));
    return Object.assign(opened, { trx, siteId, site, start: { ...site } });
  }

  seqOf = new WeakMap();

  // All the writes of one change share a number, so that no page splits them.
  accept(writes) {
    for (const write of writes) this.site.seq += stepsFor(write);
    for (const write of writes) {
      this.keep(write);
      this.seqOf.set(this.written.get(write.entity).get(write.id), this.site.seq);
    }
  }

  async wasDeleted(entity, id) {
    if (this.written.get(entity)?.has(id)) return true;
    const key = { siteId: this.siteId, entity, id };
    const query = this.trx.selectFrom('deletions').select('id');
    return Boolean(await query.where((eb) => eb.and(key)).executeTakeFirst());
  }

  async store() {
    const { trx, siteId } = this;
    const steps = this.site.seq - this.start.seq;
    if (steps === 0) return;
    this.site.epoch = await epochFor(trx, siteId, this.start);
    const deletions = [];
    for (const [entity, writes] of this.written) {
      const { table, columns, toRow } = layoutOf(entity);
      const rows = { added: [], changed: [] };
      // Setting a column rewrites its index, even to the same value.
      let unchanged = ['jobId'];
      for (const write of writes.values()) {
        const { id, before, after } = write;
        const place = [siteId, this.seqOf.get(write)];
        if (after) {
          (before ? rows.changed : rows.added).push(place.concat(toRow(after)));
          if (before && before.jobId !== after.jobId) unchanged = [];
        } else {
          deletions.push([...place, entity, id, before?.jobId ?? null]);
          await trx.deleteFrom(table).where('siteId', '=', siteId).where('id', '=', id).execute();
        }
      }
      const into = { table, columns: ['siteId', 'seq', ...columns] };
      await insertRows(trx, into, rows.added);
      await insertRows(trx, { ...into, key: ['siteId', 'id'], unchanged }, rows.changed);
    }
    await insertRows(trx, DELETIONS, deletions);
    await advanceSite(trx, siteId, steps);
    leaveEpoch(siteId, this.site);
  }
}
