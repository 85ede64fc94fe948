// The face of a field whose value is picked elsewhere: in a sheet or a system picker.
import { StyleSheet } from 'react-native';
import { useFieldBox } from './Field.js';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Type } from './Type.js';

export function PickerBox({ label, text, placeholder, icon, error, onPress, style }) {
  const box = useFieldBox({ error });
  return (
    <Tap
      label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      style={[box, styles.box, style]}
    >
      <Type tone={text ? undefined : 'muted'} style={styles.text}>
        {text || placeholder}
      </Type>
      <Icon name={icon} size={20} tone="muted" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  box: { gap: 8, paddingHorizontal: 14, paddingVertical: 8 },
  text: { flex: 1, fontSize: 17 },
});
