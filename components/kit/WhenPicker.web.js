// The browser's own date input, since the native picker draws nothing on the web.
import { useState } from 'react';
import { View } from 'react-native';
import { format } from 'date-fns/format';
import { CONTROL_HEIGHT } from '../../constants/measures.js';
import { INTER } from '../../constants/typeScale.js';
import { usePalette } from '../../contexts/LookContext.js';
import { toDate } from '../../utils/dates.js';
import { useFieldBox } from './Field.js';

// The browser reads a typed 27 as the year 0027.
const inThisCentury = (text) => text.replace(/^00/, '20');

export function WhenPicker({ label, error, date, withTime, onChange }) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ error, focused });
  // A year is typed digit by digit, so the field keeps "0002" for as long as it has the focus.
  const [typed, setTyped] = useState('');
  const read = ({ target }) => {
    setTyped(target.value);
    onChange(target.value || target.validity.badInput ? toDate(inThisCentury(target.value)) : null);
  };
  const text = date ? format(date, withTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd') : '';
  return (
    <View style={[box, BOX]}>
      <input
        type={withTime ? 'datetime-local' : 'date'}
        aria-label={label}
        aria-invalid={Boolean(error)}
        max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
        value={focused && inThisCentury(typed) === text ? typed : text}
        onChange={read}
        // The browser reports no change while a date is half typed.
        onKeyUp={(event) => event.target.value || read(event)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...INPUT, color: date ? palette.text : palette.muted }}
      />
    </View>
  );
}

// As wide as its text at least, so that the button beside it wraps before the time is cut off.
const BOX = { flexGrow: 1000, flexShrink: 1 };

const INPUT = {
  flex: 'auto',
  minWidth: 0,
  height: CONTROL_HEIGHT - 2,
  padding: '0 8px 0 14px',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: INTER.regular,
  fontSize: 'min(16px, 5vw)',
};
