// A caster roll's whole story, for printing: 200 sizes, a DP reject, two cycles and a shared load.
import { randomUUID } from 'node:crypto';
import { readPlanRows } from '../../domain/dimensions/planRows.js';
import { readMeasured, spotFields, traceFields } from '../../domain/dimensions/readings.js';
import { measuringSheet } from '../../domain/dimensions/sheet.js';
import { batchInto, editOfLoad, roundInto, startOfCycle } from '../../domain/heat/changes.js';
import { HOUR, MINUTE } from '../../domain/heat/units.js';
import { firstChecklist } from '../../locales/fields.js';
import { GOOD, PWHT } from './cycles.js';

const BEGUN = Date.parse('2026-09-14T06:30:00Z');
const iso = (time) => new Date(time).toISOString();
const create = (entity, payload) => ({ entity, op: 'create', payload });
const withId = (record) => ({ id: randomUUID(), ...record });

const PLAN = `
1;Barrel;OD;Ø298 +2/-0.5;20;2;Ø300 h9;1.5
2;Drive journal;OD;Ø140 m6;10;2
3;Free journal;OD;Ø140 m6;10;2
4;Seal bore;Bore;Ø90 H8;9;2;Ø90 H8;0.75
5;Barrel length;Length;1250 ±0.8
6;Journal runout;Other;0.05 max`;

// By balloon, before and after welding. The barrel is worn hollow, and the seal bore large at its mouth.
const SIZES = {
  1: [
    (at, n) => (298.6 - 1.2 * Math.sin(at / 6.7) + n / 200).toFixed(2),
    (at, n) => (299.91 + n / 100).toFixed(2),
  ],
  2: [(at, n) => (140.022 + n / 500).toFixed(3), (at, n) => (140.021 + n / 500).toFixed(3)],
  3: [(at, n) => (140.025 + n / 500).toFixed(3), (at, n) => (140.024 + n / 500).toFixed(3)],
  4: [(at) => (90.02 + 0.1 / at ** 2).toFixed(3), (at, n) => (90.018 + n / 500).toFixed(3)],
  5: [() => '1250.3', () => '1250.2'],
  6: [() => '0.03', () => '0.02'],
};

const STAFF = {
  supervisor: 'Works supervisor',
  inspector: 'QC inspector',
  operator: 'Lathe operator',
};

export const SETUP = {
  shop: { name: 'Riverside Hardfacing Ltd', address: 'Unit 4, Forge Lane\nRotherham S60 1AA' },
  gauge: { name: 'Micrometer set', serial: 'MS-04', dueOn: '2027-01-31' },
  machine: { name: 'Sub-arc lathe 1' },
  welder: { name: 'Welder 07', qualificationCode: 'WQ-2231', qualifiedUntil: '2027-03-01' },
  consumable: { name: '414N wire, 3.2 mm', batchNumber: '26-0417' },
  furnace: { name: 'Bogie hearth 1', calibrationDue: '2027-02-01' },
  heatProcedure: { name: 'PWHT 620, rolls', cycle: 'pwht', ...PWHT },
  wps: {
    code: 'WPS-114',
    ...{ ampsMin: 380, ampsMax: 450, voltsMin: 28, voltsMax: 32, travelMin: 350, travelMax: 500 },
    ...{ preheatMinC: 250, interpassMaxC: 350, heatInputMinKjMm: 1.4, heatInputMaxKjMm: 2.2 },
  },
};

export const ROLL = {
  jobNumber: 'J-2417',
  partDescription: 'Caster roll, segment 4',
  material: '42CrMo4',
  customer: 'Northern Steelworks',
  customerRef: 'PO 4500048210',
  serialNumber: 'CR-4-0093',
  drawing: 'NS-2210-04 rev C',
};
export const SHARER = {
  jobNumber: 'J-2420',
  partDescription: 'Crusher shaft',
  customer: 'Dale Quarries',
};

// Sends as each person would have, a few minutes apart.
function deskIn(shop, begun) {
  const desk = {
    now: begun,
    async send(who, ...changes) {
      const stamped = changes.map((change) => ({ ...change, at: iso((desk.now += 2 * MINUTE)) }));
      return (await (await shop.as(who)).send(stamped)).at(-1);
    },
    read: async (jobId) => (await shop.as('supervisor')).get(`/jobs/${jobId}`),
    edit: (who, entity, { id, jobId, version }, values) =>
      desk.send(who, { entity, op: 'update', payload: { id, jobId, version, ...values } }),
    async approve(jobId, stage, note) {
      const { version } = (await desk.read(jobId)).stages.find((each) => each.stage === stage);
      await desk.edit('inspector', 'stage', { jobId, version }, { stage, state: 'done', note });
    },
  };
  return desk;
}

/** The Setup records that a roll uses, by entity, and a `flux`. `shop.as(role)` gives a colleague. */
export async function stockForRolls(shop) {
  const desk = deskIn(shop, BEGUN - HOUR);
  for (const [role, name] of Object.entries(STAFF)) {
    const [boss, { user }] = [await shop.as('supervisor'), await shop.as(role)];
    const { version } = (await boss.get('/users')).users.find(({ id }) => id === user.id);
    await boss.put(`/users/${user.id}`, { name, role, version });
  }
  const setup = {};
  for (const [entity, record] of Object.entries(SETUP))
    setup[entity] = await desk.send('supervisor', create(entity, withId(record)));
  const flux = withId({ name: 'Basic flux', batchNumber: 'F-8812' });
  return { ...setup, flux: await desk.send('supervisor', create('consumable', flux)) };
}

function measure(desk, plan, phase, gauge) {
  const changes = measuringSheet(plan, [], phase).spots.map((spot, at) => {
    const size = SIZES[spot.feature.balloon][Number(phase === 'post')](spot.station, (at * 7) % 5);
    return create('dimension', {
      ...spotFields(spot, phase),
      ...readMeasured(size, spot.requirement),
      ...traceFields({ gauge }, iso(desk.now).slice(0, 10)),
    });
  });
  return desk.send('operator', ...changes);
}

async function weld(desk, jobId, { machine, welder, consumable, flux }) {
  const crew = {
    machineId: machine.id,
    welderId: welder.id,
    consumableId: consumable.id,
    fluxId: flux.id,
  };
  const layers = [
    [410, 23.6, 250, 225.8],
    [465, 24.1, 225.8, 201.1],
    [420, 23.9, 201.1, 176.7],
  ];
  for (const [at, [ampsA, weightKg, coilStartKg, coilEndKg]] of layers.entries()) {
    const layer = { jobId, layer: at + 1 };
    const meters = { ampsA, volts: 30, travelMmMin: 420, preheatC: 270, interpassC: 310 + 10 * at };
    desk.now += 3 * HOUR;
    await desk.send(
      'operator',
      create('weldLine', {
        ...layer,
        ...crew,
        location: 'Barrel',
        weightKg,
        coilStartKg,
        coilEndKg,
      }),
      create('wpsReading', { ...layer, ...meters }),
    );
  }
}

// Up at 95 °C/h, 160 minutes at 618 °C, and down at 110 °C/h, read every two minutes.
function recorderLog(start, names) {
  const minutes = Array.from({ length: 380 }, (_, at) => at * 2);
  const level = (at) => Math.min(22 + (at * 95) / 60, 618, 618 - ((at - 536) * 110) / 60);
  const valuesOf = (lag) =>
    minutes.map(
      (at) => +(level(Math.max(0, at - 5 * lag)) - 3 * lag + Math.sin(at / 9 + lag)).toFixed(1),
    );
  return {
    times: minutes.map((at) => start + at * MINUTE),
    channels: names.map((name, lag) => ({ name, values: valuesOf(lag) })),
  };
}

async function fire(
  desk,
  { furnace, heatProcedure },
  jobIds,
  { thermocouples, hours, readings, ...end },
) {
  const start = (desk.now = Math.ceil(desk.now / HOUR) * HOUR);
  const load = withId({ furnaceId: furnace.id, setTempC: 620, thermocouples, startAt: iso(start) });
  await desk.send('inspector', ...startOfCycle(load, heatProcedure, jobIds));
  desk.now = start + hours * HOUR;
  const ending = editOfLoad({ id: load.id, version: 1 }, { endAt: iso(desk.now), ...end });
  await desk.send('inspector', ...readings(load.id, start), ending);
}

async function heatTwice(desk, setup, jobId, sharer) {
  const sagged = GOOD.with(8, 588);
  await fire(desk, setup, [jobId], {
    thermocouples: ['TC1', 'TC2'],
    hours: 7,
    readings: (loadId, start) =>
      GOOD.map((TC1, at) =>
        roundInto(loadId, start + at * 30 * MINUTE, { TC1, TC2: sagged[at] - 2 }),
      ),
  });
  const reason = 'The soak was short after a burner tripped';
  const rework = await desk.send(
    'inspector',
    create('rework', { jobId, stage: 'heat_treatment', reason }),
  );
  const thermocouples = ['Barrel', 'Journal', `${sharer.jobNumber} shaft`, 'Door'];
  await fire(desk, setup, [jobId, sharer.id], {
    thermocouples,
    hours: 13,
    readings: (loadId, start) => [
      batchInto(loadId, { kind: 'pasted', readings: recorderLog(start, thermocouples) }),
    ],
    leftOut: [{ name: 'Door', reason: 'Not on a part' }],
    note: `Loaded behind ${sharer.jobNumber} for ${sharer.customer}`,
  });
  await desk.edit('inspector', 'rework', rework, { closed: true, action: 'Heat treated again' });
}

/** Answers the job, dispatched unless `open`. */
export async function rebuildRoll(shop, setup, { open, sharer, ...card } = {}) {
  const desk = deskIn(shop, BEGUN);
  const add = (who, entity, ...records) =>
    desk.send(who, ...records.map((record) => create(entity, { jobId, ...record })));
  const { id: jobId } = await desk.send(
    'supervisor',
    create('job', { ...ROLL, wpsId: setup.wps.id, ...card }),
  );
  sharer ??= await desk.send('supervisor', create('job', SHARER));
  const plan = readPlanRows(PLAN).map(({ feature }, at) =>
    withId({ ...feature, jobId, position: at + 1 }),
  );
  await add('inspector', 'planFeature', ...plan);
  await measure(desk, plan, 'pre', setup.gauge);
  await desk.approve(jobId, 'pre_machining', 'Worn as expected. Build up to the finish sizes.');

  const test = {
    area: 'Barrel',
    procedure: 'DP-03',
    penetrantBatch: 'R-5521',
    dwellMin: 20,
    developingMin: 10,
  };
  const clean = { ...test, indications: false, result: 'accept', timing: 'before_welding' };
  const crack = {
    indications: true,
    result: 'reject',
    description: 'Crack 18 mm long, 400 mm from the drive end',
  };
  await add('inspector', 'dpReport', { ...clean, ...crack });
  const [rework] = (await desk.read(jobId)).reworks;
  await desk.edit('inspector', 'rework', rework, {
    closed: true,
    action: 'Ground out to sound metal',
  });
  await add('inspector', 'dpReport', clean);

  await weld(desk, jobId, setup);
  await desk.approve(jobId, 'welding_line');
  await desk.approve(
    jobId,
    'wps_readings',
    'Layer 2 ran 15 A high. Accepted by the customer, concession 0417.',
  );
  const points = ['Drive end', 'Middle', 'Free end'];
  await add(
    'inspector',
    'deposition',
    ...points.map((point, at) => ({ point, thicknessMm: [3.4, 3.9, 3.3][at], requiredMinMm: 3 })),
  );
  await add(
    'inspector',
    'hardness',
    ...points.map((point, at) => ({ point, value: 44 + at, scale: 'HRC', least: 42, most: 48 })),
  );
  await desk.approve(jobId, 'deposition');

  await heatTwice(desk, setup, jobId, sharer);
  await desk.approve(jobId, 'heat_treatment', 'The second cycle met the procedure.');
  await measure(desk, plan, 'post', setup.gauge);
  await add('inspector', 'dpReport', { ...clean, timing: 'final' });
  await desk.approve(jobId, 'dp', 'The crack was ground out, and both later tests were clear.');
  if (open) return desk.read(jobId);

  await desk.approve(jobId, 'post_machining');
  const items = firstChecklist.items.map((label) => ({ label, checked: true }));
  await add('supervisor', 'dispatchChecklist', { items });
  await desk.edit(
    'supervisor',
    'jobStatus',
    { jobId, version: (await desk.read(jobId)).version },
    { status: 'dispatched' },
  );
  return desk.read(jobId);
}
