// Where a spreadsheet's rows are pasted: a text field, and the clipboard's button while it is empty.
import { pasteWords as words } from '../../locales/paste.js';
import { Button, Notice, TextField } from '../kit/index.js';
import { pasteInto } from './pasteInto.js';

// A text field takes seconds to lay out thousands of rows, and nobody edits them there.
const LONGEST_SHOWN = 20_000;

/** An `error` that needs an answer is left to the question that follows. */
export function PasteBox({ label, hint, text, setText, error }) {
  const problem = error?.needs ? undefined : error?.message;
  if (text.length > LONGEST_SHOWN) {
    return (
      <Notice
        tone={problem ? 'danger' : 'neutral'}
        icon="clipboard-outline"
        title={words.long}
        message={problem}
        action={{ title: words.clear, onPress: () => setText('') }}
      />
    );
  }
  return (
    <>
      <TextField
        multiline
        label={label}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={{ maxHeight: 120, fontSize: 14 }}
        error={problem}
        hint={text ? undefined : hint}
      />
      {!text && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          title={words.fromClipboard}
          onPress={() => pasteInto(setText)}
        />
      )}
    </>
  );
}
