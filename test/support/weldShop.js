// A shop with one job, a machine and a welder, and short ways to stock Setup and to weld.
import { siteReader } from '../../server/records/siteReader.js';
import { WELD_RUN } from './jobWork.js';
import { openSyncFloor } from './syncFloor.js';

export async function openWeldShop(t, welderFields) {
  // A second passes at each look, so that no two changes share a time.
  let time = Date.UTC(2027, 0, 4);
  const now = () => (time += 1000);
  const { floor, job, phoneOf } = await openSyncFloor(t, { now });
  const ask = (...request) => floor.must(floor.supervisor.call(...request));
  const addTo = (list, values) => ask('POST', `/setup/${list}`, values);
  const machine = await addTo('machines', { name: 'MIG 1' });
  const welder = await addTo('welders', { name: 'Welder 14', ...welderFields });
  const run = { ...WELD_RUN, machineId: machine.id, welderId: welder.id };
  return {
    ...{ floor, job, machine, welder, run, ask, addTo },
    phoneOf: (who) => phoneOf(who, { now }),
    reader: siteReader(floor.db, floor.supervisor.user.siteId),
    edit: (list, { id, version }, values) =>
      ask('PUT', `/setup/${list}/${id}`, { version, ...values }),
    weld: (values, onJob = job) =>
      floor.must(onJob.add('operator', 'weld-lines', { ...run, ...values })),
  };
}
