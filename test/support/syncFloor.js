// A shop with one job, and phones that have synced it.
import { stageId } from '../../domain/stages.js';
import { openDevice } from './device.js';
import { openShopFloor } from './shopFloor.js';

export async function openSyncFloor(t, options) {
  const floor = await openShopFloor(t, options);
  const job = await floor.newJob({ jobNumber: 'J-1001' });
  const jobId = job.id;

  async function phoneOf(who, phoneOptions) {
    const phone = await (await openDevice(floor, phoneOptions)).signIn(who);
    await phone.sync();
    const versionOf = async (entity, id) => (await phone.store.get(entity, id)).version;
    return Object.assign(phone, {
      add: (entity, values) => phone.save(entity, 'create', { jobId, ...values }),
      point: (point, thicknessMm = 3) => phone.add('deposition', { point, thicknessMm }),
      // As a form does: every field, on the record as the phone has it.
      edit: async (entity, { id }, values) =>
        phone.save(entity, 'update', { ...(await phone.store.get(entity, id)), ...values }),
      move: async (status, note) =>
        phone.save('jobStatus', 'update', {
          jobId,
          status,
          note,
          version: await versionOf('job', jobId),
        }),
      async decide(stage, state, note) {
        const version = await versionOf('stage', stageId(jobId, stage));
        return phone.save('stage', 'update', { jobId, stage, state, note, version });
      },
    });
  }

  const points = async () => (await job.read()).depositions.map(({ point }) => point).sort();
  return { floor, job, phoneOf, points };
}
