// Work that a colleague has done on a job before a screen or browser test begins.
import { WORK_STAGES } from '../../domain/stages.js';

export const readJob = async (shop, job) => (await shop.as('supervisor')).get(`/jobs/${job.id}`);

export const stateOf = (card, name) => card.stages.find(({ stage }) => stage === name).state;

export async function addEntry(shop, who, job, route, fields) {
  return (await shop.as(who)).add(`/jobs/${job.id}/${route}`, fields);
}

export async function approve(shop, job, names = WORK_STAGES) {
  const inspector = await shop.as('inspector');
  const { stages } = await readJob(shop, job);
  for (const { stage, version } of stages.filter((record) => names.includes(record.stage))) {
    const decision = { state: 'done', version, note: 'Done on paper' };
    await inspector.put(`/jobs/${job.id}/stages/${stage}`, decision);
  }
}

export async function addCrew(shop) {
  const supervisor = await shop.as('supervisor');
  const machine = await supervisor.add('/setup/machines', { name: 'MIG 1' });
  const welder = await supervisor.add('/setup/welders', { name: 'Welder 14' });
  return { machineId: machine.id, welderId: welder.id };
}

/** A job whose WPS allows 120 to 160 A. */
export async function addJobWithWps(shop, fields) {
  const limits = { code: 'WPS-7', ampsMin: 120, ampsMax: 160, voltsMin: 22, voltsMax: 27 };
  const wps = await (await shop.as('supervisor')).add('/setup/wps', limits);
  return shop.addJob({ wpsId: wps.id, ...fields });
}

/** A job with stages 1 to 7 done, and a checklist on which only "Packed" is not ticked. */
export async function addJobAwaitingOneTick(shop) {
  const job = await shop.addJob();
  await approve(shop, job);
  const items = [
    { label: 'Cleaned', checked: true },
    { label: 'Packed', checked: false },
  ];
  await addEntry(shop, 'supervisor', job, 'dispatch-checklists', { items });
  return job;
}

export const WELD_RUN = {
  layer: 1,
  location: 'Bore',
  weightKg: 2,
  coilStartKg: 15,
  coilEndKg: 12.5,
};
