// Draws the open prompt: a sheet within thumb's reach on a phone, a dialog on a wide window.
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOAT_SHADOW, GAP, RADIUS } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { usePrompts } from '../../stores/promptStore.js';
import { useRoom } from '../../hooks/useRoom.js';
import { onFirstTap } from './doubleTap.js';
import { DoubleTapShield } from './DoubleTapShield.js';
import { KeyboardRoom } from './KeyboardRoom.js';
import { Overlay } from './Overlay';
import { PROMPT_BODIES } from './PromptBodies.js';
import { Rise } from './Rise.js';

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
        onResponderRelease={onFirstTap(cancel)}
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
      {/* In a browser a prompt lies above the app's own shield. */}
      <DoubleTapShield />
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
