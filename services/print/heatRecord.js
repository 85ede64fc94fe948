// The heat treatment record of one job's cycle: the customer's proof that the procedure was met.
import { format } from 'date-fns';
import {
  batchText,
  comparisonOf,
  inTimeOrder,
  passNote,
  remarksOn,
  timeOfBatch,
} from '../../domain/heat/comparison.js';
import { countsOnlyItsOwnTimes, drawingOf, minutesOf } from '../../domain/heat/outcome.js';
import { limitsOf } from '../../domain/heat/procedure.js';
import {
  dayAndClockOf,
  durationOf,
  findingsOfCycle,
  scaleOf,
  totalNote,
} from '../../domain/heat/wording.js';
import { choiceWords, fieldWords } from '../../locales/fields.js';
import { heatChoices, heatLabels, heatNames } from '../../locales/heatFields.js';
import { recordWords as words } from '../../locales/heatRecord.js';
import { verdictWords } from '../../locales/heatVerdict.js';
import { showInstant, toDate } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';
import { calibrationOf } from '../heat/furnaceState.js';
import { aroundSoak } from '../heat/curve.js';
import { heatFigure, heatKey } from './heatFigure.js';
import { css, html } from './html.js';
import { printout } from './page.js';

const STYLE = css`
  body {
    font-size: 9pt;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: 3mm;
  }
  h2 {
    margin: 4mm 0 1.5mm;
    font-size: 11pt;
  }
  p,
  li,
  td {
    margin: 0 0 1mm;
    overflow-wrap: anywhere;
  }
  ol,
  ul {
    margin: 0;
    padding-left: 6mm;
  }
  th,
  td {
    padding-block: 0.9mm;
  }
  section {
    break-inside: avoid;
  }
  .verdict {
    padding: 1.5mm 5mm;
    border: 0.7mm solid;
    font-size: 15pt;
    font-weight: bold;
    text-transform: uppercase;
  }
  .pass {
    color: #17702e;
  }
  .fail,
  .aborted,
  .missed {
    color: #c0170d;
    font-weight: bold;
  }
  .facts {
    table-layout: fixed;
  }
  .facts th {
    width: 33mm;
  }
  .note {
    white-space: pre-line;
  }
  .key {
    display: flex;
    flex-wrap: wrap;
    gap: 1mm 4mm;
    font-size: 8pt;
  }
  .key svg {
    width: 7mm;
    margin-right: 1mm;
  }
  .batches td:not(:last-child) {
    width: 32mm;
  }
  footer {
    margin-top: 4mm;
    color: #444;
    font-size: 8pt;
  }
`;

const section = (title, ...content) =>
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
const row = (cells, kind) =>
  html`<tr class="${kind}">
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
const head = (names) =>
  html`<thead>
    <tr>
      ${names.map((name) => html`<th>${name}</th>`)}
    </tr>
  </thead>`;
const paragraphs = (texts) =>
  texts.filter(Boolean).map((text) => html`<p class="note">${text}</p>`);

function factsOf({ job, entry, load, nameOf }) {
  const { limit, sign } = scaleOf(load?.unit ?? 'C');
  const calibration = calibrationOf(load?.furnace, entry.startAt);
  const furnace = [load?.furnace?.name ?? words.noFurnace, calibration?.text];
  const facts = [
    [fieldWords.jobNumber, job.jobNumber],
    [fieldWords.customerRef, job.customerRef],
    [fieldWords.partDescription, job.partDescription],
    [fieldWords.material, job.material],
    [fieldWords.cycle, choiceWords.cycle[entry.cycle]],
    [fieldWords.setTemp, `${limit(entry.setTempC)} ${sign}`],
    load
      ? [heatLabels.procedure, words.revision(load.procedure)]
      : [fieldWords.soak, words.minutes(entry.soakMin)],
    [heatNames.furnace, load && paragraphs(furnace), calibration?.overdue && 'missed'],
    [fieldWords.startAt, showInstant(entry.startAt)],
    [words.startedBy, nameOf((load ?? entry).createdBy)],
    [
      fieldWords.endAt,
      entry.endAt && `${showInstant(entry.endAt)} (${durationOf(minutesOf(entry))})`,
    ],
    [
      load?.abortReason ? words.abortedBy : words.finishedBy,
      entry.finishedBy && nameOf(entry.finishedBy),
    ],
  ].map(
    ([name, value, kind]) =>
      html`<th>${name}</th>
        <td class="${kind}">${value || words.none}</td>`,
  );
  const pairs = facts.flatMap((fact, at) =>
    at % 2
      ? []
      : html`<tr>
          ${fact}${facts[at + 1]}
        </tr>`,
  );
  return html`<table class="facts">
    ${pairs}
  </table>`;
}

function figuresOf(load) {
  const rows = comparisonOf(load).map(({ label, required, actual, state }) =>
    row([label, required, actual, words.states[state]], state),
  );
  return section(
    words.figures,
    html`<table>
      ${head(Object.values(words.columns))}${rows}
    </table>`,
  );
}

function curvesOf(load, batches) {
  const drawn = { ...drawingOf(load, batches), procedure: load.procedure, unit: load.unit };
  if (drawn.log.times.length === 0) return null;
  const soak = aroundSoak(drawn.log, load.procedure);
  return [
    section(words.curve, heatFigure(drawn, 250), heatKey(drawn)),
    soak && section(words.soakCurve, heatFigure({ ...drawn, log: soak }, 150)),
  ];
}

function methodOf({ procedure, unit, outcome }) {
  const limits = limitsOf(procedure);
  const { limit, sign } = scaleOf(unit);
  const control = `${limit(limits.controlAboveC)} ${sign}`;
  const texts = [
    outcome.chartNumber && words.chartMethod,
    words.methodText({ ...limits, control, ownTimes: countsOnlyItsOwnTimes(outcome) }),
  ];
  return section(words.method, paragraphs(texts));
}

function batchesOf(batches, nameOf) {
  const rows = inTimeOrder(batches).map((batch) => {
    const text = batchText(batch, dayAndClockOf);
    const struck = batch.struckReason && words.struck(nameOf(batch.struckBy), batch.struckReason);
    const content = struck ? html`<s>${text}</s><br />${struck}` : text;
    return row([
      dayAndClockOf(timeOfBatch(batch)),
      heatChoices.kind[batch.kind],
      nameOf(batch.createdBy),
      content,
    ]);
  });
  const names = [words.when, heatLabels.kind, words.recordedBy, heatLabels.readings];
  return html`<h2>${heatNames.heatBatch}</h2>
    <table class="batches">
      ${head(names)}${rows}
    </table>`;
}

/** `cycle` is from readCycle, with the job's heat treatment `stage`, its `total` and `nameOf(id)`. */
export function heatRecord(cycle, paper) {
  const { job, entry, load, batches, stage, total, nameOf } = cycle;
  const findings = findingsOfCycle(cycle, dayAndClockOf);
  const remarks = [...remarksOn(cycle), load?.note];
  const approved =
    stage.state === 'done' &&
    words.approved(nameOf(stage.approvedBy), showInstant(stage.approvedAt));
  const body = [
    html`<header>
      <h1>${words.title}</h1>
      <div class="verdict ${entry.verdict}">${verdictWords.verdicts[entry.verdict]}</div>
    </header>`,
    factsOf(cycle),
    load && figuresOf(load),
    entry.verdict === 'pass' && html`<p style="margin-top: 2mm">${passNote(load)}</p>`,
    findings.length > 0 &&
      section(
        words.findings,
        html`<ol>
          ${findings.map(({ text }) => html`<li>${text}</li>`)}
        </ol>`,
      ),
    remarks.some(Boolean) && section(fieldWords.remarks, paragraphs(remarks)),
    load && curvesOf(load, batches),
    section(words.approval, paragraphs(approved ? [approved, stage.note] : [words.notApproved])),
    total.cycles > 0 &&
      section(words.total, paragraphs([`${durationOf(total.minutes)}. ${totalNote(total)}.`])),
    load && methodOf(load),
    batches.length > 0 && batchesOf(batches, nameOf),
    html`<footer>
      ${words.zone(format(toDate(entry.startAt), 'xxx'), showInstant(shopNow()))}
    </footer>`,
  ];
  return printout({ title: words.fileTitle(job.jobNumber), paper, style: STYLE, body });
}
