// Pads its foot by as much as the keyboard covers. Its parent must start at the top of the screen.
import { useState } from 'react';
import { View } from 'react-native';
import { useKeyboardTop } from './keyboardTop';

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
