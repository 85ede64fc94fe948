// An Ionicon. It only decorates, so screen readers skip it.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/LookContext.js';
import { inkOf } from './Type.js';

export const TONE_ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

export function Icon({ name, size = 22, tone, color, style }) {
  const ink = inkOf(usePalette(), tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? ink} style={style} />;
}

export function IconDisc({ name, tone = 'primary', size = 40 }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
