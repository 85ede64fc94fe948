// Consumables, hardness, and what an auditor asks of each entry. Frozen once released.
const record = {
  version: 'integer',
  createdBy: 'text',
  createdAt: 'text',
  updatedBy: 'text',
  updatedAt: 'text',
  receivedAt: 'text',
};

export const traceabilityStep = {
  name: 'traceability',
  create: {
    shops: { ...record, name: 'text', address: 'text' },
    consumables: { ...record, active: 'boolean', name: 'text', batchNumber: 'text' },
    setupHistory: {
      entity: 'text',
      recordId: 'text',
      version: 'integer',
      userId: 'text',
      at: 'text',
      old: 'json',
      new: 'json',
    },
    hardnessReadings: {
      jobId: 'text',
      ...record,
      decimals: 'json',
      point: 'text',
      value: 'number',
      scale: 'text',
      least: 'number',
      most: 'number',
      inRange: 'boolean',
    },
    keptNames: { jobId: 'text', names: 'json' },
  },
  add: {
    welders: { qualifiedUntil: 'text' },
    wps: { efficiency: 'number', heatInputMinKjMm: 'number', heatInputMaxKjMm: 'number' },
    weldLines: {
      consumableId: 'text',
      fluxId: 'text',
      utcOffsetMin: 'integer',
      welderQualifiedUntil: 'text',
      welderLapsed: 'boolean',
    },
    wpsReadings: { heatInputKjMm: 'number' },
    dpReports: {
      timing: 'text',
      procedure: 'text',
      penetrantBatch: 'text',
      dwellMin: 'number',
      developingMin: 'number',
    },
  },
  indexes: [['setupHistory', 'recordId']],
};
