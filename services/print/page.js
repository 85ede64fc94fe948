// The shell of every printout: paper size, margins and plain black-on-white type.
import { css, html } from './html.js';

const PAPERS = {
  a4: { widthMm: 210, heightMm: 297 },
  letter: { widthMm: 215.9, heightMm: 279.4 },
  label: { widthMm: 100, heightMm: 50 },
};

const LETTER_REGIONS = 'US CA MX BZ CL CO CR GT NI PA PH PR SV VE'.split(' ');

/** The office paper of a region such as 'US': 'letter' or 'a4'. */
export const officePaperIn = (region) => (LETTER_REGIONS.includes(region) ? 'letter' : 'a4');

const BASE = css`
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: #000;
    background: #fff;
    font:
      10pt/1.35 Helvetica,
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
  }
`;

/** A whole document, ready for `sendToPrinter` or `sharePdf`. `title` also names the PDF. */
export function printout({ title, paper = 'a4', marginMm, style, body }) {
  const { widthMm, heightMm } = PAPERS[paper];
  // WebKit scales a page to fit its body, so a stated width keeps millimetres true on iOS.
  const sheet = css`
    @page {
      size: ${widthMm}mm ${heightMm}mm;
      margin: ${marginMm}mm;
    }
    body {
      width: ${widthMm - 2 * marginMm}mm;
    }
  `;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}</title>
        <style>
          ${[BASE, sheet, style]}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { title, widthMm, heightMm, marginMm, html: String(page) };
}
