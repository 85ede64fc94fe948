// What each stage adds to the one stage screen. Every key of a part is optional.
//
// view                      { job, stages, stage, user, entity, entries, extra, refusal,
//                             mayChange(entry), nameOf(userId) }; `entity` is the stage's first
// load(store, card)         `view.extra`, read live with the entries; card is { job, stage, entries }
// rows(view)                the entries to list
// describe(entry, view)     { title, value, tone, detail, badges, struck }; RowExtra draws below them
// Above, Footer             over the list, and in place of the Add button
// addLabel, empty           words of the Add button and of the empty list
// add, edit, open           what the button, Edit and a tap on a row do; mayEdit can hide Edit
// Form, Details             the entry form, and the body of the sheet that a tap opens
// deletion(entry, view)     { message, changes, reasons }, where deleting takes more records, or a reason
// summary(store, card)      { text, tone } for the timeline; card is { job, stage }
// carryOn(store, card)      where Job Detail's button leads, if not here; card also has `user`
import { dimensionPart } from '../dimensions/stagePart.js';
import { heatPart } from '../heat/heatPart.js';
import { basicPart } from './basicPart.js';
import { depositionPart } from './plain/deposition.js';
import { dispatchPart } from './plain/dispatch.js';
import { dpPart } from './plain/dp.js';
import { reworkPart } from './plain/rework.js';
import { weldingLinePart } from './plain/weldingLine.js';
import { wpsReadingsPart } from './plain/wpsReadings.js';

const PARTS = {
  pre_machining: dimensionPart,
  dp: dpPart,
  welding_line: weldingLinePart,
  wps_readings: wpsReadingsPart,
  deposition: depositionPart,
  heat_treatment: heatPart,
  post_machining: dimensionPart,
  dispatch: dispatchPart,
  rework: reworkPart,
};

const WHOLE = new Map(
  Object.entries(PARTS).map(([name, part]) => [name, { ...basicPart, ...part }]),
);

export const partOf = (stage) => WHOLE.get(stage);
