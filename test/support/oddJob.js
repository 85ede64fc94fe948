// A job whose every text is as long, or as odd, as the rules allow.
import { LIMITS } from '../../domain/limits.js';
import { addEntry, WELD_RUN } from './jobWork.js';

const filled = (text, length = LIMITS.shortText) => text.repeat(length).slice(0, length).trim();

export const ODD = {
  jobNumber: `A/<b>${'W'.repeat(35)}`,
  markup: '<img src=x> &lt; </p>',
  formula: '=1+1 "00417" ${x}',
  alphabets: 'Żółć Вал Ωμέγα',
  lines: Array.from({ length: 150 }, (_, at) => `(line ${at})`),
};

export async function addOddJob(shop) {
  const boss = await shop.as('supervisor');
  const [wide, long] = [filled('W'), filled('OVERLAY ON A WORN MAIN DRIVE SHAFT ')];
  const job = await shop.addJob({
    jobNumber: ODD.jobNumber,
    ...{ partDescription: wide, material: ODD.markup, customer: ODD.alphabets },
    ...{ customerRef: ODD.formula, serialNumber: filled('0'), drawing: long },
  });
  const add = (route, fields) => addEntry(shop, 'supervisor', job, route, fields);
  const listed = async (route, fields) => (await boss.add(`/setup/${route}`, fields)).id;
  const remarks = filled('גליל 溶接 👩‍🏭 Schweißnaht. ', LIMITS.remarks - 100).replace(/[^.]*$/, '');
  await add('dimensions', {
    phase: 'pre',
    feature: wide,
    callout: '1.255 ±0.001 in',
    measuredMm: 32,
  });
  await add('dp-reports', {
    area: long,
    indications: true,
    description: remarks,
    result: 'accept',
    procedure: wide,
  });
  await add('weld-lines', {
    ...WELD_RUN,
    location: long,
    machineId: await listed('machines', { name: wide }),
    welderId: await listed('welders', { name: long, qualificationCode: wide }),
    consumableId: await listed('consumables', { name: long, batchNumber: filled('9') }),
  });
  await add('depositions', { point: wide, thicknessMm: 2.5, requiredMinMm: 3 });
  await add('reworks', {
    stage: 'dp',
    reason: ODD.lines.join('\n'),
    action: filled('m', LIMITS.remarks),
  });
  return job;
}
