// Temperatures in °C and °F, and comparisons that leave a value on its limit inside it.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Far above the error of floats and of a °F conversion, far below what a recorder resolves.
const NOISE = 1e-8;

export const above = (value, limit) => value > limit + NOISE;
export const below = (value, limit) => value < limit - NOISE;

export const toCelsius = (value, unit) => (unit === 'F' ? ((value - 32) * 5) / 9 : value);
export const fromCelsius = (value, unit) => (unit === 'F' ? (value * 9) / 5 + 32 : value);

// Rates and spreads are differences, so they convert without the offset.
export const stepToCelsius = (value, unit) => (unit === 'F' ? (value * 5) / 9 : value);
export const stepFromCelsius = (value, unit) => (unit === 'F' ? (value * 9) / 5 : value);

/** Recorders write an open circuit or an over-range as a number outside this range. */
export const isTemperature = (value) => value > -200 && value <= 4000;
