// Buttons: primary for a screen's main action, then secondary, danger and plain.
import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, TARGET } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { Icon } from './Icon.js';
import { filled } from './painted.js';
import { Tap } from './Tap.js';
import { GrowthLimit, Type } from './Type.js';

// Two buttons share a phone's width, and each must hold its longest word.
const MOST_GROWTH = 1.5;

function coloursOf(palette, variant, disabled) {
  if (variant === 'plain') return ['transparent', disabled ? palette.muted : palette.primary.ink];
  if (disabled) return [palette.neutral.tint, palette.muted];
  if (variant === 'primary') return [palette.action, palette.onAction];
  const { tint, ink } = palette[variant === 'secondary' ? 'primary' : variant];
  return [tint, ink];
}

export function Button({ title, icon, variant = 'primary', compact, busy, disabled, ...rest }) {
  const [backgroundColor, color] = coloursOf(usePalette(), variant, disabled);
  return (
    <Tap
      label={title}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      {...rest}
      style={[styles.button, compact && styles.compact, filled(backgroundColor), rest.style]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon ? <Icon name={icon} size={20} color={color} /> : null}
      <Type
        variant={compact ? 'label' : 'header'}
        color={color}
        center
        maxFontSizeMultiplier={Math.min(use(GrowthLimit), MOST_GROWTH)}
        style={styles.title}
      >
        {title}
      </Type>
    </Tap>
  );
}

export function IconButton({ icon, tone = 'primary', color, size = 24, style, ...rest }) {
  return (
    <Tap style={[styles.round, style]} {...rest}>
      <Icon name={icon} size={size} tone={rest.disabled ? 'muted' : tone} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TARGET, gap: 6, paddingHorizontal: 14 },
  title: { flexShrink: 1 },
  round: { borderRadius: TARGET / 2, alignItems: 'center', justifyContent: 'center' },
});
