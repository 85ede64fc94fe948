// Fields for a calendar day ("2027-01-06") and an instant (ISO 8601). Blank is "".
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isValid } from 'date-fns/isValid';
import { startOfMinute } from 'date-fns/startOfMinute';
import { dateWords, kitWords } from '../../locales/kit.js';
import { dayOf, toDate } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';
import { Button, IconButton } from './Button.js';
import { Inline } from './Card.js';
import { Field } from './Field.js';
import { WhenPicker } from './WhenPicker';

// A half-typed date must fail its field's check. As a blank, an optional one would be dropped.
const UNFINISHED = 'unfinished';

/** Only a field that is `checked` afterwards gives that value. */
function WhenField({ withTime, checked, value, onChange, ...field }) {
  const { label, optional } = field;
  // Only a new picker forgets what was half typed into it.
  const [cleared, setCleared] = useState(0);
  const unfinished = value === UNFINISHED;
  const error = field.error && unfinished ? dateWords.unfinished(withTime) : field.error;
  const shortcut = withTime ? dateWords.now : dateWords.today;
  const set = (date) => {
    if (!date) onChange('');
    else if (!isValid(date)) onChange(checked ? UNFINISHED : '');
    else onChange(withTime ? startOfMinute(date).toISOString() : dayOf(date));
  };
  return (
    <Field {...field} error={error}>
      <Inline wrap>
        <WhenPicker
          key={cleared}
          {...{ label, error, withTime }}
          date={value && !unfinished ? toDate(value) : null}
          onChange={set}
        />
        {optional && value ? (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={kitWords.clear(label)}
            onPress={() => {
              setCleared(cleared + 1);
              set(null);
            }}
          />
        ) : (
          <Button
            variant="secondary"
            title={shortcut}
            label={dateWords.setTo(label, shortcut)}
            onPress={() => set(new Date(shopNow()))}
            style={styles.shortcut}
          />
        )}
      </Inline>
    </Field>
  );
}

export const DayField = (props) => <WhenField {...props} />;
export const InstantField = (props) => <WhenField withTime {...props} />;

const styles = StyleSheet.create({
  // It fills a line of its own, and beside the picker gives way to it.
  shortcut: { flexGrow: 1 },
});
