// A sideways row of filters, each with an optional count. One is selected.
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, TARGET } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { useRoom } from '../../hooks/useRoom.js';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Type } from './Type.js';

const PILL_GAP = 8;

function Pill({ option: { label, count, icon }, selected, onPress, onLayout, snug }) {
  const palette = usePalette();
  const color = selected ? palette.onAction : palette.text;
  const counted = count !== undefined;
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={counted ? `${label}, ${count}` : label}
      {...{ onPress, onLayout }}
      style={[
        styles.pill,
        snug && styles.snug,
        { backgroundColor: selected ? palette.action : palette.neutral.tint },
      ]}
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

/** With `follows`, the strip scrolls to the selected one, for a choice that moves on by itself. */
export function Pills({ label, options, value, onChange, follows, style }) {
  const { wide } = useRoom();
  const strip = useRef(null);
  const widths = useRef([]);
  const place = options.findIndex((option) => option.value === value);
  useEffect(() => {
    if (!follows) return;
    // The one before it stays in sight.
    const passed = widths.current.slice(0, Math.max(0, place - 1));
    strip.current?.scrollTo({ x: passed.reduce((sum, width) => sum + width + PILL_GAP, 0) });
  }, [follows, place]);
  const measure = (n) => (event) => (widths.current[n] = event.nativeEvent.layout.width);
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wide && styles.wrapped]}>
      {options.map((option, n) => (
        <Pill
          key={String(option.value)}
          option={option}
          snug={wide}
          onLayout={follows ? measure(n) : undefined}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  // A mouse cannot drag a strip sideways.
  if (wide) return <View style={[styles.strip, style]}>{pills}</View>;
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, past the gutter of its parent.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  row: { flexDirection: 'row', gap: PILL_GAP, paddingHorizontal: GUTTER },
  wrapped: { flexWrap: 'wrap' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: TARGET / 2,
  },
  snug: { paddingHorizontal: 12 },
  count: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 11 },
});
