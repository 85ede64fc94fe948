// Setup > Server: the last good backup, free space, mail and the certificate.
import { StyleSheet, View } from 'react-native';
import { router, useFocusEffect } from 'expo-router';
import {
  Button,
  Card,
  ErrorNotice,
  ErrorState,
  IconDisc,
  Inline,
  LoadingState,
  Notice,
  Screen,
  showToast,
  Type,
} from '../../components/kit/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useServerState } from '../../hooks/useServerState.js';
import { phonesWords, serverStateWords as words } from '../../locales/serverSetup.js';
import { serverParts } from './serverParts.js';

function Part({ icon, title, value, notes, warning, problem, inUse, link }) {
  const tone = (problem && 'danger') || (warning && 'warning') || (inUse ? 'success' : 'neutral');
  return (
    <Card>
      <Inline gap={12}>
        <IconDisc name={icon} tone={tone} size={36} />
        <View style={styles.words}>
          <Type variant="note" tone="muted">
            {title}
          </Type>
          <Type variant="header">{value}</Type>
        </View>
      </Inline>
      {problem ? <Notice tone="danger" message={problem} /> : null}
      {warning ? <Notice tone="warning" {...warning} /> : null}
      {notes.map((note) => (
        <Type key={note} variant="note" tone="muted" selectable>
          {note}
        </Type>
      ))}
      {link && (
        <Button
          compact
          variant="secondary"
          title={link.title}
          onPress={() => router.push(link.to)}
        />
      )}
    </Card>
  );
}

export function ServerState() {
  const { state, error, reload, checkAgain } = useServerState();
  const { attempt, busy } = useAttempt();
  useFocusEffect(reload);
  const check = async () => (await checkAgain()) && showToast(words.checked);

  return (
    <Screen
      title={words.title}
      backTo="/setup"
      footer={
        state && (
          <Button
            variant="secondary"
            icon="refresh"
            title={words.checkAgain}
            busy={Boolean(busy)}
            onPress={() => attempt('check', check)}
          />
        )
      }
    >
      {!state && !error && <LoadingState />}
      {!state && error && <ErrorState title={phonesWords.failed} error={error} onRetry={reload} />}
      {state && error && <ErrorNotice title={words.stale} error={error} />}
      {state && serverParts(state).map((part) => <Part key={part.title} {...part} />)}
      {state && (
        <Type variant="note" tone="muted" center>
          {words.version(state.version)}
        </Type>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
