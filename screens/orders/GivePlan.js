// Gives the selected jobs a plan: another job's, each part's last, or one that is pasted.
import { View } from 'react-native';
import { router } from 'expo-router';
import {
  ErrorState,
  goBack,
  Group,
  LoadingScreen,
  Row,
  Screen,
  SectionTitle,
  showToast,
} from '../../components/kit/index.js';
import { GAP } from '../../constants/measures.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { lastPlans } from '../../domain/jobs/partHistory.js';
import { givingPlans, jobsWithIds } from '../../domain/jobs/selection.js';
import { useLive } from '../../hooks/useLive.js';
import { useLongSave } from '../../hooks/useLongSave.js';
import { useStore } from '../../hooks/useShop.js';
import { planWords } from '../../locales/measuring.js';
import { selectionWords as words } from '../../locales/orders.js';
import { PlanPaste } from '../dimensions/PastePlan.js';
import { confirmPlan, PlanChooser } from '../dimensions/PlanChooser.js';
import { forSelection } from './forSelection.js';
import { tellOutcome } from './outcome.js';
import { GIVE_PLAN_PATH, showSelected } from './paths.js';
import { SaveProgress } from './SaveProgress.js';

// Gives `give(planFor, { confirm, draftKey })`, which resolves to whether a plan was given.
function useGiving(ids) {
  const store = useStore();
  const { share, save } = useLongSave();
  async function give(planFor, { confirm, draftKey }) {
    const outcomeNow = async () => givingPlans(store, await jobsWithIds(store, ids), planFor);
    try {
      let outcome = await outcomeNow();
      if (confirm && outcome.done.length > 0) {
        if (!(await confirm(outcome.done.length))) return false;
        outcome = await outcomeNow();
      }
      if (outcome.done.length > 0) await save(outcome.changes, draftKey);
      tellOutcome(outcome, words.planned);
      return outcome.done.length > 0;
    } catch (error) {
      showToast(error.message, { tone: 'danger' });
      return false;
    }
  }
  return { share, give };
}

async function readSelection(store, ids) {
  const jobs = await jobsWithIds(store, ids);
  return { first: jobs[0], last: await lastPlans(store, jobs) };
}

function Choose({ ids, header }) {
  const { share, give } = useGiving(ids);
  const { data, error, retry } = useLive((store) => readSelection(store, ids), [], { still: true });
  if (!data && !error) return <LoadingScreen {...header} />;

  async function giveAndLeave(planFor, from, plan = []) {
    const confirm = (count) => confirmPlan(words.planQuestion(count, from), plan, words.givePlan);
    if (share === null && (await give(planFor, { confirm }))) goBack('/jobs');
  }
  const otherWays = data && (
    <View style={{ gap: GAP }}>
      <Group>
        {data.last.size > 0 && (
          <Row
            icon="time-outline"
            title={words.lastPlans}
            detail={words.lastPlansHelp(data.last.size)}
            onPress={() => giveAndLeave(({ id }) => data.last.get(id)?.plan)}
          />
        )}
        <Row
          icon="clipboard-outline"
          title={words.pastePlan}
          detail={words.pastePlanHelp}
          onPress={() => router.push(`${GIVE_PLAN_PATH}/paste`)}
        />
      </Group>
      <SectionTitle>{words.fromJob}</SectionTitle>
    </View>
  );
  return (
    <Screen {...header} scroll={false} footer={share > 0 && <SaveProgress share={share} />}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <PlanChooser
          like={data.first}
          above={otherWays}
          onChoose={({ jobNumber, plan }) => giveAndLeave(() => plan, jobNumber, plan)}
        />
      )}
    </Screen>
  );
}

function Paste({ ids, header }) {
  const { share, give } = useGiving(ids);
  return (
    <PlanPaste
      header={header}
      draftName="planPaste/selection"
      addAll={(features, draftKey) => give(() => features, { draftKey })}
      onAdded={() => showSelected(ids)}
      progress={<SaveProgress share={share} />}
    />
  );
}

export const GivePlan = forSelection(words.planTitle, planFeature, Choose);
export const GivePastedPlan = forSelection(planWords.pasteTitle, planFeature, Paste);
