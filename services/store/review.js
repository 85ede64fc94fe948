// Refused changes: what their author last wanted of a record, and saving that on the record as it stands.
import { derivedId } from '../../domain/ids.js';
import { Refusal } from '../../domain/refusal.js';
import { describeChange, isDecision, targetOf } from '../../domain/rules/changes.js';
import { storeWords } from '../../locales/store.js';
import {
  dependentsOf,
  dropFromReview,
  isHandledBy,
  readChanges,
  UNDERSTOOD,
  updateChanges,
} from './pending.js';
import { saveChange } from './saving.js';
import { tableReader } from './tables.js';

export function groupByRecord(changes) {
  const groups = new Map();
  for (const change of changes) {
    const apart = change.op === 'create' && describeChange(change).startsApart;
    const key = [change.authorId, change.entity, change.recordId, apart].join();
    groups.set(key, [...(groups.get(key) ?? []), change]);
  }
  return [...groups.values()];
}

// Release 0.1.0 queued every field of a form, and only `patch` tells which of them were changed.
function ownValues(change) {
  const { op, payload, patch, base } = change;
  if (op !== 'update' || base || isDecision(change)) return payload;
  const { fields } = describeChange(change);
  const isOwn = ([name]) => !(name in fields) || name in patch || change.step;
  return Object.fromEntries(Object.entries(payload).filter(isOwn));
}

/** One person's refused changes to one record, as one. It keeps the first one's id and reason. */
export function asOneIntent(group) {
  const [first, last] = [group[0], group.at(-1)];
  const { id, code, message } = first;
  const { position } = first.op === 'create' ? first : last;
  const told = { id, position, code, message, ids: group.map((change) => change.id) };
  if (isDecision(last) || last.op === 'delete') return { ...last, ...told };
  const since = group.slice(
    Math.max(
      0,
      group.findLastIndex(({ op }) => op === 'create'),
    ),
  );
  const [{ op, at, base, payload }] = since;
  return {
    ...last,
    ...told,
    op: op === 'create' ? op : 'update',
    at: op === 'create' ? at : last.at,
    base,
    whole: base ?? payload,
    payload: Object.assign({}, ...since.map(ownValues)),
  };
}

/** The record as it would be with `intent` applied. `current` is null if there is none now. */
export function intendedRecord(intent, current) {
  const { op, payload, base } = intent;
  if (op === 'delete' || isDecision(intent) || (op === 'create' && !current)) return payload;
  const start = current ?? intent.whole;
  const { rebase } = describeChange(intent);
  const values = (current && rebase?.(current, payload, base ?? {})?.payload) ?? payload;
  const typedZeros = ({ decimals }, own) =>
    Object.entries(decimals ?? {}).filter(([name]) => name in values === own);
  const decimals = Object.fromEntries([...typedZeros(start, false), ...typedZeros(values, true)]);
  return { ...start, ...values, decimals };
}

/** These cover everything on the stage or the job, which may since have changed. */
export const needsFreshLook = ({ entity, payload }) =>
  (entity === 'stage' && payload.state === 'done') ||
  (entity === 'jobStatus' && payload.status !== 'on_hold');

// A reject that is saved again raises its rework under a new id, and edits of that must follow it.
const reworkOf = (changeId) => derivedId(changeId, 'rework/1');

async function reissue(tx, user, refused, { edits, newId, at, moved }) {
  const movedTo = moved.get(refused.payload.id);
  const intent = movedTo ? { ...refused, payload: { ...refused.payload, id: movedTo } } : refused;
  const target = targetOf(intent);
  const [current = null] = await tableReader(tx).find(target.entity, { id: target.id });
  const { fields } = describeChange(intent);
  const isSent = ([name]) => name in fields || ['id', 'jobId', 'decimals', 'reason'].includes(name);
  const values = Object.entries(intendedRecord(intent, current)).filter(isSent);
  // An edit of something since deleted brings it back, so that the reading is not lost.
  const restore = intent.op === 'update' && !current && !isDecision(intent);
  // Someone else made the same record first, as with a job's one checklist.
  const op = intent.op === 'create' && current ? 'update' : intent.op;
  const id = newId();
  const mine = intent.authorId === user.id;
  const record = await saveChange(
    tx,
    mine ? user : { id: intent.authorId, role: intent.authorRole },
    {
      id,
      entity: intent.entity,
      op: restore ? 'create' : op,
      // An entry keeps the time when it was taken. Anything else is being done now.
      at: op === 'create' ? intent.at : at,
      payload: {
        ...Object.fromEntries(values),
        ...edits,
        version: current?.version,
        ...(restore && { restore }),
      },
      senderId: mine ? null : user.id,
      lapsed: intent.lapsed,
    },
  );
  for (const old of intent.ids) moved.set(reworkOf(old), reworkOf(id));
  await dropFromReview(tx, intent.ids);
  return record;
}

async function intentsOf(tx, changeId, userId) {
  const refused = await readChanges(tx, { where: `state = 'review' AND ${UNDERSTOOD}` });
  const theirs = refused.filter((change) => !userId || isHandledBy(change, userId));
  const intents = groupByRecord(theirs)
    .map(asOneIntent)
    .sort((a, b) => a.position - b.position);
  const root = intents.find(({ ids }) => ids.includes(changeId));
  const following = new Set(dependentsOf(root?.ids, theirs).map(({ id }) => id));
  const dependents = intents.filter(
    (intent) => intent !== root && intent.ids.some((id) => following.has(id)),
  );
  return { root, dependents };
}

export async function discard(tx, changeId) {
  const { root } = await intentsOf(tx, changeId);
  if (root) await dropFromReview(tx, root.ids);
}

// `edits` replace fields of the payload, as when a job is renumbered.
export async function applyAgain(tx, user, { changeId, edits, newId, at }) {
  const stamps = { newId, at, moved: new Map() };
  const { root, dependents } = await intentsOf(tx, changeId, user.id);
  if (!root) throw new Refusal(404, 'gone', storeWords.notInReview);
  if (needsFreshLook(root)) throw new Refusal(422, 'look_again', storeWords.lookAgain);
  const record = await reissue(tx, user, root, { edits, ...stamps });

  for (const intent of dependents.filter((one) => !needsFreshLook(one))) {
    try {
      await reissue(tx, user, intent, stamps);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const set = 'code = ?, message = ?';
      await updateChanges(tx, intent.ids, { set, state: 'review' }, error.code, error.message);
    }
  }
  return record;
}
