// Gives a screen the selected jobs' `ids` and its `header`, if the user may write that entity.
import { Redirect } from 'expo-router';
import { EmptyState, Screen } from '../../components/kit/index.js';
import { useUser } from '../../hooks/useShop.js';
import { selectionWords as words } from '../../locales/orders.js';
import { useSelection } from '../../stores/selectionStore.js';

export const forSelection = (title, entity, Body) =>
  function ForSelection() {
    const ids = [...(useSelection().ids ?? [])];
    const header = { title, backTo: '/jobs' };
    if (!entity.writers.includes(useUser().role)) return <Redirect href="/" />;
    if (ids.length > 0)
      return <Body ids={ids} header={{ ...header, subtitle: words.jobs(ids.length) }} />;
    return (
      <Screen {...header}>
        <EmptyState icon="list-outline" title={words.none} message={words.noneHelp} />
      </Screen>
    );
  };
