// An unseen input that takes a hardware keyboard's keys without raising the phone's own.
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { LONGEST_READING } from './pressKey.js';

export function KeyCatcher({ value, onChange, onEnter }) {
  const input = useRef(null);

  useEffect(() => {
    // Another field on the screen may have borrowed the focus.
    const listener = Keyboard.addListener('keyboardDidHide', () => input.current?.focus());
    return () => listener.remove();
  }, []);

  return (
    <TextInput
      ref={input}
      testID="key-catcher"
      accessible={false}
      importantForAccessibility="no"
      autoFocus
      caretHidden
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      maxLength={LONGEST_READING}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={(event) => onEnter(event?.nativeEvent?.text ?? value)}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
