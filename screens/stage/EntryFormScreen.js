// Adds an entry to a stage, or edits the one that `?entry=` names. `?entity=` chooses among its kinds.
import { useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { LockedScreen } from '../../components/kit/index.js';
import { entriesOfStage } from '../../domain/entities/index.js';
import { ruleWords, stageNames } from '../../locales/workflow.js';
import { stagePath } from '../job/paths.js';
import { mayReopen } from './stageActions.js';
import { StageLoader } from './StageLoader.js';

function EntryForm({ part, view }) {
  const { job, stage, entries } = view;
  const { entry: entryId, entity: asked } = useLocalSearchParams();
  // Judged once: if a colleague approves or deletes meanwhile, what was typed stays on screen.
  const [{ entry, refusal }] = useState(() => {
    const found = entries.find(({ id }) => id === entryId);
    const gone = entryId && !found && ruleWords.gone(view.entity.label);
    return { entry: found, refusal: gone || view.refusalOf(found)?.message };
  });
  const frame = { subtitle: job.jobNumber, backTo: stagePath(job.id, stage.stage) };
  if (refusal) {
    return <LockedScreen title={stageNames[stage.stage]} {...frame} message={refusal} />;
  }
  const kinds = entriesOfStage(stage.stage);
  const { entity, where } =
    kinds.find((kind) => kind.entity.name === (entry?.entity ?? asked)) ?? kinds[0];
  const form = {
    ...frame,
    entity,
    record: entry,
    fixed: { jobId: job.id, ...where },
    // Someone who may no longer write here gets the rules' reason, not a question.
    beforeSave: async () => !view.mayChange(entry) || mayReopen(stage),
  };
  return <part.Form {...{ view, entry, form }} />;
}

export const EntryFormScreen = () => (
  <StageLoader>{(part, view) => <EntryForm {...{ part, view }} />}</StageLoader>
);
