// Sets one due date on the selected jobs. It is no sheet, since an iPhone's date picker is one.
import { FormScreen } from '../../components/form/FormScreen.js';
import { useEntityForm } from '../../components/form/useEntityForm.js';
import { goBack } from '../../components/kit/index.js';
import { job as jobCard } from '../../domain/entities/job.js';
import { jobsWithIds, settingDueDate } from '../../domain/jobs/selection.js';
import { useLongSave } from '../../hooks/useLongSave.js';
import { useStore } from '../../hooks/useShop.js';
import { selectionWords as words } from '../../locales/orders.js';
import { showDay } from '../../utils/dates.js';
import { forSelection } from './forSelection.js';
import { tellOutcome } from './outcome.js';
import { SaveProgress } from './SaveProgress.js';

const DUE = { fields: { dueDate: { ...jobCard.fields.dueDate, optional: false } } };

function DueDay({ ids, header }) {
  const store = useStore();
  const { share, save } = useLongSave();
  async function onSubmit({ dueDate }) {
    const outcome = settingDueDate(await jobsWithIds(store, ids), dueDate);
    await save(outcome.changes);
    goBack(header.backTo);
    tellOutcome(outcome, words.due(showDay(dueDate)));
  }
  return (
    <FormScreen
      {...header}
      state={useEntityForm({ entity: DUE, start: { dueDate: '' }, onSubmit })}
      submitLabel={words.setDue}
      alert={share === null ? undefined : <SaveProgress share={share} />}
    />
  );
}

export const SetDueDate = forSelection(words.dueDate, jobCard, DueDay);
