// What became of each change, kept so that one sent twice is answered twice and applied once.
import { insertRows } from './insertRows.js';

const IDS_PER_QUERY = 5000;
const OUTCOMES = { table: 'outcomes', columns: ['siteId', 'id', 'userId', 'status', 'body'] };

export async function openOutcomes(trx, siteId, changes) {
  const ids = [...new Set(changes.flatMap((change) => [change.id, ...(change.after ?? [])]))];
  const known = new Map();
  for (let at = 0; at < ids.length; at += IDS_PER_QUERY) {
    const rows = await trx
      .selectFrom('outcomes')
      .select(['id', 'userId', 'status', 'body'])
      .where('siteId', '=', siteId)
      .where('id', 'in', ids.slice(at, at + IDS_PER_QUERY))
      .execute();
    for (const row of rows) known.set(row.id, row);
  }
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
