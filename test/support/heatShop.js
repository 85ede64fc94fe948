// A shop with a procedure, a furnace and two jobs, for tests of furnace cycles.
import { randomUUID } from 'node:crypto';
import { editOfLoad, roundInto, startOfCycle } from '../../domain/heat/changes.js';
import { GOOD, PWHT, START, minutesIn } from './cycles.js';

export const isoAt = (minutes, start = START) => new Date(minutesIn(minutes, start)).toISOString();

/** The changes that a supervisor sends to set it up, and the ids in them. */
export function heatShop(jobNumbers = ['J-1001', 'J-1002']) {
  const procedure = { id: randomUUID(), version: 1, name: 'PWHT-01', cycle: 'pwht', ...PWHT };
  const furnace = { id: randomUUID(), name: 'Furnace 2', calibrationDue: '2099-01-01' };
  const jobs = jobNumbers.map((jobNumber) => ({
    id: randomUUID(),
    jobNumber,
    partDescription: 'Crusher shaft',
  }));
  const create = (entity) => (payload) => ({ entity, op: 'create', payload });
  const changes = [
    create('heatProcedure')(procedure),
    create('furnace')(furnace),
    ...jobs.map(create('job')),
  ];
  const jobIds = jobs.map(({ id }) => id);
  const loadId = randomUUID();
  const load = { id: loadId, furnaceId: furnace.id, setTempC: 610, thermocouples: ['TC1', 'TC2'] };
  return {
    procedure,
    furnace,
    jobIds,
    loadId,
    changes,
    start: (start = START) =>
      startOfCycle({ ...load, startAt: isoAt(0, start) }, procedure, jobIds),
    /** Half-hourly rounds, one change each. */
    rounds: (second = GOOD, start = START) =>
      GOOD.map((TC1, at) => roundInto(loadId, minutesIn(at * 30, start), { TC1, TC2: second[at] })),
    end: (start = START) => editOfLoad({ id: loadId, version: 1 }, { endAt: isoAt(400, start) }),
  };
}
