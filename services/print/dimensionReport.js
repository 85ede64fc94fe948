// The dimension report of one phase. Every row names its feature, so each page stands alone.
import { droppedSpots } from '../../domain/dimensions/beforeWelding.js';
import { STAGE_OF_PHASE } from '../../domain/dimensions/sheet.js';
import { showLength } from '../../domain/dimensions/units.js';
import {
  alongsideText,
  cautionLine,
  cautionsOf,
  findingLines,
  limitsLine,
  measuredText,
  placeOf,
  spotName,
  tallyLine,
  verdictOf,
} from '../../domain/dimensions/wording.js';
import { dimensionLabels, reportWords as words, verdictWords } from '../../locales/dimensions.js';
import { fieldWords } from '../../locales/fields.js';
import { planWords } from '../../locales/measuring.js';
import { stageNames, stageStateNames } from '../../locales/workflow.js';
import { showDay, showInstant } from '../../utils/dates.js';
import { css, html } from './html.js';
import { printout } from './page.js';

const FINDINGS = ['least', 'most', 'ovality', 'taper', 'buildUp', 'weldLeft'];

const STYLE = css`
  @page {
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        8pt Helvetica,
        Roboto,
        Arial,
        sans-serif;
    }
  }
  body {
    font-size: 9pt;
  }
  th,
  td {
    padding: 1mm 1.6mm;
  }
  td {
    overflow-wrap: anywhere;
  }
  small {
    display: block;
    font-size: 7.5pt;
    color: #333;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 2mm 10mm;
    margin: 0 0 3mm;
  }
  dt {
    font-size: 7.5pt;
    color: #333;
  }
  dd {
    margin: 0;
    font-weight: bold;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  .sheet {
    border: 0;
    padding: 1mm 0;
    background: none;
    font-weight: normal;
  }
  .figure {
    text-align: right;
    white-space: nowrap;
  }
  .whole {
    white-space: nowrap;
  }
  .out {
    font-weight: bold;
    background: #fde3e1;
  }
  .caution {
    font-weight: bold;
    color: #000;
  }
  .old {
    color: #555;
  }
  .old .figure {
    text-decoration: line-through;
  }
`;

const fact = (label, value) =>
  value &&
  html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
const small = (text) => text && html`<small>${text}</small>`;
const heads = (names) =>
  html`<tr>
    ${names.map((name) => html`<th>${name}</th>`)}
  </tr>`;

// A span of two figures may break between them, and nowhere else.
const spanCell = (text = '', note) =>
  html`<td class="figure">
    ${text.split(/(?<=–) /).map((end) => html`<div>${end}</div>`)}${small(note)}
  </td>`;

const requirementCells = (balloon, name, place, requirement) =>
  html`<td class="whole">${balloon}</td>
    <td>${name}${small(place)}</td>
    <td>${requirement.text}</td>
    <td class="whole">${limitsLine(requirement)}</td>`;

function resultRow(result, { nameOf, beforeCell }) {
  const { reading, requirement, spot, superseded } = result;
  const { out, word, deviation, past } = verdictOf(result);
  const mark = out && !superseded ? 'out' : '';
  const cautions = cautionsOf(result).map(
    (caution) => html`<small class="caution">${cautionLine(caution)}</small>`,
  );
  const edited =
    reading.version > 1 && words.edited(nameOf(reading.updatedBy), showInstant(reading.updatedAt));
  const temperature =
    reading.partTempC !== null && `${dimensionLabels.partTemp} ${reading.partTempC} °C`;
  return html`<tr class="${superseded ? 'old' : ''}">
    ${requirementCells(spot?.feature.balloon ?? reading.balloon, spot?.feature.name ?? reading.feature, placeOf(result), requirement)}
    ${beforeCell(result)}
    <td class="figure ${mark}">${measuredText(result)}</td>
    <td class="figure">${deviation}</td>
    <td class="${mark}">
      ${superseded ? `${verdictWords.superseded} (${word.toLowerCase()})` : word}${small(past)}${cautions}
    </td>
    <td>
      ${reading.gaugeName}${[reading.gaugeDueOn && words.due(showDay(reading.gaugeDueOn)), temperature].map(small)}
    </td>
    <td>
      ${nameOf(reading.createdBy)}<small class="whole">${showInstant(reading.createdAt)}</small
      >${small(edited)}
    </td>
  </tr>`;
}

const missingRow = (spot, { beforeCell }) =>
  html`<tr>
    ${requirementCells(spot.feature.balloon, spot.feature.name, spotName(spot), spot.requirement)}
    ${beforeCell({ spot })}
    <td colspan="2"></td>
    <td><strong>${verdictWords.missing}</strong></td>
    <td colspan="2"></td>
  </tr>`;

const droppedRow = (result, { beforeCell }) =>
  html`<tr>
    <td class="whole">${result.reading.balloon}</td>
    <td>${result.reading.feature}${small(placeOf(result))}</td>
    <td colspan="2"></td>
    ${beforeCell(result)}
    <td colspan="2"></td>
    <td><strong>${verdictWords.removed}</strong></td>
    <td colspan="2"></td>
  </tr>`;

// What the build-up was worked out from.
const weldLine = ({ feature: { finishCallout, allowanceMm }, requirement }) =>
  [
    finishCallout && planWords.finish(finishCallout),
    allowanceMm !== null && planWords.allowance(showLength(allowanceMm, requirement.unit)),
  ]
    .filter(Boolean)
    .join(' · ');

function findingsTable(sheets) {
  const rows = sheets.sheet.lines
    .map((line) => ({ line, found: findingLines(line, sheets) }))
    .filter(({ found }) => found.length > 0);
  const keys = FINDINGS.filter((key) => rows.some(({ found }) => found.some((f) => f.key === key)));
  const cell = (finding) => spanCell(finding?.text, finding?.perSide && verdictWords.perSide);
  return (
    rows.length > 0 &&
    html`<h2>${words.findings}</h2>
      <table>
        <thead>
          ${heads([dimensionLabels.balloon, words.feature, ...keys.map((key) => verdictWords[key])])}
        </thead>
        ${rows.map(
          ({ line, found }) =>
            html`<tr>
              <td class="whole">${line.feature.balloon}</td>
              <td>${line.feature.name}${small(weldLine(line))}</td>
              ${keys.map((key) => cell(found.find((f) => f.key === key)))}
            </tr>`,
        )}
      </table>`
  );
}

/** `before` is the pre-machining sheet, given with a post-machining one. */
export function dimensionReport(
  { job, stage, sheet, before, nameOf, printedBy, now, unsent },
  paper,
) {
  const title = words.title(stageNames[STAGE_OF_PHASE[sheet.phase]]);
  const beforeCell = (place) => before && spanCell(alongsideText(before, place));
  const parts = { nameOf, beforeCell };
  const unplannedRows = (removed) =>
    sheet.unplanned
      .filter((result) => result.removed === removed)
      .map((result) => resultRow(result, parts));
  const columns = [
    dimensionLabels.balloon,
    words.feature,
    dimensionLabels.callout,
    words.limits,
    ...(before ? [verdictWords.before] : []),
    words.measured,
    words.deviation,
    words.verdict,
    dimensionLabels.gauge,
    words.taken,
  ];
  const approval =
    stage.state === 'done'
      ? words.approved(nameOf(stage.approvedBy), showInstant(stage.approvedAt))
      : words.notApproved(stageStateNames[stage.state]);

  const body = html`<h1>${title}</h1>
    <dl>
      ${['jobNumber', 'partDescription', 'material', 'customerRef'].map((name) => fact(fieldWords[name], job[name]))}
    </dl>
    <dl>
      ${fact(words.result, tallyLine(sheet.tally) || words.nothing)}
      ${fact(words.approval, approval)} ${fact(fieldWords.note, stage.note)}
    </dl>
    ${unsent && html`<p>${words.unsent}</p>`}
    <table>
      <thead>
        <tr>
          <th class="sheet" colspan="${columns.length}">
            ${job.jobNumber} · ${title} · ${words.printed(printedBy, showInstant(now))}
          </th>
        </tr>
        ${heads(columns)}
      </thead>
      ${sheet.spots.map((spot) => [
        spot.results.map((result) => resultRow(result, parts)),
        spot.current.length === 0 && missingRow(spot, parts),
      ])}
      ${unplannedRows(true)}
      ${before && droppedSpots(sheet, before).map((result) => droppedRow(result, parts))}
      ${unplannedRows(false)}
    </table>
    ${findingsTable({ sheet, before })}`;
  return printout({
    title: `${job.jobNumber} ${title}`,
    paper,
    landscape: true,
    marginMm: 12,
    style: STYLE,
    body,
  });
}
