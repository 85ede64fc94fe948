// Android asks for the day and the time in two dialogs.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

const open = (mode, value) =>
  new Promise((resolve) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, picked) => resolve(picked),
      onDismiss: () => resolve(null),
    }),
  );

export async function pickWhen({ date, withTime }) {
  const day = await open('date', date);
  return day && withTime ? open('time', day) : day;
}
