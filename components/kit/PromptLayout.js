// A prompt's words and content, which scroll, over its buttons, which a keyboard must not hide.
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/measures.js';
import { kitWords } from '../../locales/kit.js';
import { Button } from './Button.js';
import { Type } from './Type.js';

/** `inRow` sets the buttons side by side, which leaves more room above a keyboard. */
export function PromptLayout({ prompt, onConfirm, inRow, children }) {
  const { confirmLabel = kitWords.confirm, cancelLabel = kitWords.cancel } = prompt;
  const [goOn, goBack] = prompt.wary ? ['neutral', 'primary'] : ['primary', 'neutral'];
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Type role="heading" variant="heading" style={styles.title}>
          {prompt.title}
        </Type>
        {prompt.message ? <Type tone="muted">{prompt.message}</Type> : null}
        {children}
      </ScrollView>
      <View style={[styles.buttons, inRow && styles.row]}>
        {onConfirm ? (
          <Button
            title={confirmLabel}
            variant={prompt.danger ? 'danger' : goOn}
            onPress={onConfirm}
            style={inRow && styles.main}
          />
        ) : null}
        <Button
          variant={goBack}
          title={cancelLabel}
          onPress={() => prompt.close()}
          style={inRow && styles.beside}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, padding: 20, paddingBottom: 8 },
  title: { fontSize: 20, lineHeight: 26 },
  buttons: { gap: 8, padding: 20, paddingTop: 8 },
  row: { flexDirection: 'row-reverse' },
  main: { flex: 1 },
  beside: { maxWidth: '48%' },
});
