// A browser draws a registered style as a class, and must convert and parse any other each time.
import { StyleSheet } from 'react-native';

/** Gives the style that `make` returns for a value, registered once. For values that are few. */
export function styleBy(make) {
  const made = new Map();
  return (value) =>
    made.get(value) ?? made.set(value, StyleSheet.create({ style: make(value) }).style).get(value);
}

export const inked = styleBy((color) => ({ color }));
export const filled = styleBy((backgroundColor) => ({ backgroundColor }));
export const edged = styleBy((borderColor) => ({ borderColor }));
