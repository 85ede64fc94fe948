// Setup > Users: everyone on the site, with those who wait for access first.
import { router, useFocusEffect } from 'expo-router';
import { Avatar } from '../../components/Avatar.js';
import {
  Button,
  ErrorState,
  Group,
  LoadingState,
  Row,
  Screen,
} from '../../components/kit/index.js';
import { useUser } from '../../hooks/useShop.js';
import { userWords as words } from '../../locales/setup.js';
import { roleNames } from '../../locales/workflow.js';
import { useUsers } from './useUsers.js';

function People({ title, users }) {
  const me = useUser();
  if (users.length === 0) return null;
  return (
    <Group title={title}>
      {users.map(({ id, name, email, role }) => (
        <Row
          key={id}
          leading={<Avatar name={name} tone={role ? 'primary' : 'warning'} />}
          title={id === me.id ? words.you(name) : name}
          detail={role ? `${roleNames[role]} · ${email}` : email}
          onPress={() => router.push(`/users/${id}`)}
        />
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
