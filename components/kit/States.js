// What a screen shows while it loads, when it is empty and when it fails.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/LookContext.js';
import { kitWords } from '../../locales/kit.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Notice } from './Notice.js';
import { Type } from './Type.js';

export function EmptyState({ icon = 'file-tray-outline', title, message, action, children }) {
  return (
    <View style={styles.middle}>
      <Icon name={icon} size={64} color={usePalette().neutral.fill} />
      <Type variant="header" center>
        {title}
      </Type>
      {message ? (
        <Type tone="muted" center style={styles.message}>
          {message}
        </Type>
      ) : null}
      {action ? <Button {...action} style={styles.action} /> : null}
      {children}
    </View>
  );
}

export function LoadingState({ label = kitWords.loading }) {
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={label} size="large" color={usePalette().muted} />
    </View>
  );
}

export function ErrorState({ title = kitWords.failed, error, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={error?.message}
      action={onRetry && { title: kitWords.retry, variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** For a failed read of one part of a screen, where the rest still works. */
export function ErrorNotice({ title, error, onRetry }) {
  const action = onRetry && { title: kitWords.retry, onPress: onRetry };
  return <Notice tone="danger" title={title} message={error.message} action={action} />;
}

export function ProgressBar({ label, fraction, tone = 'primary' }) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.neutral.tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  message: { maxWidth: 340 },
  action: { marginTop: 12, minWidth: 180 },
  bar: { height: 8, borderRadius: 4 },
});
