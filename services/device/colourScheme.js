// Tells the system which appearance was chosen, so that its keyboards, pickers and tabs follow.
import { Appearance } from 'react-native';

export const applyColourScheme = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
