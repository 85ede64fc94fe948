// Job numbers match whatever their case, stray spaces or style of dash.
export const jobKeyOf = (jobNumber) =>
  jobNumber
    .replace(/\s/g, '')
    .replace(/[‐-―−]/g, '-')
    .toUpperCase();
