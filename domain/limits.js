// Past any of these comes a quick refusal, and nothing is stored.
export const LIMITS = {
  jobNumber: 40,
  shortText: 200,
  remarks: 2000,
  quantity: 1_000_000,
  entriesPerType: 5000,
  checklistItems: 100,
  jobsAtOnce: 2000,
  featuresAtOnce: 10_000,
  changesPerBatch: 500,
  bodyBytes: 10 * 1024 * 1024,
  signedOutBodyBytes: 16 * 1024,
  cycleValues: 500_000,
  cycleChannels: 32,
};
