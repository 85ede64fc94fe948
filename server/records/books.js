// One site's records, as the rules read them.
import { layoutOf, toCell } from '../../domain/tables/rows.js';
import { runCompiled } from '../database/compiled.js';

// [column, operator, value], with a list of values for "in".
function testOf([name, wanted]) {
  if (wanted === null) return [name, 'is', null];
  if (!Array.isArray(wanted)) return [name, '=', toCell(wanted)];
  return [name, 'in', wanted.length > 0 ? wanted.map(toCell) : [null]];
}

const SELECTIONS = {
  whole: ({ columns }) => columns,
  light: ({ lightColumns }) => lightColumns,
  count: () => (eb) => eb.fn.countAll().as('count'),
};

export function siteBooks(db, siteId) {
  function select(selection, entity, ownTests) {
    const layout = layoutOf(entity);
    const tests = [['siteId', '=', siteId], ...ownTests];
    const build = () =>
      tests.reduce(
        (query, test) => query.where(...test),
        db.selectFrom(layout.table).select(SELECTIONS[selection](layout)),
      );
    if (tests.some(([, , value]) => value === null || Array.isArray(value))) {
      return build().execute();
    }
    const shape = tests.reduce((text, [name, is]) => `${text} ${name}${is}`, selection + entity);
    const values = tests.map(([, , value]) => value);
    return runCompiled(db, shape, values, build);
  }

  const read = async (selection, entity, tests) =>
    (await select(selection, entity, tests)).map(layoutOf(entity).toRecord);
  const testsOf = (where = {}) => Object.entries(where).map(testOf);

  return {
    get: async (entity, id) => (await read('whole', entity, testsOf({ id })))[0] ?? null,
    find: (entity, where, { bulky } = {}) =>
      read(bulky ? 'whole' : 'light', entity, testsOf(where)),
    count: async (entity, where) => (await select('count', entity, testsOf(where)))[0].count,
    changed: (entity, after, upTo) =>
      read('whole', entity, [
        ['seq', '>', after],
        ['seq', '<=', upTo],
      ]),
  };
}
