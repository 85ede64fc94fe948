// One of Setup's lists, with what is no longer in use at the end.
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { byName, nameOf } from '../../components/form/showValue.js';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  ErrorState,
  Icon,
  Inline,
  LIST_PROPS,
  LoadingState,
  Screen,
  SearchField,
  Type,
} from '../../components/kit/index.js';
import { OnceSetupIsHere } from '../../components/OnceSetupIsHere.js';
import { entityNamed } from '../../domain/entities/index.js';
import { useLive } from '../../hooks/useLive.js';
import { setupWords as words } from '../../locales/setup.js';
import { NoSuchPage } from '../shell/DeadEnds.js';
import { setupListOf } from './lists.js';
import { recordPath } from './paths.js';

const SEARCH_FROM = 8;
const RETIRED = { label: words.retired, icon: 'pause-circle-outline' };

function RecordCard({ list, record, onPress }) {
  const detail = list.detail?.(record);
  const badge = record.active ? list.badge?.(record) : RETIRED;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Inline>
        <Type variant="header" tone={record.active ? undefined : 'muted'} style={styles.name}>
          {nameOf(record)}
        </Type>
        {badge ? <Badge {...badge} style={styles.badge} /> : null}
        <Icon name="chevron-forward" size={20} tone="muted" />
      </Inline>
      {detail ? (
        <Type variant="note" tone="muted">
          {detail}
        </Type>
      ) : null}
    </Card>
  );
}

function Records({ list }) {
  const { entity, title, icon } = list;
  const [search, setSearch] = useState('');
  const { data: records, error, retry } = useLive((store) => store.find(entity), [entity]);
  const open = (id) => router.push(recordPath(entity, id));
  const matches = (record) =>
    `${nameOf(record)} ${list.detail?.(record) ?? ''}`
      .toLowerCase()
      .includes(search.trim().toLowerCase());

  let nothing = (
    <OnceSetupIsHere>
      <EmptyState icon={icon} title={words.empty(title)} message={words.purposes[entity]} />
    </OnceSetupIsHere>
  );
  if (error) nothing = <ErrorState error={error} onRetry={retry} />;
  else if (!records) nothing = <LoadingState />;
  else if (records.length > 0) nothing = <EmptyState icon="search" title={words.noMatch} />;

  return (
    <Screen
      title={title}
      backTo="/setup"
      scroll={false}
      footer={
        <Button
          icon="add"
          title={words.add(entityNamed(entity).label)}
          onPress={() => open('new')}
        />
      }
    >
      {records?.length >= SEARCH_FROM && (
        <SearchField label={words.search} value={search} onChangeText={setSearch} />
      )}
      <FlatList
        {...LIST_PROPS}
        data={records?.filter(matches).sort((a, b) => b.active - a.active || byName(a, b))}
        renderItem={({ item }) => (
          <RecordCard list={list} record={item} onPress={() => open(item.id)} />
        )}
        ListEmptyComponent={nothing}
      />
    </Screen>
  );
}

export function SetupList() {
  const list = setupListOf(useLocalSearchParams().entity);
  return list ? <Records list={list} /> : <NoSuchPage />;
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  name: { flex: 1 },
  badge: { maxWidth: '55%' },
});
