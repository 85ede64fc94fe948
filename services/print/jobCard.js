// The full-page job card that travels with the part, with its code in opposite corners.
import { readNames } from '../../domain/jobNames.js';
import { stagesOf } from '../../domain/rules/progress.js';
import { STAGES } from '../../domain/stages.js';
import { sectionWords } from '../../locales/dossier.js';
import { fieldWords } from '../../locales/fields.js';
import { labelWords as words } from '../../locales/labels.js';
import { stageStateNames, statusNames } from '../../locales/workflow.js';
import { showDay } from '../../utils/dates.js';
import { css } from './html.js';
import { jobCode, jobNumberIn } from './jobCode.js';
import { approvalOf, detailsOf, stageTitle } from './jobFacts.js';
import { drawPages, frameOf, HEIGHT, pagedPrintout, paginate } from './layout/pages.js';
import { facts, gap, heightOf, row, stack, table, WIDTH } from './layout/rows.js';
import { styled } from './layout/type.js';

// 44 mm.
const CODE = 166;
const NUMBER_BOX_MM = { width: 128, height: 24 };
// Room to write in, for the name, the date and remarks.
const BLANKS = [0, 130, 70, 220];
const TABLE_HEAD = 24;

const STYLE = css`
  .code {
    width: ${CODE}px;
    height: ${CODE}px;
  }
  .row.line > div + div {
    border-left: 1px solid #bbb;
  }
  .number {
    display: flex;
    align-items: center;
    height: ${CODE}px;
    font-weight: bold;
    line-height: 1.1;
    white-space: normal;
    word-break: break-all;
  }
`;

function corners(job) {
  const code = { mark: jobCode(job), width: CODE + 10 };
  const beside = WIDTH - code.width;
  const number = { mark: jobNumberIn(NUMBER_BOX_MM, job), width: beside };
  return [
    [code, number],
    [{ text: words.scanEither, width: beside }, code],
  ].map((cells) => row('text', cells, { least: CODE + 4 }));
}

// A stage that is still to do is left blank, to be signed by hand. On a dispatched job only rework can be.
function stageCells(stage, { job, names }) {
  const { state, approvedBy, approvedAt } = stage;
  const decided = ['done', 'rejected'].includes(state);
  return [
    styled.strong(stageTitle(stage.stage)),
    names.title('person', approvedBy),
    approvedAt && showDay(approvedAt),
    decided
      ? approvalOf(stage) || stageStateNames[state]
      : job.status === 'dispatched' && sectionWords.noRework,
  ];
}

function cardOf({ job, stages, names }) {
  const marks = job.status === 'cancelled' ? [statusNames.cancelled] : [];
  const frame = { jobNumber: job.jobNumber, title: words.layouts.card, shop: names.shop, marks };
  const [top, bottom] = corners(job);
  const due = [fieldWords.dueDate, styled.strong(job.dueDate && showDay(job.dueDate))];
  const details = [...facts([...detailsOf(job, names), due], 2), gap];
  // The stage rows take what the details leave.
  const left = HEIGHT - heightOf([frameOf(frame), top, bottom, ...details]) - TABLE_HEAD;
  const signed = table(
    words.cardColumns.map((name, at) => ({ name, least: BLANKS[at] })),
    STAGES.map((name) => stageCells(stages[name], { job, names })),
    { least: Math.floor(left / STAGES.length) },
  );
  return drawPages(frame, paginate(frame, stack(top, details, signed, bottom)));
}

export async function jobCards(jobs, paper, reader) {
  const pages = [];
  for (const job of jobs) {
    const [stages, names] = [await stagesOf(reader, job.id), await readNames(reader, job)];
    pages.push(cardOf({ job, stages, names }));
  }
  const title = words.fileTitle(words.layouts.card, jobs);
  return pagedPrintout({ title, pages, paper, style: STYLE });
}
