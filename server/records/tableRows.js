// One entity's rows as a page holds them: arrays of cells, as text that the database wrote.
import { layoutOf } from '../../domain/tables/rows.js';
import { runCompiled } from '../database/compiled.js';
import { jsonRows } from '../database/jsonRows.js';

/**
 * `filter` is { shape, values, narrow(query) }, as runCompiled wants them. Answers [] or one
 * { entity, columns, rows }. A phone pays for every cell, so a `long` one leaves out empty columns.
 */
export async function readTable(trx, entity, { shape, values, narrow }, long) {
  const { table, columns: all } = layoutOf(entity);
  const select = async (what, selection) =>
    (
      await runCompiled(trx, `${what} of ${entity} ${shape}`, values, () =>
        narrow(trx.selectFrom(table).select(selection())),
      )
    )[0];
  const used =
    long && (await select('counts', () => (eb) => all.map((name) => eb.fn.count(name).as(name))));
  const columns = used ? all.filter((name) => used[name] > 0) : all;
  if (columns.length === 0) return [];
  const { rows } = await select(columns, () => jsonRows(trx, columns).as('rows'));
  return rows === '[]' ? [] : [{ entity, columns, rows }];
}
