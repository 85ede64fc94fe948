// The stack of screens, for one person's turn. Whoever was last here comes back to where they were.
import { useEffect, useRef } from 'react';
import { router, Stack, useNavigationContainerRef } from 'expo-router';
import { useUser } from '../../hooks/useShop.js';
import { useSession } from '../../stores/sessionStore.js';
import { runAhead } from '../../stores/workingCode';
import { JOB_ROUTE } from '../job/paths.js';

// iOS 26 would take any rightward drag as Back: one along a curve, or one that closes a swiped row.
const STACK = { headerShown: false, fullScreenGestureEnabled: false };
// By then the camera has started, and the first card has seldom been found.
const SETTLED_MS = 700;

/** A ref to the { userId, state } of the last turn that ended, read while its screens still stood. */
export function usePlaceOfLastTurn() {
  const navigation = useNavigationContainerRef();
  const lastTurn = useRef(null);
  useEffect(
    () =>
      useSession.subscribe(({ user, people, expired }, before) => {
        if (!before.shift || user?.id === before.user.id) return;
        const userId = before.user.id;
        const signedOut = !expired && !people.some((person) => person.user.id === userId);
        lastTurn.current = { userId, state: !signedOut && navigation.getRootState() };
      }),
    [navigation],
  );
  return lastTurn;
}

export function Routes({ lastTurn }) {
  const navigation = useNavigationContainerRef();
  const { id } = useUser();
  useEffect(() => {
    const { userId, state } = lastTurn.current ?? {};
    if (userId === id && state) navigation.resetRoot(state);
    else if (userId) router.dismissTo('/');
  }, [id, lastTurn, navigation]);
  useEffect(() => {
    const timer = setTimeout(runAhead, SETTLED_MS, JOB_ROUTE);
    return () => clearTimeout(timer);
  }, []);
  return <Stack screenOptions={STACK} />;
}
