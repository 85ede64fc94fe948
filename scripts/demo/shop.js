// What the demo shop holds: Setup, and a job at every stage and in every status.
import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { WORK_STAGES } from '../../domain/stages.js';
import { firstChecklist } from '../../locales/fields.js';
import { dayOf } from '../../utils/dates.js';
import { openDesk } from './desk.js';
import { lastVisit, rollOrder } from './earlierWork.js';
import { demoHeat } from './heat.js';
import { measuredRoll } from './measuredRoll.js';
import { cleanDp, stockWelding } from './welding.js';

// Part, material, days until due, and the stage that the work has reached.
const JOBS = {
  planned: ['Caster roll, segment 4', '42CrMo4', 21, null],
  measured: ['Caster roll, segment 2', '42CrMo4', 14, 'pre_machining'],
  testing: ['Pump shaft sleeve', '316L', 10, 'dp'],
  welding: ['Crane wheel, 630 mm', 'C45', 6, 'welding_line'],
  reading: ['Pinch roll', '34CrNiMo6', 8, 'wps_readings'],
  gauging: ['Gate valve seat', 'A216 WCB', -2, 'deposition'],
  heating: ['Crusher main shaft', '42CrMo4', 4, 'heat_treatment'],
  finishing: ['Caster roll, segment 1', '42CrMo4', 2, 'post_machining'],
  ready: ['Hydraulic ram', 'C45', 1, 'dispatch'],
  reworking: ['Mill housing liner', 'S355', 5, 'dp'],
  held: ['Screw conveyor flight', 'S355', 18, 'pre_machining'],
  gone: ['Table roller', 'C45', -1, 'dispatch'],
  cancelled: ['Bucket pin', '42CrMo4', 30, null],
};
const CUSTOMERS = ['Harbour Pumps', 'Ridgeway Cement', 'Eastgate Paper'];
const MEASURED_ROLLS = ['measured', 'finishing'];

function plainWork(desk, welding) {
  const size = { feature: 'Bearing seat', callout: 'Ø120 ±0.2' };
  const point = (name, thicknessMm) => ({ point: name, thicknessMm, requiredMinMm: 3 });
  const hardness = { point: 'Mid face', value: 45, scale: 'HRC', least: 42, most: 48 };
  const work = {
    pre_machining: [['operator', 'dimension', { ...size, phase: 'pre', measuredMm: 119.86 }]],
    dp: [['inspector', 'dpReport', cleanDp('before_welding')]],
    welding_line: [['operator', 'weldLine', ...welding.welding_line]],
    wps_readings: [['operator', 'wpsReading', ...welding.wps_readings]],
    deposition: [
      ['inspector', 'deposition', point('Drive end', 3.4), point('Free end', 3.2)],
      ['inspector', 'hardness', hardness],
    ],
    post_machining: [['operator', 'dimension', { ...size, phase: 'post', measuredMm: 120.04 }]],
  };
  return async (jobId, stage) => {
    for (const [role, entity, ...entries] of work[stage]) {
      await desk.add(role, entity, ...entries.map((entry) => ({ ...entry, jobId })));
    }
  };
}

function cardOf(key, wpsId) {
  const [partDescription, material, days] = JOBS[key];
  const n = Object.keys(JOBS).indexOf(key);
  const whose = partDescription.startsWith('Caster roll')
    ? { customer: 'Northfield Steel', serialNumber: `CR-${112 + 3 * n}`, drawing: 'NS-4410-C' }
    : { customer: CUSTOMERS[n % CUSTOMERS.length], drawing: `D-${2200 + 31 * n}` };
  return {
    ...{ jobNumber: `J-${1001 + n}`, customerRef: `PO ${48210 + 17 * n}`, ...whose },
    ...{ partDescription, material, wpsId, dueDate: dayOf(addDays(new Date(), days)) },
  };
}

async function createJobs(desk, wpsId) {
  const ids = {};
  for (const key of Object.keys(JOBS)) {
    ids[key] = (await desk.add('supervisor', 'job', cardOf(key, wpsId))).id;
  }
  return ids;
}

const NOTES = { wps_readings: 'Layer 2 ran 8 A high. Accepted after a visual check.' };

// Records each of `stages` that a job has reached, and approves those that it has passed.
async function advance(desk, ids, stages, record) {
  const order = [...WORK_STAGES, 'dispatch'];
  for (const [key, [, , , reached]] of Object.entries(JOBS)) {
    for (const stage of stages.filter((name) => order.indexOf(name) <= order.indexOf(reached))) {
      const note = await record(key, stage);
      if (stage !== reached) await desk.approve(ids[key], stage, note ?? NOTES[stage]);
    }
  }
}

async function giveEndings(desk, ids) {
  const checklist = (key, ticked) =>
    desk.add('supervisor', 'dispatchChecklist', {
      jobId: ids[key],
      items: firstChecklist.items.map((label, n) => ({ label, checked: n < ticked })),
    });
  await desk.add('inspector', 'dpReport', {
    ...{ jobId: ids.reworking, area: 'Corner radius', indications: true, result: 'reject' },
    description: 'Linear indication, 12 mm long',
  });
  await desk.markReady(ids.measured, 'pre_machining');
  await desk.markReady(ids.reading, 'wps_readings');
  await desk.move(ids.held, 'on_hold', 'Waiting for material');
  await desk.move(ids.cancelled, 'cancelled', 'The customer bought a new part');
  await desk.move(ids.ready, 'ready_for_dispatch');
  await checklist('ready', firstChecklist.items.length - 1);
  await desk.add('inspector', 'dpReport', { ...cleanDp('final'), jobId: ids.gone });
  await desk.approve(ids.gone, 'dp');
  await checklist('gone', firstChecklist.items.length);
  await desk.move(ids.gone, 'dispatched');
}

/** Fills a new site, or adds to the one given, and answers with one user of each role. */
export async function stockShop(db, siteId) {
  const desk = await openDesk(db, siteId);
  desk.rewind(365 * 24);
  const { wpsId, work, subArcRun } = await stockWelding(desk);
  const gaugeId = randomUUID();
  await desk.send('supervisor', measuredRoll(gaugeId, dayOf(new Date()), gaugeId).gauge);
  await lastVisit(desk, cardOf('measured', wpsId), gaugeId, subArcRun);
  await rollOrder(desk, wpsId);

  desk.rewind(96);
  const ids = await createJobs(desk, wpsId);
  const rollOf = (key) => measuredRoll(ids[key], desk.today(), gaugeId);
  for (const key of ['planned', ...MEASURED_ROLLS]) await desk.send('inspector', rollOf(key).plan);

  const recordPlain = plainWork(desk, work);
  async function record(key, stage) {
    const phase = { pre_machining: 'pre', post_machining: 'post' }[stage];
    if (!phase || !MEASURED_ROLLS.includes(key)) return void (await recordPlain(ids[key], stage));
    await desk.send('operator', rollOf(key)[phase]);
    return 'Worn as expected. Build up to the finish sizes.';
  }
  await advance(desk, ids, WORK_STAGES.slice(0, 5), record);

  const finishedJobIds = [ids.finishing, ids.ready, ids.gone];
  const heat = demoHeat({ finishedJobIds, runningJobIds: [ids.heating] });
  await desk.send('supervisor', heat.setup);
  desk.rewind(17);
  await desk.send('inspector', heat.finished);
  await advance(desk, ids, ['heat_treatment'], () => undefined);
  await advance(desk, ids, ['post_machining'], record);
  await giveEndings(desk, ids);
  desk.rewind(0);
  await desk.send('inspector', heat.running);
  return Object.values(desk.staff);
}
