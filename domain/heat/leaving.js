// Taking a job out of a load, which must not make a failure disappear.
import { fieldWords } from '../../locales/fields.js';
import { heatRuleWords as says } from '../../locales/heatFields.js';
import { recordWords } from '../../locales/heatRecord.js';
import { verdictWords } from '../../locales/heatVerdict.js';
import { text } from '../fields.js';
import { inOrder } from '../order.js';
import { Refusal } from '../refusal.js';
import { validValues } from '../validation.js';
import { wasQueued } from './loadRules.js';

const LEAVING = { fields: { reason: text(fieldWords.reason, { optional: true }) } };

/** Whether the load has, or may be heading for, anything but a pass. Screens ask for a reason if so. */
export const isInDoubt = ({ endAt, outcome }) =>
  endAt ? outcome.verdict !== 'pass' : outcome.batchCount > 0;

/** What the job's history keeps: the verdict that it `lost`, and as its `note` the reason. */
export async function leaveLoad(context, { loadId }, payload) {
  const load = loadId && (await context.get('heatLoad', loadId));
  if (!load) return {};
  const { verdict, deviations } = load.outcome;
  const lost = { verdict, missed: deviations.map(({ kind }) => kind), inDoubt: isInDoubt(load) };
  const { reason } = validValues(LEAVING, payload);
  // A phone that was out of reach may not have known, and can no longer be asked.
  if (!reason && lost.inDoubt && (load.endAt || deviations.length > 0) && !wasQueued(context)) {
    throw new Refusal(422, 'reason_needed', says.leavingNeedsReason);
  }
  return { lost, note: reason || (lost.inDoubt ? says.noReasonGiven : null) };
}

/** The events in `history` by which a job left a load in doubt, unless it is now back among `entries`. */
export const loadsLeft = (history, entries) =>
  inOrder(
    'historyEvent',
    history.filter(
      ({ detail }) =>
        detail?.lost?.inDoubt && !entries.some(({ loadId }) => loadId === detail.old.loadId),
    ),
  );

export const lostText = ({ verdict, missed }) =>
  recordWords.lost(
    verdictWords.verdicts[verdict],
    missed.map((kind) => recordWords.checks[kind]),
  );
