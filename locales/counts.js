// Counts as the device writes them. The format is made once, and late: the first one slows a start.
let format;
export const grouped = (n) => (format ??= new Intl.NumberFormat()).format(n);

export const count = (n, noun) => `${grouped(n)} ${noun}${n === 1 ? '' : 's'}`;
