// Wider than a cycle's own limits, since the user goes on to choose channels and a span.
export const LOG_LIMITS = {
  characters: 10 * 1024 * 1024,
  lineLength: 16_000,
  sampledCells: 64,
  rows: 500_000,
  columns: 512,
  cells: 4_000_000,
};
