// Whether a job has weld metal that no DP has seen.

/** When it was last welded, if no DP followed; otherwise null. */
export function weldedAfterDp(weldLines, dpReports) {
  const lastWeld = weldLines.reduce(
    (last, { loggedAt }) => (loggedAt > last ? loggedAt : last),
    '',
  );
  // One from before welding may be typed in afterwards.
  const follows = ({ createdAt, timing }) => createdAt >= lastWeld && timing !== 'before_welding';
  return lastWeld && !dpReports.some(follows) ? lastWeld : null;
}
