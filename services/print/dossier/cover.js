// What a dossier opens with, which is all that some will read, and the lines that end it.
import { stagesLeft } from '../../../domain/stages.js';
import { isClosed } from '../../../domain/status.js';
import { coverWords as words, sectionWords } from '../../../locales/dossier.js';
import { fieldWords } from '../../../locales/fields.js';
import { stageNames, statusNames } from '../../../locales/workflow.js';
import { showInstant } from '../../../utils/dates.js';
import { approvalOf, detailsOf, stageTitle } from '../jobFacts.js';
import {
  facts,
  figureColumns,
  gap,
  notice,
  paragraph,
  row,
  section,
  table,
  textColumns,
  together,
  WIDTH,
} from '../layout/rows.js';
import { styled } from '../layout/type.js';
import { RECORDED } from './cells.js';
import { reworksOf } from './closing.js';

const { small, strong, bad } = styled;

const SIGNING = { width: 170, height: 34 };

/** `{ name, mark, text }` for each reason not to take this as the job's final record. */
export function warningsOf({ job, stages, cycles, unsent, arriving }, only) {
  const left = stagesLeft(stages);
  const holds = {
    partial: arriving || cycles.some(({ complete }) => !complete),
    unsent,
    cancelled: job.status === 'cancelled',
    incomplete: !only && left.length > 0,
    unapproved: left.includes(only),
  };
  return Object.entries(words.warnings)
    .filter(([name]) => holds[name])
    .map(([name, { mark, text }]) => ({
      name,
      mark,
      text: text(left.map((stage) => stageNames[stage])),
    }));
}

function letterhead({ shop }, title) {
  const cells = [
    { text: styled.title(title), width: WIDTH / 2 },
    { text: [styled.heading(shop?.name), shop?.address], width: WIDTH / 2, right: true },
  ];
  return [gap, row('fact', cells), gap];
}

function stagesTable({ stages, names }, parts) {
  const lines = parts.map(({ stage, result, page }) => {
    const { approvedBy, approvedAt } = stages[stage];
    return [
      strong(stageTitle(stage)),
      result?.length > 0 ? result : words.nothing,
      approvalOf(stages[stage]),
      names.title('person', approvedBy),
      approvedAt && showInstant(approvedAt),
      page,
    ];
  });
  const { stage, result, approval, page } = words.columns;
  return table(
    [...textColumns(stage, result, approval), ...RECORDED, ...figureColumns(page)],
    lines,
  );
}

// A stage's flags, the rework that followed, and the note with which it was approved.
function exceptionsOf({ stages, names }, { stage, flags, notes, rows }, reworks) {
  const { note, approvedBy, approvedAt } = stages[stage];
  // A note that let it pass with flags, or with nothing recorded, is a concession.
  const conceded = flags.length > 0 || rows.length === 0;
  const approval = approvedAt &&
    note && [
      strong(words.kinds[conceded ? 'concession' : 'note']),
      [note, small(words.approvedBy(names.title('person', approvedBy), showInstant(approvedAt)))],
    ];
  return [
    ...flags
      .filter((text) => !reworks.some(({ reason }) => reason === text))
      .map((text) => [bad(words.kinds.flag), text]),
    ...reworks.map(({ number, reason, action, state }) => [
      bad(words.kinds.rework(number)),
      [reason, sectionWords.reworkOutcome(sectionWords.reworkStates[state], action)],
    ]),
    ...notes.map((text) => [strong(words.kinds.note), text]),
    ...(approval ? [approval] : []),
  ].map((cells) => [stageTitle(stage), ...cells]);
}

function exceptionsTable(dossier, parts) {
  const reworks = reworksOf(dossier);
  const lines = parts.flatMap((part) =>
    exceptionsOf(
      dossier,
      part,
      reworks.filter(({ stage }) => stage === part.stage),
    ),
  );
  const { stage, kind, detail } = words.columns;
  return lines.length > 0
    ? table(textColumns(stage, kind, detail), lines)
    : paragraph(words.noExceptions);
}

/** `parts` are the stages that are printed, each with the `page` on which it starts. */
export function cover(dossier, { title, parts, warnings }) {
  const { job, names } = dossier;
  return [
    letterhead(names, title),
    facts(
      [
        [fieldWords.jobNumber, strong(job.jobNumber)],
        ...detailsOf(job, names),
        [fieldWords.status, strong(statusNames[job.status])],
      ],
      3,
    ),
    notice(warnings.length > 0 && warnings.map(({ mark, text }) => [styled.alarm(mark), text])),
    section(words.results(parts.length), stagesTable(dossier, parts)),
    // Rework printed alone is its own list.
    parts[0].stage !== 'rework' && section(words.exceptions, exceptionsTable(dossier, parts)),
  ];
}

/** A closed job's says nothing of when or by whom it was printed, so every copy is the same. */
export function signatures({ job }, { printedBy, now, offlineSince }) {
  const [role, ...blanks] = words.signColumns;
  const columns = [...textColumns(role), ...blanks.map((name) => ({ name, least: SIGNING.width }))];
  const lines = words.signers.map((signer) => [signer]);
  const notes = [
    words.scope(Intl.DateTimeFormat().resolvedOptions().timeZone),
    !isClosed(job) && words.printed(printedBy, showInstant(now)),
    !isClosed(job) && offlineSince && words.offline(showInstant(offlineSince)),
  ];
  return together(
    section(words.signatures, table(columns, lines, { least: SIGNING.height })),
    gap,
    paragraph(notes.map(small)),
  );
}
