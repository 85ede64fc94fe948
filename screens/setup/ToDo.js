// What heads Setup while there is something to see to: lists that work needs, and days that are due.
import { useState } from 'react';
import { router } from 'expo-router';
import { Badge, Group, Row } from '../../components/kit/index.js';
import { readDueSoon } from '../../domain/dueSoon.js';
import { entityNamed } from '../../domain/entities/index.js';
import { titleOf } from '../../domain/title.js';
import { useLive } from '../../hooks/useLive.js';
import { useNow } from '../../hooks/useNow.js';
import { useActiveArrived } from '../../hooks/useQueueState.js';
import { dueWords, neededWords } from '../../locales/traceability.js';
import { dayOf, showDay } from '../../utils/dates.js';
import { setupListOf } from './lists.js';
import { recordPath } from './paths.js';

const SHOWN_AT_FIRST = 4;

async function readMissing(store) {
  const missing = [];
  for (const entity of Object.keys(neededWords.why)) {
    if ((await store.count(entity, { active: true })) === 0) missing.push(entity);
  }
  return missing;
}

export function StillNeeded() {
  const { data: missing = [] } = useLive(readMissing);
  if (!useActiveArrived() || missing.length === 0) return null;
  return (
    <Group title={neededWords.title}>
      {missing.map((entity) => (
        <Row
          key={entity}
          icon="add"
          tone="warning"
          title={neededWords.add(entityNamed(entity).label)}
          detail={neededWords.why[entity]}
          onPress={() => router.push(recordPath(entity))}
        />
      ))}
    </Group>
  );
}

function DueRow({ entity, record, day, daysLeft }) {
  const badge =
    daysLeft < 0
      ? { label: dueWords.overdue, tone: 'danger', icon: 'warning' }
      : { label: dueWords.inDays(daysLeft), tone: 'warning', icon: 'time' };
  return (
    <Row
      icon={setupListOf(entity).icon}
      title={titleOf(record)}
      detail={dueWords.due(dueWords.what[entity], showDay(day))}
      below={<Badge {...badge} />}
      onPress={() => router.push(recordPath(entity, record.id))}
    />
  );
}

export function DueSoon() {
  const today = dayOf(useNow());
  const { data: due = [] } = useLive((store) => readDueSoon(store, today), [today]);
  const [showsAll, setShowsAll] = useState(false);
  if (due.length === 0) return null;
  const shown = showsAll ? due : due.slice(0, SHOWN_AT_FIRST);
  return (
    <Group title={dueWords.title}>
      {shown.map((one) => (
        <DueRow key={`${one.entity}/${one.record.id}`} {...one} />
      ))}
      {shown.length < due.length && (
        <Row title={dueWords.all(due.length)} onPress={() => setShowsAll(true)} />
      )}
    </Group>
  );
}
