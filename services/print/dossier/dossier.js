// A job's dossier, or one stage of it: a cover, a section for each stage with entries, and signatures.
import { STAGES } from '../../../domain/stages.js';
import { coverWords as words } from '../../../locales/dossier.js';
import { stageTitle } from '../jobFacts.js';
import { drawPages, pagedPrintout, paginate } from '../layout/pages.js';
import { section, stack, together } from '../layout/rows.js';
import { checklist, rework } from './closing.js';
import { cover, signatures, warningsOf } from './cover.js';
import { heat } from './heat.js';
import { deposition, dp } from './inspection.js';
import { sizes } from './sizes.js';
import { weldLines, wpsReadings } from './welding.js';

// Each gives its `result` in a line, its `flags` and any `notes` for the cover, and its `rows`.
const SECTIONS = {
  pre_machining: sizes,
  dp,
  welding_line: weldLines,
  wps_readings: wpsReadings,
  deposition,
  heat_treatment: heat,
  post_machining: sizes,
  dispatch: checklist,
  rework,
};

function partOf(dossier, stage, entryId) {
  const { result, flags = [], notes = [], rows } = SECTIONS[stage](dossier, { stage, entryId });
  return {
    stage,
    result,
    flags: flags.filter(Boolean),
    notes: notes.filter(Boolean),
    rows: section(stageTitle(stage), rows),
  };
}

/**
 * `dossier` is from readDossier. `printing` is { printedBy, now, offlineSince }, with a `stage` to
 * print that alone, and an `entryId` for one of its cycles. Answers { jobNumber, title, warnings, pages }.
 */
export function layOutDossier(dossier, { stage: only, entryId, ...printing }) {
  const { jobNumber } = dossier.job;
  const title = only ? words.records[only] : words.dossier;
  const warnings = warningsOf(dossier, only);
  const marks = warnings.map(({ mark }) => mark);
  const frame = { jobNumber, title, shop: dossier.names.shop, marks };
  const stages = only ? [only] : STAGES;
  const parts = stages.map((stage) => partOf(dossier, stage, entryId));
  const body = parts.flatMap(({ rows }) => rows);
  // Signatures alone on a page could be put behind anything.
  body.push(...together(body.pop(), signatures(dossier, printing)));
  const coverOf = (shown) => stack(cover(dossier, { title, parts: shown, warnings }));

  function withOwnCover() {
    const rest = paginate(frame, body);
    const pagesAfter = (count) =>
      parts.map((part) => {
        const at = rest.findIndex((rows) => rows.includes(part.rows[0]));
        return { ...part, page: at >= 0 && count + at + 1 };
      });
    const { length } = paginate(frame, coverOf(pagesAfter(1)));
    return [...paginate(frame, coverOf(pagesAfter(length))), ...rest];
  }

  const runsOn = only || parts.every(({ rows }) => rows.length === 0);
  const pages = runsOn ? paginate(frame, [...coverOf(parts), ...body]) : withOwnCover();
  return { jobNumber, title, warnings, pages: drawPages(frame, pages) };
}

/** One document of several laid-out dossiers. Each keeps its own page numbers. */
export const dossierPrintout = (laidOut, paper) =>
  pagedPrintout({
    title: words.fileTitle(
      laidOut[0].title,
      laidOut.map(({ jobNumber }) => jobNumber),
    ),
    pages: laidOut.map(({ pages }) => pages),
    paper,
  });
