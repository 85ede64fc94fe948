// The demo's welding: its machines, people, batches and procedures, and one job's two layers.
import { addDays } from 'date-fns';
import { dayOf } from '../../utils/dates.js';

const inDays = (days) => dayOf(addDays(new Date(), days));

const HARD_LAYER = {
  code: 'WPS-114',
  ...{ ampsMin: 120, ampsMax: 160, voltsMin: 22, voltsMax: 27, travelMin: 250, travelMax: 400 },
  ...{ preheatMinC: 150, interpassMaxC: 300, gasMin: 14, gasMax: 20 },
  ...{ efficiency: 0.8, heatInputMinKjMm: 0.4, heatInputMaxKjMm: 0.9 },
};
const BUFFER_LAYER = { ...HARD_LAYER, code: 'WPS-102 buffer', ampsMax: 180, interpassMaxC: 250 };
const PENETRANT = {
  procedure: 'PT-03',
  penetrantBatch: '2611-08',
  dwellMin: 20,
  developingMin: 10,
};

export const cleanDp = (timing) => ({
  ...{ area: 'Wear face', indications: false, result: 'accept', timing },
  ...PENETRANT,
});

/** Answers the jobs' `wpsId`, `work`: the entries of each welding stage, and a run under flux. */
export async function stockWelding(desk) {
  const add = async (entity, record) => (await desk.add('supervisor', entity, record)).id;
  await add('shop', { name: 'Demo Roll Services', address: '14 Foundry Road\nEastgate EG4 2LN' });
  const crewOf = async (machine, name, qualificationCode, days) => ({
    machineId: await add('machine', { name: machine }),
    welderId: await add('welder', { name, qualificationCode, qualifiedUntil: inDays(days) }),
  });
  const subArcCrew = await crewOf('Sub-arc lathe 1', 'Welder 07', 'ISO 14732', 12);
  const crew = await crewOf('MIG bay 2', 'Welder 14', 'ISO 9606-1 135', 400);
  const fluxId = await add('consumable', { name: 'Neutral flux', batchNumber: 'F-2248' });
  const bufferWire = await add('consumable', { name: '307 wire 1.2 mm', batchNumber: '00417' });
  const hardWire = await add('consumable', { name: '414N wire 1.2 mm', batchNumber: '58213' });
  const bufferId = await add('wps', BUFFER_LAYER);
  const wpsId = await add('wps', HARD_LAYER);

  const run = { location: 'Wear face', coilStartKg: 15, ...crew };
  const meters = { volts: 24.5, travelMmMin: 320, preheatC: 180, interpassC: 240, gasLMin: 16 };
  const work = {
    welding_line: [
      { ...run, layer: 1, consumableId: bufferWire, weightKg: 3.9, coilEndKg: 10.8 },
      { ...run, layer: 2, consumableId: hardWire, weightKg: 4.1, coilEndKg: 10.6 },
    ],
    wps_readings: [
      { ...meters, layer: 1, ampsA: 145, wpsId: bufferId },
      { ...meters, layer: 2, ampsA: 168 },
    ],
  };
  const subArcRun = {
    ...{ ...subArcCrew, consumableId: hardWire, fluxId, layer: 1, location: 'Barrel' },
    ...{ weightKg: 24.1, coilStartKg: 250, coilEndKg: 225.4 },
  };
  return { wpsId, work, subArcRun };
}
