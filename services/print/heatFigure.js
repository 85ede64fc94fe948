// A cycle's curve as an SVG figure for the printed record.
import { PALETTES } from '../../constants/palette.js';
import { traceColour, paperDashes } from '../../constants/traceColours.js';
import { recordWords as words } from '../../locales/heatRecord.js';
import { MARK_RADIUS, layOutCurve } from '../heat/curve.js';
import { html } from './html.js';

const { success, danger, border, muted } = PALETTES.light;
const WIDTH = 690;

const stroke = (index) =>
  html`fill="none" stroke="${traceColour(index)}" stroke-dasharray="${paperDashes(index)}"`;

export function heatFigure(drawn, height) {
  const curve = layOutCurve({ ...drawn, width: WIDTH, height });
  const { plot, band, controlY } = curve;
  const box = ({ x, width }, { y, height: tall }, fill, opacity) =>
    html`<rect
      x="${x}"
      y="${y}"
      width="${width}"
      height="${tall}"
      fill="${fill}"
      opacity="${opacity}"
    />`;
  const rule = (y, colour, dashes) =>
    html`<path
      d="M${plot.x} ${y}h${plot.width}"
      stroke="${colour}"
      stroke-dasharray="${dashes}"
    />`;
  const label = (x, y, anchor, text, fill = '#000') =>
    html`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${fill}">${text}</text>`;
  const dot = ({ x, y }, radius, fill) =>
    html`<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" />`;
  const parts = [
    curve.yTicks.map(({ y, label: text }) => [
      rule(y, border, 'none'),
      label(plot.x - 6, y + 4, 'end', text),
    ]),
    curve.xTicks.map(({ x, label: text }) =>
      label(Math.min(x, WIDTH - 18), height - 6, 'middle', text),
    ),
    label(2, height - 6, 'start', `°${drawn.unit}`),
    box(plot, band, success.fill, 0.18),
    curve.soaks.map((soak) => box(soak, band, success.fill, 0.45)),
    curve.outside.map((part) => box(part, plot, muted, 0.2)),
    curve.faults.map((fault) => box(fault, plot, danger.fill, 0.15)),
    controlY !== null && rule(controlY, muted, '1 4'),
    curve.lines.map(({ path, gapPath, dots }, index) => [
      html`<path d="${path}" ${stroke(index)} stroke-width="1.4" />`,
      html`<path d="${gapPath}" fill="none" stroke="${muted}" stroke-dasharray="1 5" />`,
      dots.map((point) => dot(point, 2, traceColour(index))),
    ]),
    curve.marks.map(({ x, y, labelY, number }) => [
      html`<path d="M${x} ${y}V${labelY}" stroke="${danger.ink}" />`,
      dot({ x, y: labelY }, MARK_RADIUS, danger.ink),
      label(x, labelY + 4, 'middle', number, '#fff'),
    ]),
  ];
  return html`<svg
    width="${WIDTH}"
    height="${height}"
    font-size="11"
    role="img"
    aria-label="${words.curve}"
  >
    ${parts}
  </svg>`;
}

/** `{ mark, name }` for each line and shade of the figure. */
export function heatKey({ log: { channels }, judged }) {
  const item = (sample, name) => ({
    mark: html`<svg width="26" height="12">${sample}</svg>`,
    name,
  });
  const patch = (fill, opacity) =>
    html`<rect y="1" width="26" height="10" fill="${fill}" opacity="${opacity}" />`;
  return [
    ...channels.map(({ name }, index) =>
      item(html`<path d="M0 6h26" ${stroke(index)} stroke-width="2" />`, name),
    ),
    item(patch(success.fill, 0.18), words.key.band),
    item(patch(success.fill, 0.6), words.key.soak),
    item(html`<path d="M0 6h26" stroke="${muted}" stroke-dasharray="1 4" />`, words.key.control),
    judged.deviations.length > 0 && item(patch(danger.fill, 0.2), words.key.fault),
    judged.outsideSpans?.length > 0 && item(patch(muted, 0.2), words.key.outside),
  ].filter(Boolean);
}
