// A sheet for every entity. One that is added to the descriptions needs nothing here.
//
// owner    { entity, key } of the job or load under which its rows are listed
// dated    the column that a span of dates is held against; without one, rows follow their owner
// fill(records, site)  adds to a page's records what other tables know of them
import { setImmediate as giveWay } from 'node:timers/promises';
import { hasMailbox } from '../../domain/account.js';
import { ENTITIES, ENTRY_ENTITIES } from '../../domain/entities/index.js';
import { inOrder } from '../../domain/order.js';
import { sheetNames } from '../../locales/workbook.js';
import { columnsFor } from './columns.js';
import { summaryOf } from './heatColumns.js';
import { HISTORY_COLUMNS } from './historyColumns.js';
import { spelledOut } from './values.js';

// A closed job's names stand in its own rows.
export const NO_SHEET = ['keptNames'];

const idsOf = (records, key = 'id') => [...new Set(records.map((record) => record[key]))];

async function markReplaced(readings, { db, siteId }) {
  const later = await db
    .selectFrom('dimensions')
    .select('supersedesId')
    .where('siteId', '=', siteId)
    .where('jobId', 'in', idsOf(readings, 'jobId'))
    .where('supersedesId', 'is not', null)
    .execute();
  const replaced = new Set(idsOf(later, 'supersedesId'));
  for (const reading of readings) reading.replaced = replaced.has(reading.id);
}

async function addJobNumbers(loads, { reader }) {
  const entries = await reader.find('heatTreatment', { loadId: idsOf(loads) });
  const jobs = await reader.find('job', { id: idsOf(entries, 'jobId') });
  const numbers = new Map(jobs.map(({ id, jobNumber }) => [id, jobNumber]));
  for (const load of loads) {
    const inLoad = entries.filter(({ loadId }) => loadId === load.id);
    const listed = inOrder('heatTreatment', inLoad).map(({ jobId }) => numbers.get(jobId));
    load.jobNumbers = listed.join(', ');
  }
}

// One at a time, since a batch may run to megabytes.
async function addSummaries(batches, { reader, clock }) {
  for (const batch of batches.filter(({ chart }) => !chart)) {
    batch.summary = summaryOf(await reader.get('heatBatch', batch.id), clock);
    await giveWay();
  }
}

// Nothing else of an account is read.
async function addAccounts(people, { db, siteId }) {
  const users = db.selectFrom('users').select(['id', 'email', 'role']).where('siteId', '=', siteId);
  for (const { id, email, role } of await users.where('id', 'in', idsOf(people)).execute()) {
    const person = people.find((each) => each.id === id);
    Object.assign(person, { role, email: hasMailbox(email) ? email : null });
  }
}

const PARTICULAR = {
  job: { dated: 'createdAt' },
  historyEvent: { dated: 'at' },
  setupEvent: { dated: 'at' },
  dimension: { dated: 'measuredOn', fill: markReplaced },
  planFeature: {
    inOrder: (name, plan) => inOrder(name, plan).sort((a, b) => a.position - b.position),
  },
  weldLine: { dated: 'loggedAt' },
  heatTreatment: { dated: 'startAt' },
  heatLoad: { dated: 'startAt', fill: addJobNumbers },
  heatBatch: { owner: { entity: 'heatLoad', key: 'loadId' }, fill: addSummaries },
  // It is ticked over days, so it belongs to its job and to no date.
  dispatchChecklist: { dated: null },
  person: { fill: addAccounts },
};

// The order of `sheetNames`, and then any that it lacks.
export const SHEETS = [...new Set([...Object.keys(sheetNames), ...ENTITIES.keys()])]
  .filter((name) => !NO_SHEET.includes(name))
  .map((name) => ENTITIES.get(name))
  .map((entity) => ({
    entity,
    name: sheetNames[entity.name] ?? entity.label ?? spelledOut(entity.name),
    columns: columnsFor(entity, HISTORY_COLUMNS[entity.name]),
    owner: entity.belongsTo === 'job' ? { entity: 'job', key: 'jobId' } : null,
    dated: ENTRY_ENTITIES.includes(entity) ? 'createdAt' : null,
    inOrder,
    ...PARTICULAR[entity.name],
  }));
