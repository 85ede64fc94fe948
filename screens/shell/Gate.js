// Mounts the routes only for someone with a role, so that no route needs a guard of its own.
import { useEffect } from 'react';
import { Stack } from 'expo-router';
import { ErrorState, LoadingState, Screen } from '../../components/kit/index.js';
import { shellWords } from '../../locales/shell.js';
import { resumeSession, useSession } from '../../stores/sessionStore.js';
import { NoRole } from '../signIn/NoRole.js';
import { SignIn } from '../signIn/SignIn.js';

// iOS 26 would take any rightward drag as Back: one along a curve, or one that closes a swiped row.
const STACK = { headerShown: false, fullScreenGestureEnabled: false };

export function Gate() {
  const { ready, fault, user, shift } = useSession();

  useEffect(() => {
    resumeSession();
  }, []);

  if (shift) return <Stack screenOptions={STACK} />;
  if (ready && !fault) return user ? <NoRole /> : <SignIn />;
  return (
    <Screen>
      {fault ? (
        <ErrorState title={shellWords.cannotOpen} error={fault} onRetry={resumeSession} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
