// One site's records, as the rules read them.
import { layoutOf, toCell } from '../../domain/tables/rows.js';
import { runCompiled } from '../database/compiled.js';
import { inList, listParameter } from '../database/lists.js';

const countAll = (eb) => eb.fn.countAll().as('count');

const SELECTIONS = {
  whole: (query, { columns }) => query.select(columns),
  light: (query, { lightColumns }) => query.select(lightColumns),
  count: (query) => query.select(countAll),
  countByJob: (query) => query.select(['jobId', countAll]).groupBy('jobId'),
};

export function siteReader(db, siteId) {
  // [column, operator, value]
  function testOf([name, wanted]) {
    if (wanted === null) return [name, 'is', null];
    if (!Array.isArray(wanted)) return [name, '=', toCell(wanted)];
    return [name, 'in', listParameter(db, wanted.map(toCell))];
  }

  const narrow = (query, [name, is, value]) =>
    is === 'in' ? query.where(inList(db, name, value)) : query.where(name, is, value);

  function select(selection, entity, ownTests) {
    const layout = layoutOf(entity);
    const tests = [['siteId', '=', siteId], ...ownTests];
    const build = () =>
      tests.reduce(narrow, SELECTIONS[selection](db.selectFrom(layout.table), layout));
    const shape = tests.reduce((text, [name, is]) => `${text} ${name} ${is}`, selection + entity);
    const values = tests.filter(([, is]) => is !== 'is').map(([, , value]) => value);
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
    async countByJob(entity, jobIds) {
      const rows = await select('countByJob', entity, testsOf({ jobId: jobIds }));
      return new Map(rows.map(({ jobId, count }) => [jobId, count]));
    },
    changed: (entity, after, upTo) =>
      read('whole', entity, [
        ['seq', '>', after],
        ['seq', '<=', upTo],
      ]),
  };
}
