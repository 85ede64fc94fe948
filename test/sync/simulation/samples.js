// Plausible values for each entity. `turn` is { dice, store, job }.
import { spotFields } from '../../../domain/dimensions/readings.js';
import { readSheets } from '../../../domain/dimensions/sheet.js';
import { WORK_STAGES } from '../../../domain/stages.js';
import { heatProcedureSample } from './furnace.js';

const word = ({ dice }) => `w${dice.below(1e9)}`;
const size = ({ dice }, most = 100) => (1 + dice.below(most * 100)) / 100;
const idOf = async ({ dice, store }, entity) => dice.pick(await store.find(entity))?.id;

// Chance alone seldom stocks Setup in time. Only a supervisor's attempt is accepted.
const stocked = async (turn, entity) =>
  (await idOf(turn, entity)) ?? (await turn.save(entity, 'create', SAMPLES[entity](turn))).id;

export const SAMPLES = {
  // Few numbers, so that two phones sometimes choose the same one.
  job: async (turn) => ({
    jobNumber: `J-${turn.dice.below(12)}`,
    partDescription: word(turn),
    wpsId: (await idOf(turn, 'wps')) ?? null,
  }),
  machine: (turn) => ({ name: word(turn), active: turn.dice.chance(85) }),
  welder: (turn) => ({
    name: word(turn),
    qualifiedUntil: turn.dice.pick([null, '2020-01-31', '2040-01-31']),
    active: turn.dice.chance(85),
  }),
  consumable: (turn) => ({ name: 'Wire', batchNumber: word(turn), active: turn.dice.chance(85) }),
  shop: (turn) => ({ name: word(turn), address: word(turn) }),
  wps: (turn) => ({
    code: word(turn),
    ampsMin: 20,
    ampsMax: 20 + size(turn),
    efficiency: size(turn, 1),
    heatInputMaxKjMm: size(turn, 1),
  }),
  checklistTemplate: (turn) => ({ name: word(turn), items: [word(turn)] }),
  gauge: (turn) => ({ name: word(turn), dueOn: turn.dice.pick(['2020-01-31', '2040-01-31']) }),
  planFeature: (turn) => ({
    name: word(turn),
    callout: turn.dice.pick(['50 +10', '50 H7', '2" ±.5']),
    stations: 1 + turn.dice.below(2),
  }),
  dimension: async (turn) => {
    const measuredMm = size(turn);
    if (turn.record) return { measuredMm };
    const phase = turn.dice.pick(['pre', 'post']);
    const { sheet } = await readSheets(turn.store, turn.job.id, phase);
    const spot = turn.dice.pick(sheet.spots);
    const requirement = spot
      ? { ...spotFields(spot, phase), supersedesId: spot.current[0]?.reading.id ?? null }
      : { phase, feature: word(turn), nominalMm: 50, tolPlusMm: 10, tolMinusMm: 0 };
    return { ...requirement, measuredMm, gaugeId: (await idOf(turn, 'gauge')) ?? null };
  },
  dpReport: (turn) => ({
    area: word(turn),
    indications: turn.dice.chance(50),
    result: turn.dice.chance(30) ? 'reject' : 'accept',
    timing: turn.dice.pick([null, 'before_welding', 'final']),
    penetrantBatch: word(turn),
  }),
  weldLine: async (turn) => ({
    layer: 1 + turn.dice.below(99),
    location: word(turn),
    machineId: await stocked(turn, 'machine'),
    welderId: await stocked(turn, 'welder'),
    consumableId: (await idOf(turn, 'consumable')) ?? null,
    weightKg: size(turn),
    coilStartKg: 15,
    coilEndKg: turn.dice.below(16),
  }),
  wpsReading: async (turn) => ({
    layer: 1,
    ampsA: size(turn, 200),
    volts: 24,
    travelMmMin: 300,
    wpsId: turn.dice.chance(50) ? await idOf(turn, 'wps') : undefined,
  }),
  hardness: (turn) => ({ point: word(turn), value: size(turn, 60), scale: 'HRC', least: 30 }),
  deposition: (turn) => ({ point: word(turn), thicknessMm: size(turn, 6), requiredMinMm: 3 }),
  furnace: (turn) => ({ name: word(turn), calibrationDue: '2027-06-30' }),
  heatProcedure: heatProcedureSample,
  heatTreatment: (turn) => ({
    cycle: 'pwht',
    setTempC: size(turn, 700),
    soakMin: 60,
    startAt: '2027-01-05T20:00:00.000Z',
    endAt: '2027-01-06T04:00:00.000Z',
  }),
  dispatchChecklist: (turn) => ({ items: [{ label: word(turn), checked: turn.dice.chance(80) }] }),
  rework: (turn) => ({
    reason: word(turn),
    stage: turn.dice.pick(WORK_STAGES),
    closed: turn.dice.chance(60),
  }),
};
