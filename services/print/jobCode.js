// A job's QR code and number, as they are drawn on paper.
import QRCode from 'qrcode';
import { CODE_LEVEL, QUIET_MODULES } from '../../constants/label.js';
import { fitJobNumber } from '../../utils/fitText.js';
import { html } from './html.js';

/** An SVG that fills its box, quiet zone included. */
export function jobCode(job) {
  const { size, data } = QRCode.create(job.qrPayload, { errorCorrectionLevel: CODE_LEVEL }).modules;
  const runs = Array.from({ length: size }, (_, row) =>
    Array.from(
      data
        .slice(row * size, (row + 1) * size)
        .join('')
        .matchAll(/1+/g),
      ({ index, 0: dark }) => `M${index} ${row}h${dark.length}v1h-${dark.length}z`,
    ),
  );
  const side = size + 2 * QUIET_MODULES;
  const box = [-QUIET_MODULES, -QUIET_MODULES, side, side].join(' ');
  return html`<svg class="code" viewBox="${box}" shape-rendering="crispEdges">
    <path d="${runs}" />
  </svg>`;
}

export function jobNumberIn(box, { jobNumber }) {
  const sizeMm = fitJobNumber(jobNumber, box).toFixed(2);
  return html`<div class="number" style="font-size: ${sizeMm}mm">${jobNumber}</div>`;
}
