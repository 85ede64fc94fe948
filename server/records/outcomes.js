// What became of each change, kept so that one sent twice is answered twice and applied once.
import { runCompiled } from '../database/compiled.js';
import { inList, listParameter } from '../database/lists.js';
import { insertRows } from './insertRows.js';

const OUTCOMES = { table: 'outcomes', columns: ['siteId', 'id', 'userId', 'status', 'body'] };

export async function openOutcomes(trx, siteId, changes) {
  const ids = new Set(changes.flatMap(({ id, after = [] }) => after.concat(id)));
  const list = listParameter(trx, [...ids]);
  const rows = await runCompiled(trx, 'outcomes', [siteId, list], () =>
    trx
      .selectFrom('outcomes')
      .select(['id', 'userId', 'status', 'body'])
      .where('siteId', '=', siteId)
      .where(inList(trx, 'id', list)),
  );
  const known = new Map(rows.map((row) => [row.id, row]));
  const fresh = [];
  return {
    get: (id) => known.get(id),
    keep(id, userId, { status, ...answer }) {
      const body = JSON.stringify(answer);
      known.set(id, { userId, status, body });
      fresh.push([siteId, id, userId, status, body]);
    },
    store: () => insertRows(trx, OUTCOMES, fresh),
  };
}
