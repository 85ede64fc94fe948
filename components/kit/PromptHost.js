// Draws the open prompt: a sheet within thumb's reach on a phone, a dialog on a wide window.
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOAT_SHADOW, GAP, RADIUS } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { usePrompts } from '../../stores/promptStore.js';
import { useRoom } from '../../hooks/useRoom.js';
import { KeyboardRoom } from './KeyboardRoom.js';
import { Overlay } from './Overlay';
import { PROMPT_BODIES } from './PromptBodies.js';
import { Rise } from './Rise.js';

const DOUBLE_TAP_MS = 400;

// A glove often taps twice, and the second tap would answer a question that nobody has read.
function DoubleTapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
}

function Sheet({ prompt }) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { wide } = useRoom();
  const Body = PROMPT_BODIES[prompt.kind];
  const cancel = () => prompt.close();
  return (
    <Overlay label={prompt.title} onClose={cancel}>
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        // A stray touch must not throw away a typed note.
        onStartShouldSetResponder={() => prompt.kind !== 'note'}
        onResponderRelease={cancel}
      />
      <KeyboardRoom style={[styles.stage, wide && styles.centred]}>
        <Rise
          style={[
            styles.sheet,
            { backgroundColor: palette.surface, marginTop: top + GAP, marginBottom: bottom + 8 },
          ]}
        >
          <Body {...prompt} />
        </Rise>
      </KeyboardRoom>
      {prompt.kind === 'confirm' && <DoubleTapShield />}
    </Overlay>
  );
}

export function PromptHost() {
  const prompt = usePrompts((state) => state.prompt);
  useEffect(() => {
    if (prompt && prompt.kind !== 'note') Keyboard.dismiss();
  }, [prompt]);
  useEffect(() => () => usePrompts.getState().prompt?.close(), []);
  return prompt && <Sheet key={prompt.id} prompt={prompt} />;
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOAT_SHADOW,
  },
});
