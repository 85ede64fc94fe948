// A raised surface, which is a button when given onPress, and a wrapping row for its contents.
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, GUTTER, RADIUS } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { filled } from './painted.js';
import { Tap } from './Tap.js';

export function Card({ style, ...rest }) {
  const Surface = rest.onPress ? Tap : View;
  const backgroundColor = usePalette().surface;
  return <Surface style={[styles.card, filled(backgroundColor), style]} {...rest} />;
}

export function Inline({ gap = 8, wrap, spread, stretch, style, ...rest }) {
  return (
    <View
      style={[
        styles.inline,
        { gap },
        wrap && styles.wrap,
        spread && styles.spread,
        stretch && styles.stretch,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, gap: 8, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  stretch: { alignItems: 'stretch' },
  spread: { justifyContent: 'space-between' },
});
