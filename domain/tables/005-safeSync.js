// What tells one action from another, and the WPS that a reading's author saw. Frozen once released.
export const safeSyncStep = {
  name: 'safe-sync',
  add: {
    jobs: { movedAt: 'text' },
    dispatchChecklists: { clearedAt: 'text' },
    wps: { revisions: 'json' },
    wpsReadings: { wpsId: 'text', wpsVersion: 'integer' },
  },
};
