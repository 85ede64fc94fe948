// A number pad for gloves. A hardware keyboard or a wired gauge types into it too.
import { useRef } from 'react';
// eslint-disable-next-line no-restricted-imports -- the same digit twice is no double tap
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { RADIUS } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { usePrompts } from '../../stores/promptStore.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useRoom } from '../../hooks/useRoom.js';
import { keypadWords } from '../../locales/kit.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { Button } from '../kit/Button.js';
import { DOUBLE_TAP_MS, forgetTap } from '../kit/doubleTap.js';
import { Icon } from '../kit/Icon.js';
import { Type } from '../kit/Type.js';
import { KeyCatcher } from './KeyCatcher';
import { pressKey } from './pressKey.js';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['mark', '0', 'erase'],
];
const KEY_GAP = 6;

function Key({ name, face, style, ...handlers }) {
  const palette = usePalette();
  const resting = name in keypadWords ? palette.neutral.tint : palette.surface;
  return (
    <Pressable
      role="button"
      aria-label={keypadWords[name] ?? name}
      style={({ pressed }) => [
        styles.key,
        style,
        { backgroundColor: pressed ? palette.outline : resting, borderColor: palette.border },
      ]}
      {...handlers}
    >
      {name === 'erase' ? (
        <Icon name="backspace-outline" size={28} />
      ) : (
        <Type variant="heading" selectable={false} style={styles.face}>
          {face}
        </Type>
      )}
    </Pressable>
  );
}

// Some gauges end a reading with Enter twice.
function useSingleEnter({ onChange, onEnter }) {
  const enteredAt = useRef(-Infinity);
  return {
    onChange(text) {
      enteredAt.current = -Infinity;
      onChange(text);
    },
    onEnter(text) {
      if (performance.now() - enteredAt.current < DOUBLE_TAP_MS) return;
      enteredAt.current = performance.now();
      onEnter(text);
    },
  };
}

export function Keypad({ value, onChange, onEnter, enterLabel, minus, extraKey }) {
  const wired = useSingleEnter({ onChange, onEnter });
  const buzz = useHaptics();
  const { tall, largeText, keyHeight } = useRoom();
  const rowsHigh = (rows) => ({ minHeight: rows * (keyHeight + KEY_GAP) - KEY_GAP });
  // Beside the digits, the actions leave one more row for the reading and its verdict.
  const beside = !tall || largeText;
  const focused = useIsFocused();
  const prompting = usePrompts((state) => state.prompt !== null);
  const mark = deviceDecimalMark();
  const faces = { mark, minus: '+/−' };
  const key = (name) => (
    <Key
      key={name}
      name={name}
      face={faces[name] ?? name}
      style={rowsHigh(1)}
      onPress={() => {
        buzz();
        forgetTap();
        onChange(pressKey(value, name, mark));
      }}
      onLongPress={name === 'erase' ? () => onChange('') : undefined}
    />
  );
  return (
    <View testID="keypad" style={beside ? styles.row : styles.pad}>
      <View style={[styles.pad, beside && styles.digits]}>
        {ROWS.map((names) => (
          <View key={names[0]} style={styles.row}>
            {names.map(key)}
          </View>
        ))}
      </View>
      <View style={beside ? styles.column : styles.row}>
        {minus ? key('minus') : null}
        {extraKey ? (
          <Button compact variant="neutral" {...extraKey} style={[styles.side, rowsHigh(1)]} />
        ) : null}
        <Button
          title={enterLabel}
          onPress={() => onEnter(value)}
          style={[styles.enter, rowsHigh(beside ? 3 : 1)]}
        />
      </View>
      {focused && !prompting && <KeyCatcher value={value} {...wired} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: KEY_GAP },
  digits: { flex: 3, flexBasis: 12 },
  column: { flex: 1, gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  face: { fontSize: 28, lineHeight: 34 },
  side: { flex: 1, paddingHorizontal: 0 },
  enter: { flex: 2, flexBasis: 10, paddingHorizontal: 7 },
});
