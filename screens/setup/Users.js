// Setup > Users: everyone on the site, with those who wait for access first.
import { StyleSheet } from 'react-native';
import { router, useFocusEffect } from 'expo-router';
import { Avatar } from '../../components/Avatar.js';
import {
  Button,
  ErrorState,
  Group,
  Inline,
  LoadingState,
  Row,
  Screen,
} from '../../components/kit/index.js';
import { hasMailbox } from '../../domain/account.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useUser } from '../../hooks/useShop.js';
import { userWords as words } from '../../locales/setup.js';
import { roleNames } from '../../locales/workflow.js';
import { invite } from './invite.js';
import { useUsers } from './useUsers.js';

function Person({ user }) {
  const { id, name, email, role } = user;
  const { attempt, busy } = useAttempt();
  const { largeText } = useRoom();
  const mailbox = hasMailbox(email) ? email : words.noMailbox;
  return (
    <Inline gap={4}>
      <Row
        leading={!largeText && <Avatar name={name} tone={role ? 'primary' : 'warning'} />}
        title={id === useUser().id ? words.you(name) : name}
        detail={role ? `${roleNames[role]} · ${mailbox}` : mailbox}
        chevron={!role}
        onPress={() => router.push(`/users/${id}`)}
        style={styles.row}
      />
      {role ? (
        <Button
          compact
          variant="secondary"
          title={words.invite}
          label={words.inviteNamed(name)}
          busy={Boolean(busy)}
          onPress={() => attempt('invite', () => invite(user))}
        />
      ) : null}
    </Inline>
  );
}

function People({ title, users }) {
  if (users.length === 0) return null;
  return (
    <Group title={title}>
      {users.map((user) => (
        <Person key={user.id} user={user} />
      ))}
    </Group>
  );
}

export function Users() {
  const { users, error, reload } = useUsers();
  useFocusEffect(reload);
  return (
    <Screen
      title={words.title}
      backTo="/setup"
      footer={
        users && <Button icon="add" title={words.add} onPress={() => router.push('/users/new')} />
      }
    >
      {error && <ErrorState title={words.failed} error={error} onRetry={reload} />}
      {!error && !users && <LoadingState />}
      <People title={words.waiting} users={users?.filter(({ role }) => !role) ?? []} />
      <People title={words.withAccess} users={users?.filter(({ role }) => role) ?? []} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
