// The reading being typed on the keypad, large enough to check at arm's length.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/measures.js';
import { TYPE_SCALE } from '../../constants/typeScale.js';
import { usePalette } from '../../contexts/LookContext.js';
import { keypadWords } from '../../locales/kit.js';
import { Field } from '../kit/Field.js';
import { Type } from '../kit/Type.js';

// A bold figure's width for each point of size, and what the caret and the unit take.
const FIGURE_WIDTH = 0.65;
const BESIDE = 54;

export function ReadingDisplay({ label, value, unit, tone, error, hint, trailing }) {
  const palette = usePalette();
  const [width, setWidth] = useState(Infinity);
  // A reading shrinks to fit, since one that is cut short cannot be checked.
  const fits = (width - BESIDE) / (Math.max(1, value.length) * FIGURE_WIDTH);
  const fontSize = Math.max(12, Math.min(TYPE_SCALE.reading.fontSize, Math.floor(fits)));
  const shade = palette[error ? 'danger' : tone];
  const box = {
    backgroundColor: shade?.tint ?? palette.surface,
    borderColor: shade?.fill ?? palette.outline,
  };
  return (
    <Field error={error} hint={hint}>
      <View style={[styles.display, box]}>
        <View
          accessible
          role="status"
          aria-label={`${label}: ${value ? `${value} ${unit ?? ''}`.trim() : keypadWords.empty}`}
          onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || Infinity)}
          style={styles.reading}
        >
          <Type variant="reading" numberOfLines={1} allowFontScaling={false} style={{ fontSize }}>
            {value}
          </Type>
          <View style={[styles.caret, { backgroundColor: palette.primary.fill }]} />
          <Type variant="header" tone="neutral">
            {unit}
          </Type>
        </View>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  display: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  reading: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  caret: { width: 3, height: 36, marginLeft: 2, marginRight: 8, borderRadius: 2 },
});
