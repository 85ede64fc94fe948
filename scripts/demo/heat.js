// The demo shop's heat treatment: a finished cycle from a recorder, and one running on typed rounds.
import { randomUUID } from 'node:crypto';
import { batchInto, editOfLoad, roundInto, startOfCycle } from '../../domain/heat/changes.js';
import { startingValues } from '../../domain/heat/procedure.js';
import { HOUR, MINUTE } from '../../domain/heat/units.js';

const THERMOCOUPLES = ['TC1', 'TC2', 'TC3'];
const iso = (time) => new Date(time).toISOString();

// Up at 95 °C/h, three hours at 618 °C, down at 110 °C/h. The heavier the section, the later it follows.
function recordedCycle(start) {
  const minutes = Array.from({ length: 391 }, (_, index) => index * 2);
  const setPoint = (at) => Math.min(22 + (at * 95) / 60, 618, 618 - ((at - 556) * 110) / 60);
  const channels = THERMOCOUPLES.map((name, index) => {
    let part = 22;
    const values = minutes.map((at) => {
      part += (setPoint(at) - index * 4 - part) / (4 + index * 4);
      return Number((part + Math.sin(at / 7 + index * 2)).toFixed(1));
    });
    return { name, values };
  });
  return { times: minutes.map((at) => start + at * MINUTE), channels };
}

/**
 * Changes, without their ids, in three lists: `setup` for a supervisor to send first, then
 * `finished` and `running` for an inspector. The finished cycle passes, and ended 17 hours ago.
 */
export function demoHeat({ finishedJobIds, runningJobIds, now = Date.now() }) {
  const hour = Math.floor(now / (HOUR / 2)) * (HOUR / 2);
  const furnace = {
    id: randomUUID(),
    name: 'Bogie hearth 1',
    calibrationDue: iso(now + 2400 * HOUR).slice(0, 10),
  };
  const limits = { ...startingValues(50), soakHighC: 650, maxSpreadC: 83 };
  const procedure = {
    id: randomUUID(),
    version: 1,
    name: 'PWHT carbon steel, 50 mm',
    cycle: 'pwht',
    ...limits,
  };
  function begin(start, jobIds) {
    const load = {
      id: randomUUID(),
      furnaceId: furnace.id,
      setTempC: 620,
      thermocouples: THERMOCOUPLES,
    };
    return [load.id, startOfCycle({ ...load, startAt: iso(start) }, procedure, jobIds)];
  }

  const [finishedId, finished] = begin(hour - 30 * HOUR, finishedJobIds);
  finished.push(
    batchInto(finishedId, { kind: 'pasted', readings: recordedCycle(hour - 30 * HOUR) }),
    editOfLoad({ id: finishedId, version: 1 }, { endAt: iso(hour - 17 * HOUR) }),
  );

  const rounds = [120, 215, 310, 404, 498, 580, 612, 618];
  const start = hour - (rounds.length - 1) * HOUR;
  const [runningId, running] = begin(start, runningJobIds);
  rounds.forEach((value, at) => {
    const lag = at < 6 ? 11 : 4;
    running.push(
      roundInto(runningId, start + at * HOUR, {
        TC1: value,
        TC2: value - lag,
        TC3: value - 2 * lag,
      }),
    );
  });

  const create = (entity, payload) => ({ entity, op: 'create', payload });
  return {
    setup: [create('furnace', furnace), create('heatProcedure', procedure)],
    finished,
    running,
  };
}
