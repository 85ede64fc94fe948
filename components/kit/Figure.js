// A value under its caption. `look` holds further props for the value’s Type.
import { View } from 'react-native';
import { Type } from './Type.js';

export function Figure({ label, labelTone = 'muted', look, children, ...frame }) {
  return (
    <View {...frame}>
      <Type variant="note" tone={labelTone}>
        {label}
      </Type>
      <Type variant="heading" figures {...look}>
        {children}
      </Type>
    </View>
  );
}
