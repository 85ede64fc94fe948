// Line colours for thermocouples. None is the green of the band or the red of a deviation.
const COLOURS = [
  ['#0068DB', '#4DA3FF'],
  ['#C76A00', '#FFB040'],
  ['#8E44C9', '#C792FF'],
  ['#00838F', '#4DD9E8'],
  ['#C2187A', '#FF7FC4'],
  ['#6D4C41', '#C9A58F'],
  ['#3F4A5A', '#D5DAE2'],
  ['#8A7A00', '#E6D84A'],
  ['#1A1A8C', '#6F6FFF'],
  ['#E83FE0', '#E83FE0'],
  ['#2B9BD6', '#2A8C99'],
  ['#8C8C8C', '#8C8C8C'],
];
const DASHES = [undefined, '7 3', '2 2', '9 3 2 3'];

// How often the colours have come round.
const lapOf = (index) => Math.floor(index / COLOURS.length);

export const traceColour = (index, dark) => COLOURS[index % COLOURS.length][dark ? 1 : 0];

/** No two of a cycle's thermocouples share both their colour and this. */
export const screenDashes = (index) => DASHES[lapOf(index)];

// A printer may have no colour.
export const paperDashes = (index) => DASHES[(index + lapOf(index)) % DASHES.length] ?? 'none';
