// A labelled text input with its unit and error. Other props go to the TextInput.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CONTROL_HEIGHT } from '../../constants/measures.js';
import { INTER } from '../../constants/typeScale.js';
import { useLook } from '../../contexts/LookContext.js';
import { kitWords } from '../../locales/kit.js';
import { IconButton } from './Button.js';
import { Field, useFieldBox } from './Field.js';
import { Icon } from './Icon.js';
import { Type } from './Type.js';

export function TextField(props) {
  const { label, optional, aside, error, warning, hint, style, ...own } = props;
  const { unit, icon, trailing, inputStyle, onFocus, onBlur, ...input } = own;
  const { palette, dark } = useLook();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ error, warning, focused });
  const noteFocus = (now, then) => (event) => {
    setFocused(now);
    then?.(event);
  };
  return (
    <Field {...{ label, optional, aside, error, warning, hint, style }}>
      <View style={box}>
        {icon ? <Icon name={icon} size={20} tone="muted" style={styles.icon} /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={noteFocus(true, onFocus)}
          onBlur={noteFocus(false, onBlur)}
          style={[
            styles.input,
            { color: palette.text },
            icon && styles.afterIcon,
            input.multiline && styles.multiline,
            inputStyle,
          ]}
          {...input}
        />
        {unit ? (
          <Type tone="muted" style={styles.unit}>
            {unit}
          </Type>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField({ label, ...input }) {
  const clear = () => input.onChangeText('');
  return (
    <TextField
      icon="search"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        input.value ? (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={kitWords.clearSearch}
            onPress={clear}
          />
        ) : null
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 14,
    fontFamily: INTER.regular,
    fontSize: 17,
    // The box round it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  icon: { marginLeft: 14 },
  afterIcon: { paddingLeft: 8 },
  unit: { marginRight: 14 },
});
