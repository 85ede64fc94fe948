// Callouts and traceability on readings, the measuring plan, and gauges. Frozen once released.
const record = {
  version: 'integer',
  createdBy: 'text',
  createdAt: 'text',
  updatedBy: 'text',
  updatedAt: 'text',
  receivedAt: 'text',
};
const callout = { callout: 'text', unit: 'text', decimalMark: 'text', generalTolerance: 'text' };

export const dimensionTables = {
  name: 'dimensions',
  add: {
    dimensions: {
      ...callout,
      planFeatureId: 'text',
      balloon: 'text',
      station: 'integer',
      direction: 'integer',
      supersedesId: 'text',
      gaugeId: 'text',
      gaugeName: 'text',
      gaugeDueOn: 'text',
      gaugeOverdue: 'boolean',
      measuredOn: 'text',
      partTempC: 'number',
    },
  },
  create: {
    planFeatures: {
      jobId: 'text',
      ...record,
      decimals: 'json',
      position: 'number',
      balloon: 'text',
      name: 'text',
      kind: 'text',
      ...callout,
      stations: 'integer',
      directions: 'integer',
      finishCallout: 'text',
      allowanceMm: 'number',
    },
    gauges: {
      ...record,
      active: 'boolean',
      name: 'text',
      serial: 'text',
      calibratedOn: 'text',
      dueOn: 'text',
    },
  },
};
