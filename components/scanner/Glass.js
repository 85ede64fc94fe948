// A dark, blurred surface that keeps white text legible over any camera picture.
import { StyleSheet, View } from 'react-native';
import { BlurView } from 'expo-blur';
import { Icon, Type } from '../kit/index.js';

export const ON_GLASS = '#FFFFFF';

export function Glass({ icon, iconColor = ON_GLASS, text, style, children }) {
  // A browser does not clip a blur to its parent's corners inside another rounded frame.
  const { borderRadius } = StyleSheet.flatten([styles.glass, style]);
  return (
    <View style={[styles.glass, style]}>
      <BlurView intensity={40} tint="dark" style={[styles.blur, { borderRadius }]} />
      {icon ? <Icon name={icon} size={22} color={iconColor} /> : null}
      {children}
      {text ? (
        <Type variant="label" color={ON_GLASS} center style={styles.text}>
          {text}
        </Type>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 26,
    overflow: 'hidden',
    backgroundColor: 'rgba(20, 20, 22, 0.66)',
  },
  blur: { position: 'absolute', inset: 0, zIndex: -1 },
  text: { flexShrink: 1 },
});
