// A state or verdict as a word, an icon and a tone.
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { Icon } from './Icon.js';
import { filled } from './painted.js';
import { Type } from './Type.js';

export function Badge({ label, icon, tone = 'neutral', large, style }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.badge, large && styles.large, filled(backgroundColor), style]}>
      {icon ? <Icon name={icon} size={large ? 18 : 14} tone={tone} /> : null}
      <Type variant={large ? 'label' : 'caption'} tone={tone} style={styles.word}>
        {label}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.badge,
  },
  large: { gap: 6, paddingHorizontal: 12, paddingVertical: 7 },
  word: { flexShrink: 1 },
});
