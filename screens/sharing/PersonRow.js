// Someone on a shared phone, and what choosing them leads to.
import { Avatar } from '../../components/Avatar.js';
import { askToChoose, askToConfirm, Row } from '../../components/kit/index.js';
import { sharingWords as words } from '../../locales/sharing.js';
import { roleNames } from '../../locales/workflow.js';
import { canUsePin, lock } from '../../stores/handOver.js';
import { takeOffDevice } from '../../stores/sessionStore.js';

export const byName = (people) =>
  people.map(({ user }) => user).sort((a, b) => a.name.localeCompare(b.name));

export const addPerson = () => lock({ step: 'signIn' });

/** Anyone may do either. Neither opens the account, nor loses any work. */
export async function offerWithoutPin({ id, name }) {
  const choice = await askToChoose({
    title: name,
    message: words.signInHelp,
    options: [
      { value: 'signIn', label: words.signIn, icon: 'log-in-outline' },
      { value: 'remove', label: words.remove, icon: 'person-remove-outline', danger: true },
    ],
  });
  if (choice === 'signIn') lock({ step: 'signIn', id });
  if (choice === 'remove' && (await askToConfirm(words.removeQuestion(name)))) {
    await takeOffDevice(id);
  }
}

export function PersonRow({ user }) {
  const { id, name, role } = user;
  const hasPin = canUsePin(id);
  const detail = hasPin ? (roleNames[role] ?? words.noAccess) : words.mustSignIn;
  return (
    <Row
      leading={<Avatar name={name} tone={hasPin && role ? 'primary' : 'warning'} />}
      label={name}
      title={name}
      detail={detail}
      accessibilityHint={detail}
      onPress={() => (hasPin ? lock({ step: 'pin', id }) : offerWithoutPin(user))}
    />
  );
}
