// A page that asks one person for a PIN: dots above, and round keys within thumb's reach.
import { useRef, useState } from 'react';
// eslint-disable-next-line no-restricted-imports -- the same digit twice is no double tap
import { Pressable, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { KeyCatcher } from '../../components/keypad/KeyCatcher';
import { forgetTap } from '../../components/kit/doubleTap.js';
import { Icon, Screen, Type, useHaptics, usePalette } from '../../components/kit/index.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useRoom } from '../../hooks/useRoom.js';
import { keypadWords } from '../../locales/kit.js';
import { sharingWords as words } from '../../locales/sharing.js';
import { PIN_LENGTH } from '../../services/device/pins.js';
import { usePrompts } from '../../stores/promptStore.js';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [null, '0', 'erase'],
];
const LARGE_KEY = 76;

function Key({ name, size, onPress }) {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (!name) return <View style={shape} />;
  const resting = name === 'erase' ? 'transparent' : palette.neutral.tint;
  return (
    <Pressable
      role="button"
      aria-label={keypadWords[name] ?? name}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        shape,
        { backgroundColor: pressed ? palette.outline : resting },
      ]}
    >
      {name === 'erase' ? (
        <Icon name="backspace-outline" size={28} />
      ) : (
        <Type variant="heading" selectable={false} style={styles.face}>
          {name}
        </Type>
      )}
    </Pressable>
  );
}

function Dots({ count }) {
  const { text, muted } = usePalette();
  const filled = { backgroundColor: text, borderColor: text };
  return (
    <View accessible role="img" aria-label={words.typed(count, PIN_LENGTH)} style={styles.dots}>
      {Array.from({ length: PIN_LENGTH }, (_, n) => (
        <View key={n} style={[styles.dot, n < count ? filled : { borderColor: muted }]} />
      ))}
    </View>
  );
}

/** `onPin(pin)` is called at the last digit. What it throws is shown, and the dots are cleared. */
export function PinPad({ user, prompt, onPin, onBack, children }) {
  const buzz = useHaptics();
  const { tall, keyHeight } = useRoom();
  const prompting = usePrompts((state) => state.prompt !== null);
  const [pin, setPin] = useState('');
  const [problem, setProblem] = useState(null);
  // Fingers that know a PIN are faster than React draws.
  const typed = useRef('');
  useAndroidBack(onBack);

  async function type(text) {
    if (typed.current.length === PIN_LENGTH) return;
    setPin((typed.current = text.replace(/\D/g, '').slice(0, PIN_LENGTH)));
    if (typed.current.length < PIN_LENGTH) return;
    try {
      await onPin(typed.current);
      setProblem(null);
    } catch (error) {
      buzz('error');
      setProblem(error.message);
    }
    setPin((typed.current = ''));
  }
  function press(name) {
    buzz();
    forgetTap();
    type(name === 'erase' ? typed.current.slice(0, -1) : typed.current + name);
  }

  return (
    <Screen title={user.name} onBack={onBack} toastOnTop contentStyle={styles.page}>
      <View style={styles.top}>
        {tall && <Avatar large name={user.name} />}
        <Type role="heading" aria-level={2} variant={tall ? 'heading' : 'header'} center>
          {prompt}
        </Type>
        <Dots count={pin.length} />
        <Type role="alert" variant="label" tone="danger" center style={styles.problem}>
          {problem}
        </Type>
      </View>
      <View testID="keypad" style={styles.keys}>
        {ROWS.map((names, row) => (
          <View key={row} style={styles.row}>
            {names.map((name) => (
              <Key
                key={name}
                name={name}
                size={tall ? LARGE_KEY : keyHeight}
                onPress={() => press(name)}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.foot}>{children}</View>
      {!prompting && <KeyCatcher value={pin} onChange={type} onEnter={() => {}} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, paddingBottom: 8 },
  top: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
  dots: { flexDirection: 'row', gap: 16 },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
  // It keeps its room, so that no key moves under a finger.
  problem: { minHeight: 40 },
  keys: { gap: 12 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 24 },
  key: { alignItems: 'center', justifyContent: 'center' },
  face: { fontSize: 28, lineHeight: 34 },
  foot: { minHeight: 52 },
});
