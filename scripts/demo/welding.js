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

/** Answers the jobs' `wpsId`, and `work`: the entries of each welding stage. */
export async function stockWelding(desk) {
  const add = async (entity, ...records) => (await desk.add('supervisor', entity, ...records)).id;
  await add('shop', { name: 'Demo Roll Services', address: '14 Foundry Road\nEastgate EG4 2LN' });
  const crew = {
    machineId: await add('machine', { name: 'Sub-arc lathe 1' }, { name: 'MIG bay 2' }),
    welderId: await add(
      'welder',
      { name: 'Welder 07', qualificationCode: 'ISO 14732', qualifiedUntil: inDays(12) },
      { name: 'Welder 14', qualificationCode: 'ISO 9606-1 135', qualifiedUntil: inDays(400) },
    ),
  };
  await add('consumable', { name: 'Neutral flux', batchNumber: 'F-2248' });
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
  return { wpsId, work };
}
