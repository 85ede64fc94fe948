// Chooses an earlier job whose plan is copied to this one.
import { goBack, Screen } from '../../components/kit/index.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { planWords as words } from '../../locales/measuring.js';
import { dimensionPath } from './paths.js';
import { confirmPlan, PlanChooser } from './PlanChooser.js';
import { usePlanEdits } from './planEdits.js';
import { WithSheet } from './WithSheet.js';

function Copy({ job, header }) {
  const { addAll, newAmong } = usePlanEdits(job.id);
  const backTo = dimensionPath(job.id, 'plan');

  async function copy({ jobNumber, plan }) {
    const lacking = await newAmong(plan);
    const question = words.copyQuestion(lacking.length, jobNumber);
    const sure = lacking.length === 0 || (await confirmPlan(question, lacking, words.copyConfirm));
    if (sure && (await addAll(plan))) goBack(backTo);
  }

  return (
    <Screen {...header} backTo={backTo} scroll={false}>
      <PlanChooser like={job} exceptId={job.id} onChoose={copy} />
    </Screen>
  );
}

export const CopyPlan = () => (
  <WithSheet title={words.copyTitle} writes={planFeature} Body={Copy} />
);
