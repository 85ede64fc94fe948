// Whose part a job is, and which one. Frozen once released.
export const ordersStep = {
  name: 'orders',
  add: { jobs: { customer: 'text', serialNumber: 'text', drawing: 'text', partKey: 'text' } },
  indexes: [['jobs', 'partKey']],
};
