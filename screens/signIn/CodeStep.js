// The second step of Sign-in: the one-time code.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Screen, showToast, TextField, Type } from '../../components/kit/index.js';
import { INTER } from '../../constants/typeScale.js';
import { hasMailbox, signInNameOf } from '../../domain/account.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { kitWords } from '../../locales/kit.js';
import { signInWords as words } from '../../locales/signIn.js';
import { Unreachable } from '../../services/api/client.js';
import { requestCode, signIn } from '../../stores/sessionStore.js';
import { ReachHelp } from '../homeScreen/ReachHelp.js';

export function CodeStep({ email, delivery: first, onBack }) {
  const [code, setCode] = useState('');
  const [delivery, setDelivery] = useState(first);
  const { attempt, busy, error, clear } = useAttempt();
  useAndroidBack(onBack);

  const verify = () =>
    attempt('verify', async () => {
      // A blank would use up one of the code's five guesses.
      if (!code.trim()) throw new Error(kitWords.required);
      await signIn({ email, code });
    });
  const sendAgain = () =>
    attempt('send', async () => {
      setDelivery((await requestCode(email)).delivery);
      setCode('');
      showToast(words.sentAgain);
    });

  return (
    <Screen title={words.enterCode} onBack={onBack} contentStyle={styles.page}>
      <Type tone="muted">{words.sent[delivery](signInNameOf(email))}</Type>
      <TextField
        label={words.code}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        value={code}
        onChangeText={(typed) => {
          setCode(typed);
          clear();
        }}
        onSubmitEditing={verify}
        error={error?.message}
        inputStyle={styles.code}
      />
      {error instanceof Unreachable && <ReachHelp />}
      <Button title={words.signIn} busy={busy === 'verify'} onPress={verify} />
      {hasMailbox(email) && (
        <Button
          variant="plain"
          title={words.sendAgain}
          busy={busy === 'send'}
          onPress={sendAgain}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, gap: 16, paddingHorizontal: 24 },
  code: {
    minHeight: 68,
    fontFamily: INTER.semibold,
    fontSize: 32,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
