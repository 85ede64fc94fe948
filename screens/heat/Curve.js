// A cycle's temperature curve, with each thermocouple's value wherever it is touched.
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { bisectCenter } from 'd3-array';
import { Card, Inline, Segments, Type } from '../../components/kit/index.js';
import { screenDashes, traceColour } from '../../constants/traceColours.js';
import { useLook } from '../../contexts/LookContext.js';
import { dayAndClockOf, scaleOf } from '../../domain/heat/wording.js';
import { heatWords as words } from '../../locales/heat.js';
import { recordWords } from '../../locales/heatRecord.js';
import { aroundSoak, layOutCurve } from '../../services/heat/curve.js';
import { CurveDrawing } from './CurveDrawing.js';

const HEIGHT = 220;

const Stroke = ({ index, dark }) => (
  <Svg width={18} height={10}>
    <Path
      d="M0 5h18"
      stroke={traceColour(index, dark)}
      strokeDasharray={screenDashes(index)}
      strokeWidth={3}
    />
  </Svg>
);

const Key = ({ sample, swatch, name, value }) => (
  <Inline gap={6} style={styles.key}>
    {sample ?? <View style={[styles.swatch, swatch]} />}
    <Type variant="note" tone="muted" numberOfLines={1} style={styles.name}>
      {name}
    </Type>
    {value ? (
      <Type variant="label" figures>
        {value}
      </Type>
    ) : null}
  </Inline>
);

/** `drawn` is `{ log, judged }`, with at least one reading. */
export function Curve({ drawn, procedure, unit }) {
  const { palette, dark } = useLook();
  const [width, setWidth] = useState(296);
  const [view, setView] = useState('whole');
  const [touched, setTouched] = useState(null);
  const soak = useMemo(() => aroundSoak(drawn.log, procedure), [drawn, procedure]);
  const log = (view === 'soak' && soak) || drawn.log;
  const curve = useMemo(
    () => layOutCurve({ log, judged: drawn.judged, procedure, unit, width, height: HEIGHT }),
    [log, drawn, procedure, unit, width],
  );
  const index = bisectCenter(log.times, touched ?? log.times.at(-1));
  const touch = ({ nativeEvent }) => setTouched(curve.timeAt(nativeEvent.locationX));
  const show = (value) =>
    Number.isFinite(value)
      ? scaleOf(unit).reading(value, procedure.soakLowC, procedure.soakHighC)
      : recordWords.none;
  const cursor = {
    left: curve.xOf(log.times[index]),
    top: curve.plot.y,
    height: curve.plot.height,
  };
  const patch = (tone, opacity) => ({
    backgroundColor: palette[tone].fill,
    opacity,
    borderRadius: 2,
  });

  return (
    <Card>
      <Inline spread wrap>
        <Type variant="label" figures>
          {dayAndClockOf(log.times[index])}
        </Type>
        <Type variant="note" tone="muted">
          {words.touchHint}
        </Type>
      </Inline>
      <Inline wrap gap={4}>
        {log.channels.map(({ name, values }, at) => (
          <Key
            key={name}
            name={name}
            value={show(values[index])}
            sample={<Stroke index={at} dark={dark} />}
          />
        ))}
      </Inline>
      <View
        accessible
        role="img"
        aria-label={recordWords.curve}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        style={styles.plot}
      >
        <View style={styles.ink}>
          <CurveDrawing curve={curve} width={width} height={HEIGHT} />
          {touched !== null && (
            <View style={[styles.cursor, cursor, { backgroundColor: palette.text }]} />
          )}
        </View>
      </View>
      <Inline wrap gap={4}>
        <Key name={recordWords.key.band} swatch={patch('success', 0.25)} />
        <Key name={recordWords.key.soak} swatch={patch('success', 0.6)} />
        {curve.controlY !== null && (
          <Key
            name={recordWords.key.control}
            swatch={[styles.dash, { backgroundColor: palette.muted }]}
          />
        )}
        {curve.outside.length > 0 && (
          <Key
            name={recordWords.key.outside}
            swatch={{ ...patch('neutral', 0.3), backgroundColor: palette.muted }}
          />
        )}
        {drawn.judged.deviations.length > 0 && (
          <Key name={recordWords.key.fault} swatch={patch('danger', 0.8)} />
        )}
      </Inline>
      {soak && (
        <Segments label={words.view} options={words.views} value={view} onChange={setView} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, marginHorizontal: -8, userSelect: 'none' },
  ink: { position: 'absolute', pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1 },
  key: { marginRight: 10, maxWidth: '100%' },
  dash: { height: 1.5 },
  name: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});
