// Setup > Devices: where the site's people are signed in, and what waits there.
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  askToConfirm,
  Badge,
  Button,
  Card,
  ErrorNotice,
  ErrorState,
  Inline,
  LoadingState,
  Screen,
  showToast,
  Type,
} from '../../components/kit/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useRemote } from '../../hooks/useRemote.js';
import { devicesWords as words } from '../../locales/devices.js';
import { deviceId } from '../../services/device/thisDevice.js';
import { useSession } from '../../stores/sessionStore.js';
import { showWhen } from '../../utils/dates.js';
import { useKeptCurrent } from './useKeptCurrent.js';

const namesOn = ({ users }) => users.map(({ name }) => name).join(', ');

function UnsentBadge({ count }) {
  if (count === null) return null;
  return count > 0 ? (
    <Badge tone="warning" icon="cloud-upload-outline" label={words.unsent(count)} />
  ) : (
    <Badge tone="success" icon="cloud-done-outline" label={words.allSent} />
  );
}

function Device({ device, api, onGone }) {
  const { id, name, release, unsent, lastSyncAt } = device;
  const { attempt, busy, error } = useAttempt();
  const isThisOne = id === deviceId();

  async function signOut() {
    const question = {
      title: words.signOutTitle,
      message: words.signOutHelp(namesOn(device), unsent),
      confirmLabel: words.signOut,
      danger: true,
    };
    if (!(await askToConfirm(question))) return;
    await api.post(`/devices/${id}/sign-out`).finally(onGone);
    showToast(words.signedOut);
  }

  return (
    <Card>
      <View style={styles.about}>
        <Type variant="header">{namesOn(device)}</Type>
        <Type variant="note" tone="muted">
          {name === null ? words.unnamed : words.release(name, release)}
        </Type>
        <Type variant="note" tone="muted">
          {(name === null ? words.lastRenewed : words.lastSync)(showWhen(lastSyncAt))}
        </Type>
      </View>
      <Inline spread wrap>
        <Inline>
          <UnsentBadge count={unsent} />
        </Inline>
        {isThisOne ? (
          <Badge tone="primary" icon="locate-outline" label={words.thisOne} />
        ) : (
          <Button
            compact
            variant="danger"
            title={words.signOut}
            label={words.signOutNamed(namesOn(device), name ?? words.unnamed)}
            busy={Boolean(busy)}
            onPress={() => attempt('signOut', signOut)}
          />
        )}
      </Inline>
      {error && <ErrorNotice error={error} />}
    </Card>
  );
}

// By name and not by time, so that no card moves under a finger.
const inOrder = (devices) =>
  [...devices].sort((a, b) => namesOn(a).localeCompare(namesOn(b)) || a.id.localeCompare(b.id));

export function Devices() {
  const api = useSession((session) => session.api);
  const { data, error, reload } = useKeptCurrent(
    useRemote(useCallback(async () => api.get('/devices'), [api])),
  );
  return (
    <Screen title={words.title} backTo="/setup">
      {error && <ErrorState title={words.failed} error={error} onRetry={reload} />}
      {!error && !data && <LoadingState />}
      {inOrder(data?.devices ?? []).map((device) => (
        <Device key={device.id} {...{ device, api }} onGone={reload} />
      ))}
      {data && (
        <Type variant="note" tone="muted" center>
          {words.footnote}
        </Type>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { gap: 2 },
});
