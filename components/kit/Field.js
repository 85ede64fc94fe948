// What every field shares: a label above, a box, and a hint, warning or error below.
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { kitWords } from '../../locales/kit.js';
import { Inline } from './Card.js';
import { Icon, TONE_ICONS } from './Icon.js';
import { Type } from './Type.js';

export function FieldMessage({ error, warning, hint }) {
  const message = error || warning || hint;
  if (!message) return null;
  const tone = (error && 'danger') || (warning && 'warning') || 'muted';
  return (
    <View role={error ? 'alert' : undefined} style={styles.message}>
      {tone !== 'muted' && <Icon name={TONE_ICONS[tone]} size={17} tone={tone} />}
      <Type variant={tone === 'muted' ? 'note' : 'caption'} tone={tone} style={styles.shrink}>
        {message}
      </Type>
    </View>
  );
}

export function Field({ label, optional, aside, error, warning, hint, style, children }) {
  const remark = aside ?? (optional ? kitWords.optional : null);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Inline wrap spread={Boolean(aside)} style={styles.heading}>
          <Type variant="label" style={styles.shrink}>
            {label}
          </Type>
          {typeof remark === 'string' ? (
            <Type
              variant={aside ? 'caption' : 'note'}
              tone={aside ? 'neutral' : 'muted'}
              figures
              style={styles.shrink}
            >
              {remark}
            </Type>
          ) : (
            remark
          )}
        </Inline>
      ) : null}
      {children}
      <FieldMessage error={error} warning={warning} hint={hint} />
    </View>
  );
}

export function useFieldBox({ error, warning, focused } = {}) {
  const palette = usePalette();
  const tone = (error && 'danger') || (warning && 'warning') || (focused && 'primary');
  return [
    styles.box,
    {
      backgroundColor: tone === 'warning' ? palette.warning.tint : palette.surface,
      borderColor: tone ? palette[tone].fill : palette.outline,
    },
    tone && { boxShadow: `0 0 0 ${focused ? 2 : 1}px ${palette[tone].fill}` },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { rowGap: 0 },
  shrink: { flexShrink: 1 },
  message: { flexDirection: 'row', gap: 5 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
