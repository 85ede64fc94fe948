// Consumables, hardness, and what an auditor asks of each entry. Frozen once released.
export const traceabilityStep = { name: 'traceability' };
