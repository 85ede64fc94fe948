// Adds a user or changes one, and issues a sign-in code to read out.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen } from '../../components/form/FormScreen.js';
import { useEntityForm } from '../../components/form/useEntityForm.js';
import {
  askToConfirm,
  EmptyState,
  ErrorState,
  FieldMessage,
  goBack,
  Group,
  LoadingState,
  openSheet,
  Row,
  Screen,
  Type,
} from '../../components/kit/index.js';
import { EMAIL_INPUT } from '../../constants/inputs.js';
import { emailSchema, nameSchema } from '../../domain/account.js';
import { choice, field } from '../../domain/fields.js';
import { formValues } from '../../domain/forms.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useUser } from '../../hooks/useShop.js';
import { accountWords } from '../../locales/accounts.js';
import { fieldWords } from '../../locales/fields.js';
import { kitWords } from '../../locales/kit.js';
import { userWords as words } from '../../locales/setup.js';
import { signInWords } from '../../locales/signIn.js';
import { roleNames } from '../../locales/workflow.js';
import { reloadUser } from '../../stores/sessionStore.js';
import { showTime } from '../../utils/dates.js';
import { useUsers } from './useUsers.js';

const NO_ROLE = 'none';
const ACCOUNT = {
  fields: {
    email: field('text', signInWords.email, emailSchema),
    name: field('text', fieldWords.name, nameSchema, { optional: true, blank: '' }),
    role: choice(words.role, { ...roleNames, [NO_ROLE]: words.noRole }),
  },
};
const FIELD_PROPS = {
  email: EMAIL_INPUT,
  name: { autoCapitalize: 'words' },
  role: {
    options: ACCOUNT.fields.role.options.map((role) => ({
      ...role,
      detail: words.roleDetails[role.value],
    })),
  },
};
const STEPPING_DOWN = {
  title: words.leaveTitle,
  message: words.leaveHelp,
  confirmLabel: words.leave,
  danger: true,
};

function IssueCode({ api, user }) {
  const { attempt, busy, error } = useAttempt();
  const issue = async () => {
    const { code, email, expiresAt } = await api.post(`/users/${user.id}/code`);
    openSheet({
      title: words.codeFor(user.name),
      message: words.codeHelp(email, showTime(expiresAt)),
      cancelLabel: kitWords.done,
      render: () => (
        <Type testID="issued-code" variant="reading" center selectable style={styles.code}>
          {code}
        </Type>
      ),
    });
  };
  return (
    <>
      <Group footnote={words.issueHelp}>
        <Row
          icon="keypad-outline"
          title={words.issue}
          disabled={Boolean(busy)}
          onPress={() => attempt('issue', issue)}
        />
      </Group>
      <FieldMessage error={error?.message} />
    </>
  );
}

function AccountForm({ api, opened }) {
  const me = useUser();
  const [user, setUser] = useState(opened);
  const valuesOf = (account) =>
    formValues(ACCOUNT, account && { ...account, role: account.role ?? NO_ROLE });

  async function onSubmit({ email, name, role }) {
    const account = { email, name, role: role === NO_ROLE ? null : role };
    const own = user?.id === me.id;
    if (own && role !== me.role && !(await askToConfirm(STEPPING_DOWN))) return;
    try {
      if (user) await api.put(`/users/${user.id}`, { ...account, version: user.version });
      else await api.post('/users', account);
    } catch (error) {
      if (error.code === 'email_taken') error.extra.fields = { email: error.message };
      if (error.extra?.current) {
        setUser(error.extra.current);
        state.form.reset(valuesOf(error.extra.current), { keepDirtyValues: true });
      }
      throw error;
    }
    goBack('/users');
    // The next sync brings the change too, should this fail.
    if (own) reloadUser().catch(() => {});
  }

  const state = useEntityForm({ entity: ACCOUNT, start: valuesOf(opened), onSubmit });
  return (
    <FormScreen
      state={state}
      title={user ? words.editTitle : words.newTitle}
      backTo="/users"
      fieldProps={(name) => FIELD_PROPS[name]}
      below={user?.role && <IssueCode api={api} user={user} />}
    />
  );
}

export function UserForm() {
  const { id } = useLocalSearchParams();
  const { api, users, error, reload } = useUsers();
  const user = users?.find((each) => each.id === id);
  if (user || id === 'new') return <AccountForm api={api} opened={user} />;
  return (
    <Screen title={words.editTitle} backTo="/users">
      {error && <ErrorState title={words.failed} error={error} onRetry={reload} />}
      {!error &&
        (users ? (
          <EmptyState icon="person-outline" title={accountWords.noSuchUser} />
        ) : (
          <LoadingState />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 8, marginVertical: 12 },
});
