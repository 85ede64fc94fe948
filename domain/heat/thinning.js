// Thins a thermocouple's trace for drawing. Judging always uses every reading.

/**
 * Returns `[time, value]` points: the ends, and the lowest and highest reading in each of
 * `columns` slices of time, so that no spike or dip is lost. A `null` marks a gap over `gapMs`.
 */
export function thinTrace({ times, values }, { columns, gapMs = Infinity }) {
  const slice = (times.at(-1) - times[0]) / columns || 1;
  const columnOf = (index) => Math.min(columns - 1, Math.floor((times[index] - times[0]) / slice));
  const points = [];
  for (let first = 0, end; first < times.length; first = end) {
    let low = first;
    let high = first;
    for (end = first + 1; end < times.length && columnOf(end) === columnOf(first); end += 1) {
      if (values[end] < values[low]) low = end;
      if (values[end] > values[high]) high = end;
    }
    const gapBefore = times[first] - times[first - 1] > gapMs;
    const kept = new Set([low, high]);
    if (first === 0 || gapBefore) kept.add(first);
    if (end === times.length || times[end] - times[end - 1] > gapMs) kept.add(end - 1);
    if (gapBefore) points.push(null);
    for (const index of [...kept].sort((a, b) => a - b)) points.push([times[index], values[index]]);
  }
  return points;
}
