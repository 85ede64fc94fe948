// Adds or edits one record of a Setup list.
import { useLocalSearchParams } from 'expo-router';
import { handToForm } from '../../components/form/addToSetup.js';
import { plainFields } from '../../components/form/FormScreen.js';
import { RecordForm } from '../../components/form/RecordForm.js';
import {
  EmptyState,
  ErrorState,
  goBack,
  LoadingState,
  Screen,
} from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { useLive } from '../../hooks/useLive.js';
import { setupWords as words } from '../../locales/setup.js';
import { NoSuchPage } from '../shell/DeadEnds.js';
import { setupListOf, SHOP } from './lists.js';
import { listPath } from './paths.js';
import { Tracing } from './ShopLists.js';

function ListForm({
  list: { entity, title, form = {}, edit },
  params: { id, name: called, forForm },
}) {
  const {
    data: record,
    error,
    loading,
    retry,
  } = useLive((store) => store.get(entity, id), [entity, id]);
  const backTo = form.backTo ?? listPath(entity);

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
  function onSaved(saved) {
    if (forForm) handToForm(saved);
    goBack(backTo);
  }
  return (
    <RecordForm
      {...{ entity, backTo, onSaved, ...form, ...(record && edit?.(record)) }}
      initial={{ name: called }}
      draftName={called}
      below={record && <Tracing about={{ kind: entity, id }} />}
      record={record ?? undefined}
      fields={record && 'active' in record ? [...asked, 'active'] : asked}
      fieldProps={(name, ...rest) =>
        name === 'active' ? { hint: words.activeHint } : form.fieldProps?.(name, ...rest)
      }
    />
  );
}

export function SetupForm() {
  const params = useLocalSearchParams();
  const list = params.entity === SHOP.entity ? SHOP : setupListOf(params.entity);
  return list ? <ListForm key={params.id} {...{ list, params }} /> : <NoSuchPage />;
}
