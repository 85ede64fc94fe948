// A titled card of rows, as in a phone's settings, and the rows that go in it.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useRoom } from '../../hooks/useRoom.js';
import { Card } from './Card.js';
import { Icon, IconDisc } from './Icon.js';
import { Tap } from './Tap.js';
import { Type } from './Type.js';

export function SectionTitle({ children }) {
  return (
    <Type role="heading" aria-level={2} variant="section" tone="muted" style={styles.title}>
      {children}
    </Type>
  );
}

export function Group({ title, footnote, children }) {
  const backgroundColor = usePalette().border;
  return (
    <View style={styles.group}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.rule, { backgroundColor }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Type variant="note" tone="muted" style={styles.footnote}>
          {footnote}
        </Type>
      ) : null}
    </View>
  );
}

/** `value` and `badge` stand beside the title, or under it where large text would squeeze it. */
export function Row(props) {
  const { title, detail, value, icon, tone, leading, trailing, below, ...frame } = props;
  const { badge, chevron, style, ...rest } = frame;
  const under = useRoom().largeText && typeof value !== 'number';
  const Frame = rest.onPress ? Tap : View;
  const titleTone = (rest.disabled && 'muted') || (tone === 'danger' ? tone : undefined);
  const aside =
    value === undefined ? (
      badge
    ) : (
      <Type tone="muted" figures style={!under && styles.value}>
        {value}
      </Type>
    );
  return (
    <Frame style={[styles.row, style]} {...rest}>
      {icon ? <IconDisc name={icon} tone={rest.disabled ? 'neutral' : tone} size={36} /> : leading}
      <View style={styles.words}>
        <Type variant="strong" tone={titleTone}>
          {title}
        </Type>
        {detail ? (
          <Type variant="note" tone="muted">
            {detail}
          </Type>
        ) : null}
        {under && aside ? <View style={styles.below}>{aside}</View> : null}
        {below ? <View style={styles.below}>{below}</View> : null}
      </View>
      {!under && aside}
      {trailing}
      {(chevron ?? Boolean(rest.onPress)) && <Icon name="chevron-forward" size={20} tone="muted" />}
    </Frame>
  );
}

// The whole row is the target, since a switch alone is too small for a glove.
function CheckedRow({ value, onChange, ...row }) {
  const buzz = useHaptics();
  const flip = () => {
    buzz();
    onChange(!value);
  };
  return (
    <Row label={row.title} aria-checked={Boolean(value)} chevron={false} onPress={flip} {...row} />
  );
}

export function ToggleRow(props) {
  const palette = usePalette();
  const track = props.value
    ? { backgroundColor: palette.success.fill, alignItems: 'flex-end' }
    : { backgroundColor: palette.outline };
  const face = (
    <View style={[styles.track, track]}>
      <View style={[styles.thumb, { backgroundColor: palette.onAction }]} />
    </View>
  );
  return <CheckedRow role="switch" trailing={face} {...props} />;
}

export function TickRow(props) {
  const box = (
    <Icon
      name={props.value ? 'checkmark-circle' : 'ellipse-outline'}
      tone={props.value ? 'success' : 'muted'}
      size={32}
    />
  );
  return <CheckedRow role="checkbox" leading={box} {...props} />;
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { marginTop: 8, marginHorizontal: 4 },
  card: { paddingVertical: 2, paddingHorizontal: GUTTER, gap: 0 },
  rule: { height: StyleSheet.hairlineWidth },
  footnote: { marginHorizontal: 4 },
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
  below: { alignItems: 'flex-start', marginTop: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
  track: { width: 52, padding: 2, borderRadius: 16 },
  thumb: { width: 28, height: 28, borderRadius: 14 },
});
