// What each job waits for, and finding it. Frozen once released.
export const boardStep = {
  name: 'board',
  add: { stages: { readyBy: 'text', readyAt: 'text' } },
};
