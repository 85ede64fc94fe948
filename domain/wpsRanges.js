// The parameters that a welding procedure limits, and how a reading is held against them.
// `reading` is a field of a WPS reading; `min` and `max` are fields of the WPS.
export const WPS_PARAMETERS = [
  { name: 'amps', unit: 'A', reading: 'ampsA', min: 'ampsMin', max: 'ampsMax' },
  { name: 'volts', unit: 'V', reading: 'volts', min: 'voltsMin', max: 'voltsMax' },
  { name: 'travel', unit: 'mm/min', reading: 'travelMmMin', min: 'travelMin', max: 'travelMax' },
  { name: 'preheat', unit: '°C', reading: 'preheatC', min: 'preheatMinC', signed: true },
  { name: 'interpass', unit: '°C', reading: 'interpassC', max: 'interpassMaxC', signed: true },
  { name: 'gas', unit: 'L/min', reading: 'gasLMin', min: 'gasMin', max: 'gasMax', zero: true },
];

// The copy that a reading keeps: { code, amps: { min, max }, ... }, with null for an open side.
export const rangesOf = (wps) => ({
  code: wps.code,
  ...Object.fromEntries(
    WPS_PARAMETERS.map(({ name, min, max }) => [
      name,
      { min: wps[min] ?? null, max: wps[max] ?? null },
    ]),
  ),
});

export const outOfRange = (values, ranges) =>
  WPS_PARAMETERS.filter(({ name, reading }) => {
    const value = values[reading];
    if (!ranges || typeof value !== 'number') return false;
    return value < (ranges[name].min ?? -Infinity) || value > (ranges[name].max ?? Infinity);
  }).map(({ name }) => name);
