// Setup > History: who changed a Setup record or a role, when, and from what.
import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import { showValue } from '../../components/form/showValue.js';
import {
  Card,
  EmptyState,
  ErrorState,
  LIST_PROPS,
  LoadingState,
  Notice,
  Screen,
  Type,
} from '../../components/kit/index.js';
import { entityNamed, SETUP_ENTITIES } from '../../domain/entities/index.js';
import { titleOf } from '../../domain/title.js';
import { useLive } from '../../hooks/useLive.js';
import { useRemote } from '../../hooks/useRemote.js';
import { usePeople } from '../../hooks/useShop.js';
import { kitWords } from '../../locales/kit.js';
import { userWords } from '../../locales/setup.js';
import { historyWords as words } from '../../locales/traceability.js';
import { roleNames } from '../../locales/workflow.js';
import { useSession } from '../../stores/sessionStore.js';
import { showInstant } from '../../utils/dates.js';

function linesOf({ entity, old, new: fresh }, { unit }) {
  const show = (name, field, side) =>
    showValue(field, name, { unit, ...side, [name]: side[name] ?? field.blank });
  const fields = Object.entries(entityNamed(entity).fields).filter(([name]) => name in fresh);
  if (!old) {
    return fields
      .filter(([name, field]) => fresh[name] !== field.blank)
      .map(([name, field]) => words.value(field.label, show(name, field, fresh)));
  }
  return fields.map(([name, field]) =>
    words.change(field.label, show(name, field, old), show(name, field, fresh)),
  );
}

async function readEdits(store, kind, id) {
  const edits = [];
  const events = await store.find('setupEvent', id ? { recordId: id } : {});
  for (const { name, label } of SETUP_ENTITIES.filter((entity) => !id || entity.name === kind)) {
    const records = new Map((await store.find(name)).map((record) => [record.id, record]));
    for (const event of events.filter(({ entity }) => entity === name)) {
      const record = records.get(event.recordId) ?? {};
      const action = (event.old ? words.edited : words.added)(label);
      edits.push({ ...event, title: titleOf(record), action, lines: linesOf(event, record) });
    }
  }
  return edits;
}

// Accounts are kept on the server only.
function useRoleChanges(wanted) {
  const api = useSession((session) => session.api);
  return useRemote(
    useCallback(async () => (wanted ? api.get('/account-events/roles') : null), [api, wanted]),
  );
}

const roleName = (role) => roleNames[role] ?? userWords.noRole;

const asEdit = ({ id, userId, byUserId, at, from, to }, nameOf) => ({
  ...{ id, at, userId: byUserId, title: nameOf(userId), action: words.roleSet },
  lines: [words.change(userWords.role, roleName(from), roleName(to))],
});

const Edit = ({ edit: { title, action, lines, userId, at }, nameOf }) => (
  <Card style={styles.card}>
    <Type variant="strong">{`${action}: ${title}`}</Type>
    {lines.map((line) => (
      <Type key={line} selectable style={styles.line}>
        {line}
      </Type>
    ))}
    <Type variant="note" tone="muted">
      {[userId ? nameOf(userId) : words.byServer, showInstant(at)].join(' · ')}
    </Type>
  </Card>
);

export function SetupHistory() {
  const { kind, id } = useLocalSearchParams();
  const nameOf = usePeople();
  const { data, error, retry } = useLive((store) => readEdits(store, kind, id), [kind, id]);
  const roles = useRoleChanges(!id);
  const roleEdits = (roles.data?.changes ?? []).map((change) => asEdit(change, nameOf));
  const edits = data && [...data, ...roleEdits].sort((a, b) => a.at.localeCompare(b.at)).reverse();

  let nothing = <EmptyState icon="time-outline" title={words.empty} message={words.emptyHelp} />;
  if (error) nothing = <ErrorState error={error} onRetry={retry} />;
  else if (!data) nothing = <LoadingState />;

  return (
    <Screen title={words.title} backTo="/setup" scroll={false}>
      {roles.error && (
        <Notice
          tone="warning"
          title={words.noRoles}
          message={roles.error.message}
          action={{ title: kitWords.retry, onPress: roles.reload }}
        />
      )}
      <FlatList
        {...LIST_PROPS}
        // Nothing in it takes the focus, so a keyboard could not otherwise scroll it.
        tabIndex={0}
        role="region"
        aria-label={words.title}
        data={edits}
        renderItem={({ item }) => <Edit edit={item} nameOf={nameOf} />}
        ListEmptyComponent={nothing}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  line: { fontSize: 15, lineHeight: 20 },
});
