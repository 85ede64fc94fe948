// Cuts rows into pages, each with its own heading and number. Firefox and WebKit have no margin boxes,
// and Android prints with scripts off, so no engine could number the pages or measure them for us.
import { printWords as words } from '../../../locales/print.js';
import { css, html } from '../html.js';
import { printout } from '../page.js';
import { fitted, heightOf, INSET, KINDS, REPEATED, row, WIDTH } from './rows.js';
import { styled, TYPE } from './type.js';

// Fits A4 and Letter alike, with 12 mm to spare on Letter for a browser that sets its own margins.
export const HEIGHT = 920;
const MARGIN_MM = 12;
// A taller row may be cut between two of its lines.
const WHOLE = 140;
const BESIDE_FRAME = 290;

/** What heads each page. `marks` are warnings, such as "Not complete". */
export const frameOf = ({ jobNumber, title, shop, marks }, page = 1, pages = 1) =>
  row('frame', [
    {
      text: [
        styled.subheading(jobNumber),
        styled.small([title, shop?.name].filter(Boolean).join(' · ')),
      ],
      width: WIDTH - BESIDE_FRAME,
    },
    {
      text: [styled.subheading(words.page(page, pages)), styled.bad(marks.join(' · '))],
      width: BESIDE_FRAME,
      right: true,
    },
  ]);

function cut(whole, room) {
  const parts = whole.cells.map(({ lines }) => {
    let left = room - KINDS[whole.kind][0] - KINDS[whole.kind][1];
    const first = lines.filter(({ style }) => (left -= TYPE[style].height) >= 0);
    return [first, lines.slice(first.length)];
  });
  return [0, 1].map((side) =>
    fitted({
      ...whole,
      cells: whole.cells.map((cell, at) => ({ ...cell, lines: parts[at][side] })),
    }),
  );
}

const mayBeCut = ({ kind, height, cells }) =>
  height > WHOLE && !REPEATED.includes(kind) && !cells.some(({ mark }) => mark);

// The room that a row needs, with those that it is held to.
function needOf(rows, at) {
  const each = rows[at];
  if (!each) return 0;
  return mayBeCut(each) ? WHOLE : each.height + (each.keep ? needOf(rows, at + 1) : 0);
}

/** A list of rows for each page. */
export function paginate(frame, rows) {
  const pages = [];
  let room = 0;
  function turnPage({ again }) {
    pages.push([...again]);
    room = HEIGHT - frameOf(frame).height - heightOf(again);
  }
  rows.forEach((next, at) => {
    const need = rows[at - 1]?.keep ? needOf([next], 0) : needOf(rows, at);
    if (need > room) turnPage(next);
    let rest = next;
    while (rest.height > room) {
      const [first, second] = cut(rest, room);
      pages.at(-1).push(first);
      turnPage((rest = second));
    }
    pages.at(-1).push(rest);
    room -= rest.height;
  });
  return pages;
}

// Fifty dossiers hold a hundred thousand cells, and a browser's PDF takes time for each element.
// So a cell of one line is one element, and Prettier may not spread these over lines.
// prettier-ignore
function cellOf({ width, right, after, mark, lines }) {
  const [only] = lines.length === 1 ? lines : [];
  const inside = only?.text ?? mark ?? lines.map(({ text, style }) => html`<p class="${style}">${text}</p>`);
  const margin = after > 0 && `;margin-right:${after}px`;
  return html`<div style="width:${width}px${margin}" class="${only?.style}${right && ' right'}">${inside}</div>`;
}

// prettier-ignore
const drawRow = ({ kind, height, cells }) =>
  html`<div class="row ${kind}" style="height:${height}px">${cells.map(cellOf)}</div>`;

export const drawPages = (frame, pages) =>
  pages.map((body, at) => {
    const rows = [frameOf(frame, at + 1, pages.length), ...body];
    return html`<section style="height:${heightOf(rows)}px">${rows.map(drawRow)}</section>`;
  });

const rulesFor = (looks, rule) =>
  Object.entries(looks).map(([name, look]) => rule(css([name]), look));

// prettier-ignore
const MEASURES = html`${[
  rulesFor(KINDS, (name, [above]) => css`.row.${name} { padding-top: ${above}px; }`),
  rulesFor(TYPE, (name, { size, height, bold }) =>
    css`.row .${name} { font-size: ${size}px; line-height: ${height}px; font-weight: ${bold ? 700 : 400}; }`),
]}`;

const STYLE = css`
  ${MEASURES}
  section {
    width: ${WIDTH}px;
    margin: 0 auto;
    /* Chromium otherwise takes twice as long over hundreds of pages. */
    contain: size layout;
  }
  section + section {
    break-before: page;
  }
  .row {
    display: flex;
    break-inside: avoid;
  }
  .row > div {
    flex: none;
    padding: 0 ${INSET}px;
    white-space: pre;
  }
  .row p {
    margin: 0;
  }
  .row svg {
    display: block;
    white-space: normal;
  }
  .right {
    text-align: right;
  }
  .row.frame {
    border-bottom: 2px solid #000;
  }
  .row.heading,
  .row.head {
    border-bottom: 1px solid #000;
  }
  .row.head {
    align-items: flex-end;
    padding-bottom: 3px;
  }
  .row.line,
  .row.total {
    border-bottom: 1px solid #bbb;
  }
  .row.band,
  .row.total {
    background: #eee;
  }
  .row.notice {
    background: #fde9e7;
    box-shadow: inset 0 0 0 1px #b3130a;
  }
  .small,
  .struck {
    color: #444;
  }
  .struck {
    text-decoration: line-through;
  }
  .bad,
  .alarm {
    color: #b3130a;
  }
`;

/** `pages` come from drawPages, of one job or of several. */
export const pagedPrintout = ({ title, pages, paper, style }) =>
  printout({ title, paper, marginMm: MARGIN_MM, style: [STYLE, style], body: pages });
