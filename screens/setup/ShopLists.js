// Setup's rows for the shop's name and its lists, and the ways to trace what is in them.
import { router } from 'expo-router';
import { Group, Row } from '../../components/kit/index.js';
import { readShop } from '../../domain/entities/setup.js';
import { useLive } from '../../hooks/useLive.js';
import { useActiveArrived } from '../../hooks/useQueueState.js';
import { formWords } from '../../locales/form.js';
import { setupWords as words } from '../../locales/setup.js';
import { historyWords, usedOnWords } from '../../locales/traceability.js';
import { isTraced } from '../../services/store/usedOn.js';
import { SETUP_LISTS, SHOP } from './lists.js';
import { historyPath, listPath, recordPath, usedOnPath } from './paths.js';

function ShopRow() {
  const { data: shop } = useLive(readShop);
  return (
    <Row
      icon={SHOP.icon}
      title={SHOP.title}
      detail={shop?.name ?? words.purposes.shop}
      onPress={() => router.push(recordPath(SHOP.entity, shop?.id))}
    />
  );
}

function ListRow({ list: { entity, title, icon }, arrived }) {
  const { data } = useLive((store) => store.count(entity, { active: true }), [entity]);
  const count = arrived ? data : undefined;
  return (
    <Row
      {...{ title, icon }}
      detail={count === 0 ? words.purposes[entity] : undefined}
      value={count}
      onPress={() => router.push(listPath(entity))}
    />
  );
}

export function ShopLists() {
  const arrived = useActiveArrived();
  return (
    <Group title={words.shop} footnote={arrived ? undefined : formWords.setupOnTheWay}>
      <ShopRow />
      {SETUP_LISTS.map((list) => (
        <ListRow key={list.entity} {...{ list, arrived }} />
      ))}
    </Group>
  );
}

/** For all of Setup or, with `about` as { kind, id }, for one record. */
export function Tracing({ about }) {
  const detail = about ? 'ownDetail' : 'detail';
  return (
    <Group title={usedOnWords.group}>
      {(!about || isTraced(about.kind)) && (
        <Row
          icon="git-network-outline"
          title={usedOnWords.title}
          detail={usedOnWords[detail]}
          onPress={() => router.push(usedOnPath(about))}
        />
      )}
      <Row
        icon="time-outline"
        title={historyWords.title}
        detail={historyWords[detail]}
        onPress={() => router.push(historyPath(about))}
      />
    </Group>
  );
}
