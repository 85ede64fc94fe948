// The changes still on this device, each with why: refused, waiting, or left by a colleague.
import { useState } from 'react';
import { useIsFocused } from 'expo-router';
import {
  askToConfirm,
  Button,
  ErrorNotice,
  FieldMessage,
  Inline,
  LoadingState,
  Notice,
  SectionTitle,
} from '../../components/kit/index.js';
import { SUPERVISORS } from '../../domain/roles.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLive } from '../../hooks/useLive.js';
import { usePeople, useUser } from '../../hooks/useShop.js';
import { reviewWords, waitWords as words } from '../../locales/profile.js';
import { sharingWords } from '../../locales/sharing.js';
import { isHandledBy } from '../../services/store/pending.js';
import { useQueue } from '../../stores/queueStore.js';
import { discardFor, sendFor } from '../../stores/saving.js';
import { useSession } from '../../stores/sessionStore.js';
import { SecondCards } from '../orders/SecondCards.js';
import { ChangeCard } from './ChangeCard.js';

const AT_A_TIME = 5;

function useReasons() {
  const nameOf = usePeople();
  const { release, reachable } = useQueue();
  return ({ mark, message, waitsFor }) => {
    if (mark === 'review') return message;
    if (waitsFor) return words.colleague(nameOf(waitsFor));
    if (release === 'ahead') return words.serverUpdate;
    return (
      (mark === 'stuck' || reachable ? message : null) ?? (reachable ? words.turn : words.server)
    );
  };
}

function Cards({ title, changes, first = AT_A_TIME, readOnly }) {
  const [shown, setShown] = useState(first);
  const reasonOf = useReasons();
  const more = Math.min(AT_A_TIME, changes.length - shown);
  if (changes.length === 0) return null;
  return (
    <>
      {title && <SectionTitle>{title(changes.length)}</SectionTitle>}
      {changes.slice(0, shown).map((change) => (
        <ChangeCard
          key={change.id}
          {...{ change, readOnly }}
          reason={(!readOnly || change.mark === 'review') && reasonOf(change)}
        />
      ))}
      {more > 0 && (
        <Button
          variant="plain"
          title={reviewWords.showMore(more)}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}

function LeftBy({ authorId, changes }) {
  const name = usePeople()(authorId);
  const supervisor = SUPERVISORS.includes(useUser().role);
  const { attempt, error } = useAttempt();
  const isSignedIn = useSession(({ people }) =>
    people.some(({ user, api }) => user.id === authorId && user.role && api),
  );
  const goesByItself = isSignedIn && changes.every(({ mark }) => mark !== 'review');
  const after = (question, act) => () =>
    attempt('act', async () => (await askToConfirm(question)) && act(authorId));
  const grow = { compact: true, style: { flexGrow: 1 } };
  return (
    <>
      <SectionTitle>{words.leftBy(name, changes.length)}</SectionTitle>
      {goesByItself && <Notice tone="neutral" message={sharingWords.goesByItself(name)} />}
      {!goesByItself && !supervisor && (
        <Notice
          tone="neutral"
          message={isSignedIn ? sharingWords.theirsToReview(name) : words.untilBack(name)}
        />
      )}
      {!goesByItself && supervisor && (
        <>
          <Cards changes={changes} readOnly />
          <FieldMessage error={error?.message} />
          <Inline wrap>
            <Button
              {...grow}
              variant="danger"
              title={words.discardAll}
              onPress={after(words.discardQuestion(name, changes.length), discardFor)}
            />
            <Button
              {...grow}
              title={words.sendAll}
              onPress={after(words.sendQuestion(name, changes.length), sendFor)}
            />
          </Inline>
        </>
      )}
    </>
  );
}

// What holds others up comes first.
const byNeed = (a, b) =>
  Number(Boolean(b.waitsFor) || b.mark === 'stuck') -
  Number(Boolean(a.waitsFor) || a.mark === 'stuck');

function ChangeLists({ refused }) {
  const { id } = useUser();
  const { data, error, retry } = useLive((store) => store.unsent(), [], {
    paused: !useIsFocused(),
  });
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  if (!data) return <LoadingState />;
  const unsent = data.filter(({ fromNewerApp }) => !fromNewerApp);
  const mine = unsent.filter((change) => isHandledBy(change, id));
  if (refused) {
    const changes = mine.filter(({ mark }) => mark === 'review');
    return (
      <>
        <SecondCards changes={changes} />
        <Cards title={reviewWords.title} changes={changes} />
      </>
    );
  }

  const others = unsent.filter((change) => !isHandledBy(change, id));
  return (
    <>
      {unsent.length < data.length && (
        <Notice tone="warning" message={words.newerApp(data.length - unsent.length)} />
      )}
      <Cards
        title={words.title}
        changes={mine.filter(({ mark }) => mark !== 'review').sort(byNeed)}
      />
      {[...new Set(others.map(({ authorId }) => authorId))].map((authorId) => (
        <LeftBy
          key={authorId}
          authorId={authorId}
          changes={others.filter((one) => one.authorId === authorId)}
        />
      ))}
    </>
  );
}

// The tab stays mounted, so the queue is read only when there is something to show.
export const RefusedChanges = () => useQueue(({ review }) => review > 0) && <ChangeLists refused />;

export const WaitingChanges = () =>
  useQueue(({ queued, others }) => queued + others > 0) && <ChangeLists />;
