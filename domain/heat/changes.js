// The changes that start a cycle, put a job in it, and add readings to it.
const create = (entity, payload) => ({ entity, op: 'create', payload });

export const jobIntoLoad = (jobId, { id, setTempC, startAt }, { cycle, soakMin }) =>
  create('heatTreatment', { jobId, loadId: id, cycle, soakMin, setTempC, startAt });

/** `load` carries its own new `id`. */
export const startOfCycle = (load, procedure, jobIds) => [
  create('heatLoad', { ...load, procedureId: procedure.id, procedureVersion: procedure.version }),
  ...jobIds.map((jobId) => jobIntoLoad(jobId, load, procedure)),
];

export const batchInto = (loadId, batch) => create('heatBatch', { loadId, ...batch });

/** `values` maps thermocouples to readings. They share one time, so that the spread is known. */
export const roundInto = (loadId, time, values, unit = 'C') =>
  batchInto(loadId, {
    kind: 'typed',
    unit,
    readings: {
      times: [time],
      channels: Object.entries(values).map(([name, value]) => ({ name, values: [value] })),
    },
  });

export const editOfLoad = (load, values) => ({
  entity: 'heatLoad',
  op: 'update',
  payload: { id: load.id, version: load.version, ...values },
  seen: load,
});

export const strikeOut = ({ id, version, loadId }, struckReason) => ({
  entity: 'heatBatch',
  op: 'update',
  payload: { id, version, loadId, struckReason },
});
