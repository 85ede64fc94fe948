// A sideways row of filters, each with an optional count. One is selected.
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, TARGET } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Type } from './Type.js';

function Pill({ option: { label, count, icon }, selected, onPress }) {
  const palette = usePalette();
  const color = selected ? palette.onAction : palette.text;
  const counted = count !== undefined;
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={counted ? `${label}, ${count}` : label}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: selected ? palette.action : palette.neutral.tint }]}
    >
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      <Type variant="label" color={color}>
        {label}
      </Type>
      {counted && (
        <View style={[styles.count, { backgroundColor: selected ? color : palette.surface }]}>
          <Type variant="caption" color={selected ? palette.action : palette.muted} figures center>
            {count}
          </Type>
        </View>
      )}
    </Tap>
  );
}

export function Pills({ label, options, value, onChange, style }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            option={option}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, past the gutter of its parent.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: TARGET / 2,
  },
  count: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 11 },
});
