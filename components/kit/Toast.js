// A floating message. It sits below the header, clear of Back, the keypad and the main action.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOAT_SHADOW, GAP, GUTTER, RADIUS } from '../../constants/measures.js';
import { useLook } from '../../contexts/LookContext.js';
import { hideToast, usePrompts } from '../../contexts/prompts.js';
import { Button } from './Button.js';
import { IconDisc, TONE_ICONS } from './Icon.js';
import { Rise } from './Rise.js';
import { Type } from './Type.js';

const BRIEF_MS = 2500;
const LONG_MS = 6000;
const BELOW_HEADER = 72;

export function Toast({ message, detail, tone = 'success', icon, action, style }) {
  const { palette, dark } = useLook();
  const backgroundColor = dark ? palette.field : palette.surface;
  return (
    <Rise
      from={-16}
      role="alert"
      style={[styles.toast, !action && styles.passive, { backgroundColor }, style]}
    >
      <IconDisc name={icon ?? TONE_ICONS[tone]} tone={tone} size={36} />
      <View style={styles.words}>
        <Type variant="label">{message}</Type>
        {detail ? (
          <Type variant="note" tone="muted">
            {detail}
          </Type>
        ) : null}
      </View>
      {action ? (
        <Button compact variant="secondary" title={action.label} onPress={action.onPress} />
      ) : null}
    </Rise>
  );
}

export function ToastHost() {
  const toast = usePrompts((state) => state.toast);
  const top = useSafeAreaInsets().top + BELOW_HEADER;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const brief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(hideToast, brief ? BRIEF_MS : LONG_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  if (!toast) return null;
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View style={[styles.host, { top }]}>
      <Toast key={toast.id} {...toast} action={toast.action && { ...toast.action, onPress: act }} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    borderRadius: RADIUS.toast,
    boxShadow: FLOAT_SHADOW,
  },
  passive: { pointerEvents: 'none' },
  words: { flex: 1 },
});
