// Adds or edits one record of a Setup list.
import { useLocalSearchParams } from 'expo-router';
import { plainFields } from '../../components/form/FormScreen.js';
import { RecordForm } from '../../components/form/RecordForm.js';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { useLive } from '../../hooks/useLive.js';
import { setupWords as words } from '../../locales/setup.js';
import { NoSuchPage } from '../shell/DeadEnds.js';
import { setupListOf } from './lists.js';

function ListForm({ list: { entity, title, form = {} }, id }) {
  const {
    data: record,
    error,
    loading,
    retry,
  } = useLive((store) => store.get(entity, id), [entity, id]);
  const backTo = `/setup-list/${entity}`;

  if (id !== 'new' && !record) {
    return (
      <Screen title={title} backTo={backTo}>
        {loading && <LoadingState />}
        {error && <ErrorState error={error} onRetry={retry} />}
        {!loading && !error && <EmptyState title={words.gone} />}
      </Screen>
    );
  }
  // Nobody adds something that is already out of use.
  const asked = (form.fields ?? plainFields(entityNamed(entity))).filter(
    (name) => name !== 'active',
  );
  return (
    <RecordForm
      {...{ entity, backTo, ...form }}
      record={record ?? undefined}
      fields={record ? [...asked, 'active'] : asked}
      fieldProps={(name, ...rest) =>
        name === 'active' ? { hint: words.activeHint } : form.fieldProps?.(name, ...rest)
      }
    />
  );
}

export function SetupForm() {
  const { entity, id } = useLocalSearchParams();
  const list = setupListOf(entity);
  return list ? <ListForm list={list} id={id} /> : <NoSuchPage />;
}
