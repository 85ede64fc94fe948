// Synthetic heat treatment cycles for tests and benchmarks.
export const START = Date.parse('2027-01-05T21:00:00Z');
export const minutesIn = (minutes, start = START) => start + minutes * 60_000;

export const PWHT = {
  soakLowC: 595,
  soakHighC: 650,
  soakMin: 120,
  controlAboveC: 425,
  maxHeatRateCH: 111,
  maxCoolRateCH: 140,
  maxSpreadC: 83,
};

/** Half-hourly readings that meet PWHT with a soak of exactly 120 minutes. */
export const GOOD = [300, 420, 470, 520, 570, 600, 610, 620, 610, 600, 540, 480, 420, 360];

export function logOf(traces, stepMin = 30, start = START) {
  return {
    times: traces[0].map((_, index) => minutesIn(index * stepMin, start)),
    channels: traces.map((values, index) => ({ name: `TC${index + 1}`, values })),
  };
}

/** A recorder's export of a slow cycle: up to 620 °C, a soak, and down again. */
export function recorderText({ rows, channels, stepSeconds = 10, start = START }) {
  const names = Array.from({ length: channels }, (_, index) => `TC${index + 1} (°C)`);
  const lines = ['Furnace 2 trend export', ['Time', ...names].join(',')];
  for (let row = 0; row < rows; row += 1) {
    const share = row / (rows - 1);
    const base = 20 + 600 * Math.min(1, share / 0.4, (1 - share) / 0.35);
    const values = names.map((_, index) =>
      (base - index * 1.5 + Math.sin(row / 9 + index)).toFixed(1),
    );
    lines.push([new Date(start + row * stepSeconds * 1000).toISOString(), ...values].join(','));
  }
  return lines.join('\n');
}
