// The reading being typed on the keypad, large enough to check at arm's length.
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { keypadWords } from '../../locales/kit.js';
import { Field } from '../kit/Field.js';
import { Type } from '../kit/Type.js';

const LONGEST_AT_FULL_SIZE = 7;

export function ReadingDisplay({ label, value, unit, tone, error, hint, trailing }) {
  const palette = usePalette();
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
          style={styles.reading}
        >
          <Type
            variant="reading"
            numberOfLines={1}
            style={value.length > LONGEST_AT_FULL_SIZE && styles.long}
          >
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
  long: { fontSize: 26, flexShrink: 1 },
  caret: { width: 3, height: 36, marginLeft: 2, marginRight: 8, borderRadius: 2 },
});
