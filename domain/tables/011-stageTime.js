// When a stage last changed, which an approval must have seen. Frozen once released.
export const stageTimeStep = {
  name: 'stage-time',
  add: { stages: { updatedAt: 'text' } },
};
