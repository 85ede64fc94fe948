// The 100 x 50 mm label: one to a page for a label printer, or ten to an office sheet.
import { LABEL, LABELS_PER_SHEET } from '../../constants/label.js';
import { labelWords as words } from '../../locales/labels.js';
import { showDay } from '../../utils/dates.js';
import { fitDetails } from '../../utils/fitText.js';
import { css, html } from './html.js';
import { jobCode, jobNumberIn } from './jobCode.js';
import { printout } from './page.js';

const { widthMm, heightMm, codeMm, codeTopMm, codeLeftsMm, number, details } = LABEL;

// Phones round the paper to whole points, and a label a hair too tall would spill onto a blank one.
const SLACK_MM = 0.4;

const LABEL_STYLE = css`
  .label {
    position: relative;
    width: ${widthMm}mm;
    height: ${heightMm - SLACK_MM}mm;
    overflow: hidden;
    text-align: center;
  }
  .label > * {
    position: absolute;
  }
  .number {
    display: flex;
    align-items: center;
    justify-content: center;
    top: ${number.top}mm;
    left: ${(widthMm - number.width) / 2}mm;
    width: ${number.width}mm;
    height: ${number.height}mm;
    font-weight: bold;
    line-height: 1;
    word-break: break-all;
  }
  .code {
    top: ${codeTopMm}mm;
    left: ${codeLeftsMm[0]}mm;
    width: ${codeMm}mm;
    height: ${codeMm}mm;
  }
  .code + .code {
    left: ${codeLeftsMm[1]}mm;
  }
  .details {
    top: ${details.top}mm;
    left: ${(widthMm - details.width) / 2}mm;
    width: ${details.width}mm;
    line-height: ${details.leading};
    white-space: nowrap;
  }
  .details > * {
    margin: 0 0 1mm;
  }
  .part {
    font-weight: bold;
  }
  .page + .page {
    break-before: page;
  }
`;

const SHEET_STYLE = css`
  ${LABEL_STYLE} .page {
    display: flex;
    flex-wrap: wrap;
    width: ${2 * widthMm}mm;
    margin: 0 auto;
    padding-top: 8mm;
  }
  .label {
    flex: none;
    height: ${heightMm}mm;
    outline: 0.1mm dashed #999;
  }
`;

const broken = (lines) => lines.map((line) => html`${line}<br />`);

function label(job) {
  const code = jobCode(job);
  const { size, part, details: lines } = fitDetails(job, details);
  return html`<div class="label">
    ${jobNumberIn(number, job)} ${code} ${code}
    <div class="details" style="font-size: ${size}mm">
      <p class="part">${broken(part)}</p>
      <p>${broken(lines)}</p>
      <p>${job.dueDate && words.due(showDay(job.dueDate))}</p>
    </div>
  </div>`;
}

function pagesOf(jobs, perPage) {
  const pages = Array.from({ length: Math.ceil(jobs.length / perPage) }, (_, page) =>
    jobs.slice(page * perPage, (page + 1) * perPage),
  );
  return pages.map((page) => html`<div class="page">${page.map(label)}</div>`);
}

const titleOf = (jobs) => words.fileTitle(words.layouts.label, jobs);

export const labelRoll = (jobs) =>
  printout({
    title: titleOf(jobs),
    paper: 'label',
    marginMm: 0,
    style: LABEL_STYLE,
    body: pagesOf(jobs, 1),
  });

export const labelSheet = (jobs, paper) =>
  printout({
    title: titleOf(jobs),
    paper,
    marginMm: 4,
    style: SHEET_STYLE,
    body: pagesOf(jobs, LABELS_PER_SHEET),
  });
