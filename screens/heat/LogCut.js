// Shows what a pasted log's span leaves out, and asks why if the log is cut while hot.
import { askForNote, Notice } from '../../components/kit/index.js';
import { cutLines, isCutHot } from '../../domain/heat/cut.js';
import { LIMITS } from '../../domain/limits.js';
import { fieldWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';

/** `batch` is `{ unit, readings, cut }`, with `cut` from cutOf. */
export function CutNotice({ batch, procedure }) {
  if (!batch.cut) return null;
  const hot = isCutHot(batch, procedure);
  return (
    <Notice
      icon="cut-outline"
      tone={hot ? 'warning' : 'primary'}
      title={hot ? words.cutHot : words.cutCold}
      message={cutLines(batch).join('\n')}
    />
  );
}

/** Resolves to the batch to save, or to null if the person would not give a reason. */
export async function withCutReason(batch, procedure) {
  if (!isCutHot(batch, procedure)) return batch;
  const reason = await askForNote({
    title: words.cutTitle,
    message: [...cutLines(batch), words.cutHelp].join('\n'),
    label: fieldWords.reason,
    suggestions: words.cutReasons,
    maxLength: LIMITS.shortText,
    confirmLabel: words.addReadings,
  });
  return reason && { ...batch, cut: { ...batch.cut, reason } };
}
