// Draws a laid-out curve: the band, the counted soak, every thermocouple and each deviation.
import { Fragment, memo } from 'react';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { screenDashes, traceColour } from '../../constants/traceColours.js';
import { INTER } from '../../constants/typeScale.js';
import { useLook } from '../../contexts/LookContext.js';
import { MARK_RADIUS } from '../../services/heat/curve.js';

export const CurveDrawing = memo(function CurveDrawing({ curve, width, height }) {
  const { palette, dark } = useLook();
  const { plot, band, controlY } = curve;
  const { success, danger, muted } = palette;
  const text = { fontSize: 11, fontFamily: INTER.medium, fill: muted };
  const across = (y) => `M${plot.x} ${y}h${plot.width}`;
  return (
    <Svg width={width} height={height}>
      {curve.yTicks.map(({ y, label }) => (
        <Fragment key={label}>
          <Path d={across(y)} stroke={palette.border} strokeWidth={0.75} />
          <Text {...text} x={plot.x - 6} y={y + 4} textAnchor="end">
            {label}
          </Text>
        </Fragment>
      ))}
      {curve.xTicks.map(({ x, label }) => (
        <Text key={x} {...text} x={Math.min(x, width - 18)} y={height - 6} textAnchor="middle">
          {label}
        </Text>
      ))}
      <Rect x={plot.x} width={plot.width} {...band} fill={success.fill} opacity={0.18} />
      {curve.soaks.map((soak) => (
        <Rect key={soak.x} {...soak} {...band} fill={success.fill} opacity={0.4} />
      ))}
      {curve.outside.map((part) => (
        <Rect key={part.x} {...part} y={plot.y} height={plot.height} fill={muted} opacity={0.2} />
      ))}
      {curve.faults.map((fault, index) => (
        <Rect
          key={index}
          {...fault}
          y={plot.y}
          height={plot.height}
          fill={danger.fill}
          opacity={0.16}
        />
      ))}
      {controlY !== null && <Path d={across(controlY)} stroke={muted} strokeDasharray="2 4" />}
      {curve.lines.map(({ name, path, gapPath, dots }, index) => (
        <Fragment key={name}>
          {path ? (
            <Path
              testID="trace"
              d={path}
              fill="none"
              stroke={traceColour(index, dark)}
              strokeDasharray={screenDashes(index)}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          ) : null}
          {gapPath ? (
            <Path d={gapPath} fill="none" stroke={traceColour(index, dark)} strokeDasharray="2 5" />
          ) : null}
          {dots.map(({ x, y }, at) => (
            <Circle key={at} cx={x} cy={y} r={2.5} fill={traceColour(index, dark)} />
          ))}
        </Fragment>
      ))}
      {curve.marks.map(({ number, x, y, labelY }) => (
        <Fragment key={number}>
          <Path d={`M${x} ${y}V${labelY}`} stroke={danger.ink} strokeWidth={1.5} />
          <Circle cx={x} cy={labelY} r={MARK_RADIUS} fill={danger.ink} />
          <Text
            {...text}
            fontFamily={INTER.bold}
            fill={palette.surface}
            x={x}
            y={labelY + 4}
            textAnchor="middle"
          >
            {number}
          </Text>
        </Fragment>
      ))}
    </Svg>
  );
});
