// Adds a user or changes one.
import { useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen } from '../../components/form/FormScreen.js';
import { useEntityForm } from '../../components/form/useEntityForm.js';
import {
  askToConfirm,
  EmptyState,
  ErrorState,
  goBack,
  LoadingState,
  Screen,
} from '../../components/kit/index.js';
import { EMAIL_INPUT } from '../../constants/inputs.js';
import { emailSchema, hasMailbox, nameSchema } from '../../domain/account.js';
import { choice, field } from '../../domain/fields.js';
import { formValues } from '../../domain/forms.js';
import { Refusal } from '../../domain/refusal.js';
import { useUser } from '../../hooks/useShop.js';
import { accountWords } from '../../locales/accounts.js';
import { fieldWords } from '../../locales/fields.js';
import { userWords as words } from '../../locales/setup.js';
import { signInWords } from '../../locales/signIn.js';
import { roleNames } from '../../locales/workflow.js';
import { reloadUser } from '../../stores/sessionStore.js';
import { useUsers } from './useUsers.js';

const NO_ROLE = 'none';
const ACCOUNT = {
  fields: {
    name: field('text', fieldWords.name, nameSchema, { optional: true, blank: '' }),
    email: field('text', signInWords.email, emailSchema, { optional: true }),
    role: choice(words.role, { ...roleNames, [NO_ROLE]: words.noRole }),
  },
};
const FIELD_PROPS = {
  email: { ...EMAIL_INPUT, hint: words.emailHint },
  name: { autoCapitalize: 'words', optional: false },
  role: {
    options: ACCOUNT.fields.role.options.map((role) => ({
      ...role,
      detail: words.roleDetails[role.value],
    })),
  },
};
const TAKEN = { email_taken: 'email', name_taken: 'name' };
const STEPPING_DOWN = {
  title: words.leaveTitle,
  message: words.leaveHelp,
  confirmLabel: words.leave,
  danger: true,
};

const valuesOf = ({ email, role, ...rest }) =>
  formValues(ACCOUNT, {
    ...rest,
    email: email && hasMailbox(email) ? email : null,
    role: role ?? NO_ROLE,
  });

function AccountForm({ api, opened }) {
  const me = useUser();
  const [user, setUser] = useState(opened);

  async function onSubmit({ email, name, role }) {
    if (!name && !email) {
      const { nameOrEmail } = accountWords;
      throw new Refusal(422, 'invalid', nameOrEmail, { fields: { name: nameOrEmail } });
    }
    const account = { email, name, role: role === NO_ROLE ? null : role };
    const own = user?.id === me.id;
    if (own && role !== me.role && !(await askToConfirm(STEPPING_DOWN))) return;
    try {
      if (user) await api.put(`/users/${user.id}`, { ...account, version: user.version });
      else await api.post('/users', account);
    } catch (error) {
      if (error.code in TAKEN) error.extra.fields = { [TAKEN[error.code]]: error.message };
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

  const state = useEntityForm({
    entity: ACCOUNT,
    start: valuesOf(opened ?? { role: 'operator' }),
    onSubmit,
  });
  return (
    <FormScreen
      state={state}
      title={user ? words.editTitle : words.newTitle}
      backTo="/users"
      fieldProps={(name) => ({
        ...FIELD_PROPS[name],
        ...(name === 'name' && { autoFocus: !opened }),
      })}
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
