// The signed-in person's changes that were refused ("review") or keep failing ("stuck").
import { useState } from 'react';
import { Button, ErrorNotice, LoadingState, SectionTitle } from '../../components/kit/index.js';
import { useLive } from '../../hooks/useLive.js';
import { useUser } from '../../hooks/useShop.js';
import { reviewWords as words } from '../../locales/profile.js';
import { useQueue } from '../../stores/queueStore.js';
import { ChangeCard } from './ChangeCard.js';

const AT_A_TIME = 5;

function ChangeList({ mark }) {
  const { id } = useUser();
  const [shown, setShown] = useState(AT_A_TIME);
  const { data: unsent, error, retry } = useLive((store) => store.unsent());
  const changes = (unsent ?? []).filter((change) => change.authorId === id && change.mark === mark);
  const more = Math.min(AT_A_TIME, changes.length - shown);

  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  if (!unsent) return <LoadingState />;
  if (changes.length === 0) return null;
  return (
    <>
      <SectionTitle>
        {(mark === 'stuck' ? words.stuckTitle : words.title)(changes.length)}
      </SectionTitle>
      {changes.slice(0, shown).map((change) => (
        <ChangeCard key={change.id} change={change} />
      ))}
      {more > 0 && (
        <Button
          variant="plain"
          title={words.showMore(more)}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}

// The tab stays mounted, so the queue is read only when there is something to show.
export const UnsentChanges = ({ mark }) =>
  useQueue((queue) => queue[mark] > 0) && <ChangeList mark={mark} />;
