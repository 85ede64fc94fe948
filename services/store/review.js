// Applying a refused change again, as a new change on the record as it now stands.
import { Refusal } from '../../domain/refusal.js';
import { describeChange, isDecision, targetOf } from '../../domain/rules/decide.js';
import { storeWords } from '../../locales/store.js';
import { dependentsOf, dropFromReview, readChanges, updateChanges } from './pending.js';
import { saveChange } from './saving.js';
import { tableReader } from './tables.js';

// A form sends every field. Those it did not change would undo the colleague's edit that it met.
export function valuesToApply(change, current) {
  const { op, payload, patch } = change;
  if (op !== 'update' || !current || isDecision(change)) return payload;
  const { fields } = describeChange(change);
  const isOwn = (name) => !(name in fields) || name in patch;
  const part = (values, own) =>
    Object.entries(values ?? {}).filter(([name]) => isOwn(name) === own);
  const decimals = [...part(current.decimals, false), ...part(payload.decimals, true)];
  return Object.fromEntries([
    ...part(payload, true),
    ...(payload.decimals ? [['decimals', Object.fromEntries(decimals)]] : []),
  ]);
}

async function reissue(tx, author, change, { edits, newId }) {
  const target = targetOf(change);
  const current = await tableReader(tx).get(target.entity, target.id);
  // An edit of something since deleted brings it back, so that the reading is not lost.
  const op = change.op === 'update' && !current && !isDecision(change) ? 'create' : change.op;
  const payload = { ...valuesToApply(change, current), ...edits, version: current?.version };
  const record = await saveChange(tx, author, { ...change, id: newId(), op, payload });
  await dropFromReview(tx, [change.id]);
  return record;
}

// `edits` replace fields of the payload, as when a job is renumbered.
export async function applyAgain(tx, author, { changeId, edits, newId }) {
  const mine = await readChanges(tx, { where: `state = 'review' AND authorId = ?` }, author.id);
  const root = mine.find(({ id }) => id === changeId);
  if (!root) throw new Refusal(404, 'gone', storeWords.notInReview);
  const record = await reissue(tx, author, root, { edits, newId });

  // Nobody else has seen a job that was never accepted. Elsewhere a decision must be made afresh.
  const unseenByOthers = root.entity === 'job' && root.op === 'create';
  for (const change of dependentsOf([root.id], mine)) {
    if (isDecision(change) && !unseenByOthers) continue;
    try {
      // A later edit of the same job still holds the number that was refused.
      const own = change.recordId === root.recordId && !isDecision(change) && edits;
      await reissue(tx, author, change, { edits: own, newId });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const set = 'code = ?, message = ?';
      await updateChanges(tx, [change.id], { set, state: 'review' }, error.code, error.message);
    }
  }
  return record;
}
