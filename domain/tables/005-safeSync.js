// What sync needs in order to tell one action from another. Frozen once released.
export const safeSyncStep = { name: 'safe-sync', add: { jobs: { lastMoveId: 'text' } } };
