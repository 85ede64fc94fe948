// iOS draws its picker in place, so it gets a sheet of ours.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useLook } from '../../contexts/LookContext.js';
import { openSheet } from '../../stores/promptStore.js';
import { kitWords } from '../../locales/kit.js';
import { Button } from './Button.js';

function Wheels({ date, withTime, onDone }) {
  const [value, setValue] = useState(date);
  return (
    <>
      <DateTimePicker
        value={value}
        mode={withTime ? 'datetime' : 'date'}
        display={withTime ? 'spinner' : 'inline'}
        themeVariant={useLook().dark ? 'dark' : 'light'}
        onValueChange={(_event, picked) => setValue(picked)}
        style={styles.wheels}
      />
      <Button title={kitWords.done} onPress={() => onDone(value)} />
    </>
  );
}

export const pickWhen = ({ title, ...rest }) =>
  openSheet({ title, render: (close) => <Wheels {...rest} onDone={close} /> });

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
