// A floating message, clear of the job's number, the keypad and the main action.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { FLOAT_SHADOW, GAP, GUTTER, RADIUS } from '../../constants/measures.js';
import { useLook } from '../../contexts/LookContext.js';
import { hideToast, usePrompts } from '../../stores/promptStore.js';
import { Button } from './Button.js';
import { IconDisc, TONE_ICONS } from './Icon.js';
import { Rise } from './Rise.js';
import { Type } from './Type.js';

const BRIEF_MS = 2500;
const LONG_MS = 6000;

export function Toast({ message, detail, tone = 'success', icon, action, style }) {
  const { palette, dark } = useLook();
  const backgroundColor = dark ? palette.field : palette.surface;
  return (
    <Rise
      from={12}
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

const isBrief = ({ tone, action, detail }) => tone === 'success' && !action && !detail;

/** Mounted once, so that a toast outlives the screen that raised it. */
export function ToastTimer() {
  const toast = usePrompts((state) => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, isBrief(toast) ? BRIEF_MS : LONG_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);
  return null;
}

function Floating({ toast, top }) {
  if (!useIsFocused()) return null;
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View style={[styles.place, top === undefined ? { bottom: GAP } : { top }]}>
      <Toast
        {...toast}
        style={isBrief(toast) && styles.brief}
        action={toast.action && { ...toast.action, onPress: act }}
      />
    </View>
  );
}

/** Shows the toast while its screen is in front: at the foot of its parent, or at `top`. */
export function ToastPlace({ top }) {
  const toast = usePrompts((state) => state.toast);
  return toast && <Floating key={toast.id} {...{ toast, top }} />;
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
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
  brief: {
    width: 'auto',
    minWidth: 200,
    maxWidth: '80%',
    padding: 6,
    paddingRight: 18,
    borderRadius: 24,
  },
  passive: { pointerEvents: 'none' },
  words: { flexGrow: 1, flexShrink: 1 },
});
