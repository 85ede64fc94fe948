// The first step of Sign-in: an invitation, or who, and on a phone, which server.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Screen, TextField, Type } from '../../components/kit/index.js';
import { Welcome } from '../../components/Welcome.js';
import { SERVER_IS_FIXED } from '../../config/presetServer';
import { EMAIL_INPUT } from '../../constants/inputs.js';
import { addressWithNoMailbox, emailSchema } from '../../domain/account.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { usePasskeysWork } from '../../hooks/usePasskeysWork.js';
import { kitWords } from '../../locales/kit.js';
import { shellWords } from '../../locales/shell.js';
import { invitationWords, passkeyWords, signInWords as words } from '../../locales/signIn.js';
import { ruleWords } from '../../locales/workflow.js';
import { Unreachable } from '../../services/api/client.js';
import { provePasskey } from '../../services/api/passkeys.js';
import { tidyAddress } from '../../services/api/serverAddress.js';
import { KIND_OF_PHONE } from '../../services/device/homeScreen';
import {
  chooseServer,
  publicApi,
  requestCode,
  signIn,
  useSession,
} from '../../stores/sessionStore.js';
import { ReachHelp } from '../homeScreen/ReachHelp.js';

export function EmailStep({ lastTyped, onNext, title, onBack }) {
  const { serverUrl, expired, people } = useSession();
  const passkeys = usePasskeysWork();
  const [email, setEmail] = useState(lastTyped);
  // Null while the remembered server stands.
  const [server, setServer] = useState(serverUrl ? null : '');
  const [problems, setProblems] = useState({});
  const { attempt, busy, error } = useAttempt();

  useAndroidBack(onBack);
  const byMail = !KIND_OF_PHONE || email.includes('@');
  const mayChangeServer = !SERVER_IS_FIXED && !people.some(({ api }) => api);

  async function serverProblem() {
    if (server === null) return undefined;
    if (!server.trim()) return kitWords.required;
    return chooseServer(server).catch(({ message }) => message);
  }

  const carryOn = (how) =>
    attempt(how, async () => {
      const isName = how === 'held' && !email.includes('@');
      const address = emailSchema.safeParse(isName ? addressWithNoMailbox(email.trim()) : email);
      const found = { email: address.error?.issues[0].message, server: await serverProblem() };
      setProblems(found);
      if (found.email || found.server) return;
      const delivery = how === 'held' ? how : (await requestCode(address.data)).delivery;
      onNext({ typed: email, email: address.data, delivery });
    });

  const offerPasskey = () =>
    attempt('passkey', async () => signIn({ passkey: await provePasskey(publicApi()) }));

  return (
    <Screen title={title} onBack={onBack} contentStyle={styles.page}>
      {!title && <Welcome title={shellWords.appName} message={words.tagline} />}
      {expired && <Notice tone="warning" title={words.expired} message={words.expiredHelp} />}
      <Button
        variant={byMail ? 'secondary' : 'primary'}
        icon="qr-code-outline"
        title={invitationWords.scan}
        onPress={() => onNext({ typed: email, scanning: true })}
      />
      <Type variant="note" tone="muted" center>
        {invitationWords.or}
      </Type>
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
      <Button
        variant={byMail ? 'primary' : 'secondary'}
        title={words.sendCode}
        busy={busy === 'send'}
        onPress={() => carryOn('send')}
      />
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
      {server === null && mayChangeServer && (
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
