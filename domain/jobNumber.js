// Job numbers match whatever their case, stray spaces, unseen marks or style of dash.
export const jobKeyOf = (jobNumber) =>
  jobNumber
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/[‐-―−]/g, '-')
    .toUpperCase();
