// A box that opens the phone's own date and time picker.
import { StyleSheet } from 'react-native';
import { dateWords } from '../../locales/kit.js';
import { showDay, showInstant } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';
import { PickerBox } from './PickerBox.js';
import { pickWhen } from './pickWhen';

export function WhenPicker({ date, withTime, onChange, ...box }) {
  const pick = async () => {
    const picked = await pickWhen({
      title: box.label,
      date: date ?? new Date(shopNow()),
      withTime,
    });
    if (picked) onChange(picked);
  };
  return (
    <PickerBox
      {...box}
      text={date && (withTime ? showInstant(date) : showDay(date))}
      placeholder={dateWords.notSet}
      icon={withTime ? 'time-outline' : 'calendar-outline'}
      onPress={pick}
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({
  box: { flex: 1000 },
});
