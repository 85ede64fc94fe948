// Line colours for thermocouples. None is the green of the band or the red of a deviation.
const COLOURS = {
  light: ['#0068DB', '#C76A00', '#8E44C9', '#00838F', '#C2187A', '#6D4C41', '#3F4A5A', '#8A7A00'],
  dark: ['#4DA3FF', '#FFB040', '#C792FF', '#4DD9E8', '#FF7FC4', '#C9A58F', '#D5DAE2', '#E6D84A'],
};

export const traceColour = (index, dark) => COLOURS[dark ? 'dark' : 'light'][index % 8];

// A printer may have no colour.
export const traceDashes = (index) => ['none', '7 3', '2 2', '9 3 2 3'][(index + (index >> 3)) % 4];
