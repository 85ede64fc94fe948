// The signed-in person's passkeys. Hidden where they cannot work, or the server is out of reach.
import { useCallback } from 'react';
import {
  askToConfirm,
  ErrorNotice,
  Group,
  IconButton,
  LoadingState,
  Notice,
  Row,
  showToast,
} from '../../components/kit/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { usePasskeysWork } from '../../hooks/usePasskeysWork.js';
import { useOutOfReach } from '../../hooks/useQueueState.js';
import { useRemote } from '../../hooks/useRemote.js';
import { passkeyWords as words } from '../../locales/signIn.js';
import { addPasskey } from '../../services/api/passkeys.js';
import { useSession } from '../../stores/sessionStore.js';
import { showDay, showWhen } from '../../utils/dates.js';

function PasskeyList() {
  const api = useSession((session) => session.api);
  const canAdd = usePasskeysWork();
  const {
    data,
    error: unread,
    reload,
  } = useRemote(useCallback(async () => api.get('/passkeys'), [api]));
  const { attempt, busy, error } = useAttempt();
  const passkeys = data?.passkeys ?? [];

  const add = () =>
    attempt('add', async () => {
      await addPasskey(api);
      showToast(words.added);
      reload();
    });
  const remove = ({ id }) =>
    attempt('remove', async () => {
      const question = {
        title: words.removeTitle,
        message: words.removeHelp,
        confirmLabel: words.remove,
        danger: true,
      };
      if (!(await askToConfirm(question))) return;
      await api.delete(`/passkeys/${encodeURIComponent(id)}`);
      reload();
    });

  if (unread) return <ErrorNotice title={words.unread} error={unread} onRetry={reload} />;
  // A lost phone's passkey can be removed from any device.
  if (!canAdd && passkeys.length === 0) return null;
  return (
    <>
      <Group title={words.title} footnote={words.why}>
        {!data && <LoadingState />}
        {data && passkeys.length === 0 && (
          <Row icon="key-outline" tone="neutral" title={words.none} />
        )}
        {passkeys.map((passkey) => (
          <Row
            key={passkey.id}
            icon="key-outline"
            tone="neutral"
            title={passkey.name}
            detail={
              passkey.lastUsedAt
                ? words.lastUsed(showWhen(passkey.lastUsedAt))
                : words.addedOn(showDay(passkey.createdAt))
            }
            trailing={
              <IconButton
                icon="trash-outline"
                tone="danger"
                label={words.removeNamed(passkey.name)}
                onPress={() => remove(passkey)}
              />
            }
          />
        ))}
        {canAdd && (
          <Row
            icon="add"
            title={words.add}
            chevron={false}
            disabled={busy === 'add'}
            onPress={add}
          />
        )}
      </Group>
      {error && <Notice tone="danger" message={error.message} />}
    </>
  );
}

export const Passkeys = () => !useOutOfReach() && <PasskeyList />;
