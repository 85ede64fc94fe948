// Changes to a plan, each with the question that must come before it.
import { askToConfirm } from '../../components/kit/index.js';
import { featuresNotIn, planFeature, stagesChangedBy } from '../../domain/entities/planFeature.js';
import { addingFeatures } from '../../domain/jobs/plans.js';
import { stagesOf } from '../../domain/rules/progress.js';
import { useStore } from '../../hooks/useShop.js';
import { planWords as words } from '../../locales/measuring.js';
import { stageNames } from '../../locales/workflow.js';
import { attempt } from '../job/attempt.js';
import { changeTo } from '../stage/stageActions.js';

export function usePlanEdits(jobId) {
  const store = useStore();

  async function mayChange(before, after) {
    const stages = await stagesOf(store, jobId);
    const done = stagesChangedBy(before, after).filter((name) => stages[name].state === 'done');
    const message = words.reopenMessage(done.map((name) => stageNames[name]));
    return (
      done.length === 0 ||
      askToConfirm({ title: words.reopenTitle, message, confirmLabel: words.reopen })
    );
  }

  const newAmong = async (features) =>
    featuresNotIn(await store.find(planFeature.name, { jobId }), features);

  // All that the plan lacks, or none, after what is there. Resolves to true once they are saved.
  async function addAll(offered, draftKey) {
    const features = await newAmong(offered);
    if (features.length > 0 && !(await mayChange(null, features[0]))) return false;
    return attempt(
      addingFeatures(jobId, features),
      words.added(features.length, offered.length - features.length),
      draftKey,
    );
  }

  async function remove(feature) {
    const sure = await askToConfirm({
      title: words.removeTitle(feature.name),
      message: words.removeMessage,
      confirmLabel: words.remove,
      danger: true,
    });
    if (sure && (await mayChange(feature, null)))
      await attempt([changeTo(planFeature, 'delete', feature)]);
  }

  // Two people adding offline can give two features one position, so the list is numbered afresh.
  async function move(plan, index, by) {
    const order = [...plan];
    order.splice(index + by, 0, ...order.splice(index, 1));
    const changes = order.flatMap((feature, at) =>
      feature.position === at + 1
        ? []
        : changeTo(planFeature, 'update', feature, { position: at + 1 }),
    );
    await attempt(changes);
  }

  return { mayChange, newAmong, addAll, remove, move };
}
