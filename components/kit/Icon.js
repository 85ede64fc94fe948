// An Ionicon. It only decorates, so screen readers skip it.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/LookContext.js';
import { filled, inked, styleBy } from './painted.js';
import { inkOf } from './Type.js';
import { Words } from './Words';

export const TONE_ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

const UNKNOWN = '?'.codePointAt(0);

const sized = styleBy((fontSize) => ({ fontSize, fontFamily: Ionicons.getFontFamily() }));

// The font is loaded at the start, so the library's two components around each glyph add only time.
export function Icon({ name, size = 22, tone, color, style }) {
  const ink = inkOf(usePalette(), tone);
  return (
    <Words
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[sized(size), inked(color ?? ink), style]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name] ?? UNKNOWN)}
    </Words>
  );
}

export function IconDisc({ name, tone = 'primary', size = 40 }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.disc, { width: size, height: size }, filled(backgroundColor)]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
