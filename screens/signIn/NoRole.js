// For someone who is signed in and waits for a supervisor to give them a role.
import { useEffect } from 'react';
import { Button, EmptyState, Notice, Screen, showToast } from '../../components/kit/index.js';
import { hasMailbox } from '../../domain/account.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useUser } from '../../hooks/useShop.js';
import { accountWords } from '../../locales/accounts.js';
import { sharingWords } from '../../locales/sharing.js';
import { signInWords as words } from '../../locales/signIn.js';
import { reloadUser, signOut, useSession } from '../../stores/sessionStore.js';
import { offerSwitch } from '../sharing/Holder.js';

const LOOK_AGAIN_MS = 10_000;

export function NoRole() {
  const { email, name } = useUser();
  const shared = useSession((session) => session.shared);
  const { attempt, busy, error } = useAttempt();

  useEffect(() => {
    // The button reports a failure; these looks keep quiet.
    const timer = setInterval(() => reloadUser().catch(() => {}), LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, []);

  const check = () =>
    attempt('check', async () => {
      await reloadUser();
      if (!useSession.getState().user?.role) showToast(words.stillNoRole, { tone: 'neutral' });
    });

  const footer = (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Button title={words.checkAgain} busy={Boolean(busy)} onPress={check} />
      {shared && (
        <Button variant="secondary" title={sharingWords.switchTitle} onPress={offerSwitch} />
      )}
      <Button variant="plain" title={words.signOut} onPress={signOut} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="lock-closed-outline"
        title={accountWords.noRole}
        message={words.noRoleHelp(hasMailbox(email) ? email : name)}
      />
    </Screen>
  );
}
