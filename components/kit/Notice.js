// A message that stays in the page, with an optional action.
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { Button } from './Button.js';
import { Icon, TONE_ICONS } from './Icon.js';
import { Type } from './Type.js';

export function Notice({ tone = 'primary', icon, title, message, action, style, children }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }, style]}
    >
      <View style={styles.body}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} tone={tone} />
        <View style={styles.words}>
          {title ? (
            <Type variant="label" tone={tone}>
              {title}
            </Type>
          ) : null}
          {message ? <Type style={styles.message}>{message}</Type> : null}
          {children}
        </View>
      </View>
      {action ? (
        <Button compact variant={tone === 'primary' ? 'secondary' : tone} {...action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  body: { flex: 1, flexDirection: 'row', gap: 8, padding: 12 },
  words: { flex: 1, gap: 2 },
  message: { fontSize: 15, lineHeight: 20 },
});
