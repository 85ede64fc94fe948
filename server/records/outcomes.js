// What became of each change, kept so that one sent twice is answered twice and applied once.
// Its id and status stay for good. The saved record, which is most of the bulk, does not.
import { runCompiled } from '../database/compiled.js';
import { inList, listParameter } from '../database/lists.js';
import { insertRows } from './insertRows.js';

const RECORD_KEPT_MS = 30 * 24 * 60 * 60 * 1000;
const TRIMMED_AT_ONCE = 2000;

const OUTCOMES = {
  table: 'outcomes',
  columns: ['siteId', 'id', 'userId', 'status', 'body', 'bodySince'],
};

function readOutcomes(trx, siteId, ids) {
  const list = listParameter(trx, ids);
  return runCompiled(trx, 'outcomes', [siteId, list], () =>
    trx
      .selectFrom('outcomes')
      .select(['id', 'userId', 'status', 'body'])
      .where('siteId', '=', siteId)
      .where(inList(trx, 'id', list)),
  );
}

export const appliedAmong = async (trx, siteId, ids) =>
  (await readOutcomes(trx, siteId, ids)).filter(({ status }) => status < 300).map(({ id }) => id);

export async function openOutcomes(trx, siteId, changes, now) {
  const ids = new Set(changes.flatMap(({ id, after = [] }) => after.concat(id)));
  const rows = await readOutcomes(trx, siteId, [...ids]);
  const known = new Map(rows.map((row) => [row.id, row]));
  const fresh = [];
  return {
    get: (id) => known.get(id),
    /** A `brief` caller was never told the record, so there is none to repeat. */
    keep(id, userId, { status, ...answer }, brief) {
      const body = brief && answer.record ? null : JSON.stringify(answer);
      known.set(id, { userId, status, body });
      fresh.push([siteId, id, userId, status, body, body && answer.record ? now : null]);
    },
    store: () => insertRows(trx, OUTCOMES, fresh),
  };
}

export function trimOutcomes(trx, siteId, now) {
  const old = trx
    .selectFrom('outcomes')
    .select('id')
    .where('siteId', '=', siteId)
    .where('bodySince', '<', now - RECORD_KEPT_MS)
    .limit(TRIMMED_AT_ONCE);
  return trx
    .updateTable('outcomes')
    .set({ body: null, bodySince: null })
    .where('siteId', '=', siteId)
    .where('id', 'in', old)
    .execute();
}
