// Profile: who is signed in, how sync stands, and this device's settings.
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { Avatar } from '../../components/Avatar.js';
import {
  askToConfirm,
  Badge,
  Button,
  Card,
  Field,
  Group,
  Inline,
  Row,
  Screen,
  Segments,
  ToggleRow,
  Type,
} from '../../components/kit/index.js';
import { useLook } from '../../contexts/LookContext.js';
import { hasMailbox } from '../../domain/account.js';
import { useUser } from '../../hooks/useShop.js';
import { profileWords as words } from '../../locales/profile.js';
import { sharingWords } from '../../locales/sharing.js';
import { roleNames } from '../../locales/workflow.js';
import { useQueue } from '../../stores/queueStore.js';
import { takeOffDevice, useSession } from '../../stores/sessionStore.js';
import { OfflineGroup } from '../homeScreen/OfflineGroup.js';
import { SharingGroup } from '../sharing/SharingGroup.js';
import { Passkeys } from './Passkeys.js';
import { SyncGroup } from './SyncGroup.js';
import { SyncNotices } from './SyncNotices.js';
import { RefusedChanges, WaitingChanges } from './UnsentChanges.js';

const APPEARANCES = Object.entries(words.appearances).map(([value, label]) => ({ value, label }));

async function leave() {
  const { shift, user } = useSession.getState();
  // Just after a start, the count on screen may not have been read yet.
  const { queued, review } = await shift.store
    .countUnsent(user.id)
    .catch(() => useQueue.getState());
  const warning = {
    title: words.signOutTitle(queued + review),
    message: words.signOutHelp,
    confirmLabel: words.signOutAnyway,
    danger: true,
  };
  if (queued + review > 0 && !(await askToConfirm(warning))) return;
  await takeOffDevice(user.id);
}

export function Profile() {
  const user = useUser();
  const serverUrl = useSession((session) => session.serverUrl);
  const shared = useSession((session) => session.shared);
  const { appearance, haptics, changeLook } = useLook();
  const scroller = useRef(null);
  // Whatever needs attention is at the top, and toasts lead here to it.
  useFocusEffect(useCallback(() => void scroller.current?.scrollTo({ y: 0, animated: false }), []));
  return (
    <Screen tab title={words.title} scrollRef={scroller}>
      <Card style={styles.person}>
        <Avatar large name={user.name} />
        <View style={styles.about}>
          <Type variant="header">{user.name}</Type>
          {hasMailbox(user.email) && (
            <Type variant="note" tone="muted">
              {user.email}
            </Type>
          )}
          <Inline style={styles.role}>
            <Badge tone="primary" icon="id-card-outline" label={roleNames[user.role]} />
          </Inline>
        </View>
      </Card>
      <SyncNotices />
      <RefusedChanges />
      <SyncGroup />
      <WaitingChanges />
      <OfflineGroup />
      {shared && <SharingGroup />}
      <Group title={words.device}>
        <Field label={words.appearance} style={styles.appearance}>
          <Segments
            label={words.appearance}
            options={APPEARANCES}
            value={appearance}
            onChange={(value) => changeLook({ appearance: value })}
          />
        </Field>
        <ToggleRow
          title={words.haptics}
          detail={words.hapticsHelp}
          value={haptics}
          onChange={(value) => changeLook({ haptics: value })}
        />
        {!shared && (
          <Row
            icon="people-outline"
            label={sharingWords.title}
            title={sharingWords.title}
            detail={sharingWords.detail}
            onPress={() => router.push('/share')}
          />
        )}
      </Group>
      <Passkeys />
      <Button
        variant="danger"
        icon="log-out-outline"
        title={words.signOut}
        onPress={leave}
        style={styles.leave}
      />
      <Type variant="note" tone="muted" center>
        {words.about(Constants.expoConfig?.version, serverUrl)}
      </Type>
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  about: { flex: 1, gap: 2 },
  role: { marginTop: 4 },
  appearance: { gap: 10, paddingVertical: 14 },
  leave: { marginTop: 12 },
});
