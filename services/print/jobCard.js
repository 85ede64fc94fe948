// The full-page job card that travels with the part, with its code in opposite corners.
import { STAGES } from '../../domain/stages.js';
import { fieldWords } from '../../locales/fields.js';
import { labelWords as words } from '../../locales/labels.js';
import { stageNames } from '../../locales/workflow.js';
import { showDay } from '../../utils/dates.js';
import { css, html } from './html.js';
import { jobCode, jobNumberIn } from './jobCode.js';
import { printout } from './page.js';

const NUMBER_BOX = { width: 128, height: 24 };

// The height suits Letter, the shorter paper. The stage rows give way to long details.
const STYLE = css`
  .card {
    display: flex;
    flex-direction: column;
    gap: 4mm;
    height: 250mm;
  }
  .card + .card {
    break-before: page;
  }
  header,
  footer {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 4mm;
  }
  header > div {
    flex: 1;
  }
  .code {
    flex: none;
    width: 44mm;
    height: 44mm;
  }
  .kind {
    font-weight: bold;
    letter-spacing: 0.4mm;
    text-transform: uppercase;
  }
  .number {
    font-weight: bold;
    line-height: 1.1;
    word-break: break-all;
  }
  table {
    table-layout: fixed;
  }
  th:first-child {
    width: 50mm;
  }
  td,
  th {
    padding-block: 1mm;
    vertical-align: middle;
  }
  .details {
    font-size: 9.5pt;
    line-height: 1.2;
  }
  .details th {
    width: 36mm;
  }
  .stages {
    flex: 1;
  }
`;

function card(job) {
  const code = jobCode(job);
  const details = [
    [fieldWords.partDescription, job.partDescription],
    [fieldWords.material, job.material],
    [fieldWords.customerRef, job.customerRef],
    [fieldWords.wps, job.wpsCode],
    [fieldWords.dueDate, job.dueDate && showDay(job.dueDate)],
  ];
  const detailRow = ([name, value]) =>
    html`<tr>
      <th>${name}</th>
      <td>${value}</td>
    </tr>`;
  const stageRow = (stage, index) =>
    html`<tr>
      <td>${index + 1}. ${stageNames[stage]}</td>
      ${words.cardColumns.slice(1).map(() => html`<td></td>`)}
    </tr>`;
  return html`<div class="card">
    <header>
      ${code}
      <div>
        <div class="kind">${words.layouts.card}</div>
        ${jobNumberIn(NUMBER_BOX, job)}
      </div>
    </header>
    <table class="details">
      ${details.map(detailRow)}
    </table>
    <table class="stages">
      <thead>
        <tr>
          ${words.cardColumns.map((name) => html`<th>${name}</th>`)}
        </tr>
      </thead>
      ${STAGES.map(stageRow)}
    </table>
    <footer>${words.scanEither} ${code}</footer>
  </div>`;
}

/** Each job may carry `wpsCode`, the name of its WPS. */
export const jobCards = (jobs, paper) =>
  printout({
    title: words.fileTitle(words.layouts.card, jobs),
    paper,
    style: STYLE,
    body: jobs.map(card),
  });
