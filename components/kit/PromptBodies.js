// What each kind of prompt puts in the sheet.
import { useState } from 'react';
import { View } from 'react-native';
import { kitWords } from '../../locales/kit.js';
import { Button } from './Button.js';
import { Inline } from './Card.js';
import { Icon } from './Icon.js';
import { PromptLayout } from './PromptLayout.js';
import { Row } from './Rows.js';
import { TextField } from './TextField.js';

const ConfirmBody = (prompt) => (
  <PromptLayout prompt={prompt} onConfirm={() => prompt.close(true)} />
);

function NoteBody({ label = kitWords.note, initial = '', optional, suggestions, ...prompt }) {
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const missing = !optional && !text.trim();
  const finish = () => (missing ? setTried(true) : prompt.close(text.trim()));
  return (
    <PromptLayout inRow prompt={prompt} onConfirm={finish}>
      <TextField
        {...{ label, optional }}
        value={text}
        onChangeText={setText}
        onSubmitEditing={finish}
        maxLength={prompt.maxLength}
        multiline={prompt.multiline}
        autoFocus={!suggestions && !optional}
        error={tried && missing ? kitWords.required : prompt.error}
      />
      {suggestions ? (
        <Inline wrap>
          {suggestions.map((words) => (
            <Button
              key={words}
              compact
              variant="secondary"
              title={words}
              onPress={() => setText(words)}
              style={{ maxWidth: '100%' }}
            />
          ))}
        </Inline>
      ) : null}
    </PromptLayout>
  );
}

function ChoiceBody({ options, selected, ...prompt }) {
  return (
    <PromptLayout prompt={prompt}>
      <View>
        {options.map(({ value, label, detail, icon, tone, danger, disabled }) => (
          <Row
            key={String(value)}
            {...{ label, detail, icon, disabled }}
            title={label}
            accessibilityHint={detail}
            tone={danger ? 'danger' : tone}
            chevron={false}
            trailing={value === selected ? <Icon name="checkmark" tone="primary" /> : null}
            onPress={() => prompt.close(value)}
          />
        ))}
      </View>
    </PromptLayout>
  );
}

export const PROMPT_BODIES = {
  confirm: ConfirmBody,
  note: NoteBody,
  choice: ChoiceBody,
  sheet: (prompt) => <PromptLayout prompt={prompt}>{prompt.render(prompt.close)}</PromptLayout>,
};
