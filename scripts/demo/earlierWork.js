// The demo shop's older jobs: a roll's visit last year, and an order of rolls that is being measured.
import { addDays } from 'date-fns';
import { WORK_STAGES } from '../../domain/stages.js';
import { firstChecklist } from '../../locales/fields.js';
import { dayOf } from '../../utils/dates.js';
import { measuredRoll } from './measuredRoll.js';

// The days until each roll is due, and what its journal measures.
const ORDER = [[-1, 119.92], [0, 119.97], [3, 120.05], [3], [9], [9], [16], [16]];

/** `card` is that of a job in the shop now, on the same roll. */
export async function lastVisit(desk, card, gaugeId, run) {
  const day = dayOf(addDays(new Date(), -340));
  desk.rewind(340 * 24);
  const own = { jobNumber: 'J-0642', customerRef: 'PO 41177', dueDate: day };
  const { id: jobId } = await desk.add('supervisor', 'job', { ...card, ...own });
  const { plan, post } = measuredRoll(jobId, day, gaugeId);
  await desk.send('inspector', plan);
  await desk.add('operator', 'weldLine', { ...run, jobId });
  await desk.send('operator', post);
  for (const stage of WORK_STAGES) {
    const isRecorded = ['welding_line', 'post_machining'].includes(stage);
    await desk.approve(jobId, stage, isRecorded ? undefined : 'Done on paper');
  }
  const items = firstChecklist.items.map((label) => ({ label, checked: true }));
  await desk.add('supervisor', 'dispatchChecklist', { jobId, items });
  await desk.move(jobId, 'dispatched');
}

export async function rollOrder(desk, wpsId) {
  desk.rewind(9 * 24);
  for (const [n, [days, measuredMm]] of ORDER.entries()) {
    const { id: jobId } = await desk.add('supervisor', 'job', {
      ...{ jobNumber: `RW-${2031 + n}`, partDescription: 'Führungsrolle, 250 mm', material: 'C45' },
      ...{ customer: 'Walzwerk Süd', customerRef: 'Best. 7741', drawing: 'FR-250-02' },
      ...{ serialNumber: `0${417 + n}`, wpsId, dueDate: dayOf(addDays(new Date(), days)) },
    });
    if (!measuredMm) continue;
    const size = { phase: 'pre', feature: 'Journal', callout: 'Ø120 ±0.2', measuredMm };
    await desk.add('operator', 'dimension', { jobId, ...size });
    await desk.markReady(jobId, 'pre_machining');
  }
}
