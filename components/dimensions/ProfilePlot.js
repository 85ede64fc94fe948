// A feature's readings along the part, one line a direction, over the band of its limits.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { scaleLinear } from 'd3-scale';
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg';
import { INTER } from '../../constants/typeScale.js';
import { limitTexts } from '../../domain/dimensions/requirement.js';
import { verdictWords } from '../../locales/dimensions.js';
import { measuringWords } from '../../locales/measuring.js';
import { Inline, Type, usePalette } from '../kit/index.js';

const HEIGHT = 120;
const PAD = { top: 10, bottom: 26, side: 14 };
const LETTER_WIDTH = 7;
const LABEL_HEIGHT = 12;
const MOST_STATION_LABELS = 10;
const DASHES = [undefined, '5 4'];

function Drawing({ line: { feature, requirement, spots }, width }) {
  const palette = usePalette();
  const texts = limitTexts(requirement);
  const points = spots.flatMap((spot) => spot.current.map(({ reading }) => reading));
  const limits = ['upper', 'lower']
    .filter((side) => requirement[side])
    .map((side) => ({ side, mm: requirement[side].toNumber(), text: texts[side] }));
  const sizes = [...points.map((point) => point.measuredMm), ...limits.map((limit) => limit.mm)];
  const left = Math.max(0, ...limits.map(({ text }) => text.length * LETTER_WIDTH + 4));
  const floor = HEIGHT - PAD.bottom;
  const x = scaleLinear([1, feature.stations], [left + PAD.side, width - PAD.side]);
  const y = scaleLinear([Math.min(...sizes), Math.max(...sizes)], [floor, PAD.top]);
  const top = requirement.upper ? y(requirement.upper.toNumber()) : 0;
  const bottom = requirement.lower ? y(requirement.lower.toNumber()) : floor + PAD.top;
  const every = Math.ceil(feature.stations / MOST_STATION_LABELS);
  const label = { fill: palette.muted, fontSize: 11, fontFamily: INTER.medium };
  // On a badly worn part the two limits lie too close for two labels.
  const labelY = ({ side, mm }) =>
    side === 'lower' && requirement.upper ? Math.max(bottom, top + LABEL_HEIGHT) : y(mm);

  return (
    <Svg width={width} height={HEIGHT}>
      {limits.length > 0 && (
        <Rect
          x={left}
          y={top}
          width={width - left}
          height={bottom - top}
          fill={palette.success.tint}
        />
      )}
      {limits.map((limit) => (
        <G key={limit.side}>
          <Line
            x1={left}
            x2={width}
            y1={y(limit.mm)}
            y2={y(limit.mm)}
            stroke={palette.success.fill}
          />
          <Text x={0} y={labelY(limit) + 4} {...label}>
            {limit.text}
          </Text>
        </G>
      ))}
      {DASHES.slice(0, feature.directions).map((dashes, index) => (
        <Polyline
          key={index}
          points={points
            .filter((point) => (point.direction ?? 1) === index + 1)
            .map((point) => `${x(point.station ?? 1)},${y(point.measuredMm)}`)
            .join(' ')}
          fill="none"
          stroke={palette.primary.ink}
          strokeWidth={2}
          strokeDasharray={dashes}
        />
      ))}
      {points.map((point) => (
        <Circle
          key={point.id}
          cx={x(point.station ?? 1)}
          cy={y(point.measuredMm)}
          r={4}
          fill={point.inTolerance === false ? palette.danger.fill : palette.primary.ink}
          stroke={palette.surface}
        />
      ))}
      {spots
        .filter(({ station, direction }) => direction === 1 && (station - 1) % every === 0)
        .map(({ station }) => (
          <Text key={station} x={x(station)} y={HEIGHT - 3} textAnchor="middle" {...label}>
            {station}
          </Text>
        ))}
    </Svg>
  );
}

export function ProfilePlot({ line }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  if (line.feature.stations < 2 || !line.spots.some((spot) => spot.current.length)) return null;
  return (
    <View accessible role="img" aria-label={measuringWords.profileOf(line.feature.name)}>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <Drawing line={line} width={width} />}
      </View>
      <Inline style={styles.key}>
        <Type variant="note" tone="muted" style={styles.axis}>
          {measuringWords.alongThePart}
        </Type>
        {line.feature.directions > 1 &&
          verdictWords.directions.map((name, index) => (
            <Inline key={name} gap={4}>
              <Svg width={16} height={4}>
                <Line
                  x1={0}
                  x2={16}
                  y1={2}
                  y2={2}
                  stroke={palette.primary.ink}
                  strokeWidth={2}
                  strokeDasharray={DASHES[index]}
                />
              </Svg>
              <Type variant="note" tone="muted">
                {name}
              </Type>
            </Inline>
          ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  key: { marginTop: 4 },
  axis: { flex: 1 },
});
