// What each kind of prompt puts in the sheet.
import { useState } from 'react';
import { View } from 'react-native';
import { kitWords } from '../../locales/kit.js';
import { Button } from './Button.js';
import { Inline } from './Card.js';
import { Icon } from './Icon.js';
import { Row } from './Rows.js';
import { TextField } from './TextField.js';

function ConfirmBody({ confirmLabel = kitWords.confirm, danger, close }) {
  const variant = danger ? 'danger' : 'primary';
  return <Button title={confirmLabel} variant={variant} onPress={() => close(true)} />;
}

function NoteBody({ label = kitWords.note, initial = '', optional, suggestions, ...prompt }) {
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const missing = !optional && !text.trim();
  const finish = () => (missing ? setTried(true) : prompt.close(text.trim()));
  return (
    <>
      <TextField
        {...{ label, optional }}
        value={text}
        onChangeText={setText}
        onSubmitEditing={finish}
        maxLength={prompt.maxLength}
        autoFocus={!suggestions && !optional}
        error={tried && missing ? kitWords.required : prompt.error}
      />
      {suggestions ? (
        <Inline wrap>
          {suggestions.map((words) => (
            <Button
              key={words}
              compact
              variant="neutral"
              title={words}
              onPress={() => setText(words)}
            />
          ))}
        </Inline>
      ) : null}
      <ConfirmBody {...prompt} close={finish} />
    </>
  );
}

function ChoiceBody({ options, selected, close }) {
  return (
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
          onPress={() => close(value)}
        />
      ))}
    </View>
  );
}

export const PROMPT_BODIES = {
  confirm: ConfirmBody,
  note: NoteBody,
  choice: ChoiceBody,
  sheet: ({ render, close }) => render(close),
};
