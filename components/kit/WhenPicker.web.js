// The browser's own date input, since the native picker draws nothing on the web.
import { useState } from 'react';
import { View } from 'react-native';
import { format, isValid } from 'date-fns';
import { CONTROL_HEIGHT } from '../../constants/measures.js';
import { INTER } from '../../constants/typeScale.js';
import { usePalette } from '../../contexts/LookContext.js';
import { toDate } from '../../utils/dates.js';
import { useFieldBox } from './Field.js';

export function WhenPicker({ label, error, date, withTime, onChange, style }) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ error, focused });
  const read = ({ target }) => {
    const typed = toDate(target.value);
    onChange(isValid(typed) ? typed : null);
  };
  return (
    <View style={[box, style]}>
      <input
        type={withTime ? 'datetime-local' : 'date'}
        aria-label={label}
        aria-invalid={Boolean(error)}
        max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
        value={date ? format(date, withTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd') : ''}
        onChange={read}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...INPUT, color: date ? palette.text : palette.muted }}
      />
    </View>
  );
}

const INPUT = {
  flex: 1,
  minWidth: 0,
  height: CONTROL_HEIGHT - 2,
  padding: '0 12px 0 14px',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: INTER.regular,
  fontSize: 16,
};
