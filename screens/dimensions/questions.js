// What is asked before a reading or a requirement is saved. Each resolves to whether to go on.
import { askToKeep } from '../../components/form/askIfRight.js';
import { askToConfirm } from '../../components/kit/index.js';
import { showsAfterWelding } from '../../domain/dimensions/beforeWelding.js';
import { isWild } from '../../domain/dimensions/requirement.js';
import { STAGE_OF_PHASE } from '../../domain/dimensions/sheet.js';
import { doubtAbout, limitsLine, measuredText } from '../../domain/dimensions/wording.js';
import { stagesOf } from '../../domain/rules/progress.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { stageWords } from '../../locales/stage.js';

const askIfRight = (value, message) => askToKeep({ title: words.wildTitle(value), message });

export const confirmIfWild = async (result) =>
  !isWild(result.requirement, result.reading.measuredMm) ||
  askIfRight(measuredText(result), words.wildMessage(result.requirement.text));

export async function confirmIfDoubtful(requirement, kind) {
  const doubt = doubtAbout(requirement, kind);
  return !doubt || askIfRight(limitsLine(requirement), doubt);
}

export async function reopensPost(store, reading) {
  const stages = await stagesOf(store, reading.jobId);
  return stages[STAGE_OF_PHASE.post].state === 'done' && showsAfterWelding(store, reading);
}

export const mayReopenPost = () =>
  askToConfirm({
    title: stageWords.doneTitle(STAGE_OF_PHASE.post),
    message: words.reopensPost,
    confirmLabel: stageWords.reopenAndSave,
  });
