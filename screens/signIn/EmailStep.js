// The first step of Sign-in: who, and on a phone, which server.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Screen, TextField } from '../../components/kit/index.js';
import { Welcome } from '../../components/Welcome.js';
import { SERVER_IS_FIXED } from '../../config/presetServer';
import { EMAIL_INPUT } from '../../constants/inputs.js';
import { emailSchema } from '../../domain/account.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { usePasskeysWork } from '../../hooks/usePasskeysWork.js';
import { kitWords } from '../../locales/kit.js';
import { shellWords } from '../../locales/shell.js';
import { passkeyWords, signInWords as words } from '../../locales/signIn.js';
import { ruleWords } from '../../locales/workflow.js';
import { Unreachable } from '../../services/api/client.js';
import { provePasskey } from '../../services/api/passkeys.js';
import { tidyAddress } from '../../services/api/serverAddress.js';
import {
  chooseServer,
  publicApi,
  requestCode,
  signIn,
  useSession,
} from '../../stores/sessionStore.js';
import { ReachHelp } from '../homeScreen/ReachHelp.js';

export function EmailStep({ lastEmail, onAsked }) {
  const { serverUrl, expired } = useSession();
  const passkeys = usePasskeysWork();
  const [email, setEmail] = useState(lastEmail);
  // Null while the remembered server stands.
  const [server, setServer] = useState(serverUrl ? null : '');
  const [problems, setProblems] = useState({});
  const { attempt, busy, error } = useAttempt();

  async function serverProblem() {
    if (server === null) return undefined;
    if (!server.trim()) return kitWords.required;
    return chooseServer(server).catch(({ message }) => message);
  }

  const carryOn = (how) =>
    attempt(how, async () => {
      const address = emailSchema.safeParse(email);
      const found = { email: address.error?.issues[0].message, server: await serverProblem() };
      setProblems(found);
      if (found.email || found.server) return;
      const delivery = how === 'held' ? how : (await requestCode(address.data)).delivery;
      onAsked({ email: address.data, delivery });
    });

  const offerPasskey = () =>
    attempt('passkey', async () => signIn({ passkey: await provePasskey(publicApi()) }));

  return (
    <Screen contentStyle={styles.page}>
      <Welcome title={shellWords.appName} message={words.tagline} />
      {expired && <Notice tone="warning" title={words.expired} message={words.expiredHelp} />}
      {server !== null && (
        <TextField
          {...EMAIL_INPUT}
          inputMode="url"
          label={words.server}
          placeholder={words.serverExample}
          hint={words.serverHint}
          value={server}
          onChangeText={setServer}
          error={problems.server}
        />
      )}
      {problems.server === ruleWords.notOurServer && <ReachHelp serverUrl={tidyAddress(server)} />}
      <TextField
        {...EMAIL_INPUT}
        label={words.email}
        autoComplete="email"
        enterKeyHint="send"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => carryOn('send')}
        error={problems.email}
      />
      {error && <Notice tone="danger" message={error.message} />}
      {error instanceof Unreachable && <ReachHelp />}
      <Button title={words.sendCode} busy={busy === 'send'} onPress={() => carryOn('send')} />
      {passkeys && (
        <Button
          variant="secondary"
          icon="key-outline"
          title={passkeyWords.signIn}
          busy={busy === 'passkey'}
          onPress={offerPasskey}
        />
      )}
      <Button
        variant="plain"
        title={words.haveCode}
        busy={busy === 'held'}
        onPress={() => carryOn('held')}
      />
      {server === null && !SERVER_IS_FIXED && (
        <Button
          compact
          variant="neutral"
          icon="server-outline"
          title={words.serverIs(serverUrl)}
          onPress={() => setServer(serverUrl)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, justifyContent: 'center', paddingHorizontal: 24 },
});
