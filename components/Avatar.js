// A person's initials in a circle.
import { StyleSheet, View } from 'react-native';
import { Type, usePalette } from './kit/index.js';

function initialsOf(name) {
  // A remark such as "(agency)" is no part of the name.
  const [first = '', ...rest] = name.replace(/\(.*?\)/g, ' ').match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return [first, ...rest.slice(-1)].map((word) => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name, tone = 'primary', large, small }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View
      aria-hidden
      style={[styles.disc, large && styles.large, small && styles.small, { backgroundColor }]}
    >
      <Type
        variant={large ? 'heading' : small ? 'caption' : 'label'}
        tone={tone}
        maxFontSizeMultiplier={1}
      >
        {initialsOf(name)}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: 32, alignItems: 'center', justifyContent: 'center' },
  small: { width: 30, height: 30 },
  large: { width: 64, height: 64 },
});
