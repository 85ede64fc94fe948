// One site's records, as the rules read them.
import { layoutOf, toCell } from '../../domain/tables/rows.js';

export function siteBooks(db, siteId) {
  function rowsOf(entity, where) {
    let query = db.selectFrom(layoutOf(entity).table).where('siteId', '=', siteId);
    for (const [name, wanted] of Object.entries(where)) {
      if (wanted === null) query = query.where(name, 'is', null);
      else if (!Array.isArray(wanted)) query = query.where(name, '=', toCell(wanted));
      else query = query.where(name, 'in', wanted.length > 0 ? wanted.map(toCell) : [null]);
    }
    return query;
  }

  async function read(entity, query, bulky) {
    const { columns, lightColumns, toRecord } = layoutOf(entity);
    return (await query.select(bulky ? columns : lightColumns).execute()).map(toRecord);
  }

  return {
    get: async (entity, id) => (await read(entity, rowsOf(entity, { id }), true))[0] ?? null,
    find: (entity, where = {}, { bulky } = {}) => read(entity, rowsOf(entity, where), bulky),
    async count(entity, where = {}) {
      const query = rowsOf(entity, where).select((eb) => eb.fn.countAll().as('count'));
      return (await query.executeTakeFirst()).count;
    },
    changed: (entity, after, upTo) =>
      read(entity, rowsOf(entity, {}).where('seq', '>', after).where('seq', '<=', upTo), true),
  };
}
