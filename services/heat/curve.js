// Lays out a cycle's curve in pixels, for the screen and the printed record alike.
import { scaleLinear, scaleTime } from 'd3-scale';
import { line } from 'd3-shape';
import { format } from 'date-fns/format';
import { bisectCenter } from 'd3-array';
import { limitsOf } from '../../domain/heat/procedure.js';
import { tracesOf } from '../../domain/heat/soak.js';
import { thinTrace } from '../../domain/heat/thinning.js';
import { MINUTE, fromCelsius } from '../../domain/heat/units.js';

const MARGIN = { left: 40, right: 12, top: 14, bottom: 24 };
const TICK_SPACING = { x: 70, y: 44 };
const MOST_DOTS = 40;
export const MARK_RADIUS = 10;

/** The part of the log from just before any reading reached the band until just after; or null. */
export function aroundSoak({ times, channels }, { soakLowC }) {
  const hot = (_, index) => channels.some(({ values }) => values[index] >= soakLowC);
  const [first, last] = [times.findIndex(hot), times.findLastIndex(hot)];
  if (last <= first) return null;
  const spare = Math.ceil((last - first) * 0.08);
  const part = (list) => list.slice(Math.max(0, first - spare), last + spare + 1);
  return {
    times: part(times),
    channels: channels.map(({ name, values }) => ({ name, values: part(values) })),
  };
}

// Spans closer than a pixel are drawn as one, so that a noisy trace costs no more than a clean one.
function boxesOf(spans, x) {
  const boxes = [];
  for (const { from, to } of spans) {
    const last = boxes.at(-1);
    if (last && x(from) <= last.x + last.width + 1)
      last.width = Math.max(last.width, x(to) - last.x);
    else boxes.push({ x: x(from), width: Math.max(1.5, x(to) - x(from)) });
  }
  return boxes;
}

/** Each deviation's number, at the reading that made it. Numbers that would overlap are stacked. */
function marksOf(deviations, traces, x, y, plot) {
  const marks = [];
  deviations.forEach(({ at, channel }, index) => {
    const trace = traces.find(({ name }) => name === channel);
    if (!at || !trace?.times.includes(at)) return;
    const point = { x: x(at), y: y(trace.values[bisectCenter(trace.times, at)]) };
    const step = (point.y > plot.y + plot.height / 2 ? -1 : 1) * (2 * MARK_RADIUS + 2);
    let labelY = point.y + step * 1.2;
    const isInTheWay = (mark) =>
      Math.hypot(mark.x - point.x, mark.labelY - labelY) < 2 * MARK_RADIUS;
    while (marks.some(isInTheWay)) labelY += step;
    marks.push({ number: index + 1, ...point, labelY });
  });
  // Drawn last to first, so that no stem crosses a nearer number.
  return marks.reverse();
}

/** `log` must have a reading. A dashed `gapPath` bridges each gap that is too long to count. */
export function layOutCurve({ log, judged, procedure, unit, width, height }) {
  const limits = limitsOf(procedure);
  const plot = {
    x: MARGIN.left,
    y: MARGIN.top,
    width: width - MARGIN.left - MARGIN.right,
    height: height - MARGIN.top - MARGIN.bottom,
  };
  const traces = tracesOf(log);
  const thinning = { columns: Math.ceil(plot.width / 2), gapMs: limits.maxGapMin * MINUTE };
  const thinned = traces.map((trace) => thinTrace(trace, thinning));

  const shown = thinned.flatMap((points) => points.filter(Boolean).map(([, value]) => value));
  const levels = [...shown, limits.soakLowC, limits.soakHighC].filter(Number.isFinite);
  const range = [Math.min(...levels) - 5, Math.max(...levels) + 5];
  const yTickCount = plot.height / TICK_SPACING.y;
  const inUnit = scaleLinear(
    range.map((level) => fromCelsius(level, unit)),
    [plot.y + plot.height, plot.y],
  ).nice(yTickCount * 3);
  const y = (celsius) => inUnit(fromCelsius(celsius, unit));
  const [from, last] = [log.times[0], log.times.at(-1)];
  const to = last - from < MINUTE ? from + 30 * MINUTE : last;
  const x = scaleTime([from, to], [plot.x, plot.x + plot.width]).clamp(true);
  const draw = line(
    ([time]) => x(time),
    ([, value]) => y(value),
  )
    .defined(Boolean)
    .digits(1);

  const bandTop = limits.soakHighC < Infinity ? y(limits.soakHighC) : plot.y;
  const controlY = y(limits.controlAboveC);
  const inView = (span) => span.to >= from && span.from <= to;
  const clock = to - from < 5 * MINUTE ? 'HH:mm:ss' : 'HH:mm';
  return {
    plot,
    xOf: x,
    yOf: y,
    timeAt: (pixel) => x.invert(pixel).getTime(),
    xTicks: x.ticks(Math.max(2, Math.floor(plot.width / TICK_SPACING.x))).map((date) => ({
      x: x(date),
      label: format(date, format(date, 'HHmmss') === '000000' ? 'd MMM' : clock),
    })),
    yTicks: inUnit.ticks(yTickCount).map((value) => ({ y: inUnit(value), label: String(value) })),
    band: { y: bandTop, height: y(limits.soakLowC) - bandTop },
    controlY:
      limits.controlAboveC > 0 && controlY < plot.y + plot.height && controlY > plot.y
        ? controlY
        : null,
    soaks: boxesOf(judged.soakSpans.filter(inView), x),
    outside: boxesOf((judged.outsideSpans ?? []).filter(inView), x),
    faults: judged.deviations.flatMap(({ spans = [] }) => boxesOf(spans.filter(inView), x)),
    marks: marksOf(judged.deviations, traces, x, y, plot),
    lines: thinned.map((points, index) => ({
      name: traces[index].name,
      path: draw(points) ?? '',
      gapPath:
        draw(
          points.flatMap((point, at) => (point ? [] : [points[at - 1], points[at + 1], null])),
        ) ?? '',
      dots:
        points.length > MOST_DOTS
          ? []
          : points.filter(Boolean).map(([time, value]) => ({ x: x(time), y: y(value) })),
    })),
  };
}
