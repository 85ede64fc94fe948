// What a heat treatment's proof rests on. Frozen once released.
export const heatProofStep = {
  name: 'heat-proof',
  add: {
    heatBatches: { cut: 'json' },
    heatProcedures: { revision: 'integer' },
    heatTreatments: { lateReason: 'text' },
  },
};
