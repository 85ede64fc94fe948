// Reads the stage that the route names, and hands on its part and its view.
import { useLocalSearchParams } from 'expo-router';
import { EmptyState, Screen } from '../../components/kit/index.js';
import { entriesOfStage } from '../../domain/entities/index.js';
import { entryRefusal } from '../../domain/rules/guards.js';
import { usePeople, useUser } from '../../hooks/useShop.js';
import { stageWords } from '../../locales/stage.js';
import { stageNames } from '../../locales/workflow.js';
import { JobLoader } from '../job/JobLoader.js';
import { readEntries } from './basicPart.js';
import { partOf } from './registry.js';

export function StageLoader({ children }) {
  const { stage: name } = useLocalSearchParams();
  const user = useUser();
  const nameOf = usePeople();
  const part = partOf(name);
  if (!part) {
    return (
      <Screen title={stageWords.title}>
        <EmptyState icon="help-circle-outline" title={stageWords.unknown} />
      </Screen>
    );
  }
  const [{ entity }] = entriesOfStage(name);

  // The stage is read before its entries, so an approval never covers one that was not shown.
  async function read(store, { job, stages }) {
    const stage = stages[name];
    const entries = await readEntries(store, job, stage);
    return { stage, entries, extra: await part.load?.(store, { job, stage, entries }) };
  }

  function viewOf(card) {
    const refusalOf = (entry) => entryRefusal(user, entity, { ...card, entry });
    const mayChange = (entry) => !refusalOf(entry);
    return { ...card, user, entity, nameOf, refusal: refusalOf(), refusalOf, mayChange };
  }

  return (
    <JobLoader title={stageNames[name]} read={read} deps={[name]}>
      {(card) => children(part, viewOf(card))}
    </JobLoader>
  );
}
