// Pads its foot by as much as the keyboard covers. Its parent must start at the top of the screen.
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { create } from 'zustand';

// KeyboardAvoidingView listens only once mounted, so it leaves a sheet or screen that opens over
// a raised keyboard hidden behind it.
const useKeyboardTop = create(() => null);

function follow(event, top) {
  if (top === useKeyboardTop.getState()) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboardTop.setState(top);
}

const WHEN = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
// iOS can report a top of 0 when its cross-fade setting is on.
Keyboard.addListener(`${WHEN}Show`, (event) => follow(event, event.endCoordinates.screenY || null));
Keyboard.addListener(`${WHEN}Hide`, (event) => follow(event, null));

export function KeyboardRoom({ style, children }) {
  const keyboardTop = useKeyboardTop();
  const [foot, setFoot] = useState(0);
  return (
    <View
      testID="keyboard-room"
      onLayout={({ nativeEvent: { layout } }) => setFoot(layout.y + layout.height)}
      style={[style, { paddingBottom: Math.max(0, foot - (keyboardTop ?? foot)) }]}
    >
      {children}
    </View>
  );
}
