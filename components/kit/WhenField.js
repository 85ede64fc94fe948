// Fields for a calendar day ("2027-01-06") and an instant (ISO 8601). Blank is "".
import { StyleSheet } from 'react-native';
import { startOfMinute } from 'date-fns';
import { dateWords, kitWords } from '../../locales/kit.js';
import { dayOf, toDate } from '../../utils/dates.js';
import { Button, IconButton } from './Button.js';
import { Inline } from './Card.js';
import { Field } from './Field.js';
import { WhenPicker } from './WhenPicker';

function WhenField({ withTime, value, onChange, ...field }) {
  const { label, optional, error } = field;
  const shortcut = withTime ? dateWords.now : dateWords.today;
  const set = (date) => {
    if (!date) onChange('');
    else onChange(withTime ? startOfMinute(date).toISOString() : dayOf(date));
  };
  return (
    <Field {...field}>
      <Inline>
        <WhenPicker
          {...{ label, error, withTime }}
          date={value ? toDate(value) : null}
          onChange={set}
          style={styles.picker}
        />
        {optional && value ? (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={kitWords.clear(label)}
            onPress={() => set(null)}
          />
        ) : (
          <Button
            variant="secondary"
            title={shortcut}
            label={dateWords.setTo(label, shortcut)}
            onPress={() => set(new Date())}
          />
        )}
      </Inline>
    </Field>
  );
}

export const DayField = (props) => <WhenField {...props} />;
export const InstantField = (props) => <WhenField withTime {...props} />;

const styles = StyleSheet.create({
  picker: { flex: 1 },
});
