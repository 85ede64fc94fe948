// The Setup tab: the shop's lists, and its users.
import { router } from 'expo-router';
import { Group, Row, Screen } from '../../components/kit/index.js';
import { useLive } from '../../hooks/useLive.js';
import { setupWords as words, userWords } from '../../locales/setup.js';
import { SETUP_LISTS } from './lists.js';

function ListRow({ list: { entity, title, icon } }) {
  const { data: count } = useLive((store) => store.count(entity, { active: true }), [entity]);
  return (
    <Row
      {...{ title, icon }}
      detail={count === 0 ? words.purposes[entity] : undefined}
      value={count}
      onPress={() => router.push(`/setup-list/${entity}`)}
    />
  );
}

export function Setup() {
  return (
    <Screen tab title={words.title}>
      <Group title={words.people}>
        <Row
          icon="people-outline"
          title={userWords.title}
          detail={userWords.detail}
          onPress={() => router.push('/users')}
        />
      </Group>
      <Group title={words.shop}>
        {SETUP_LISTS.map((list) => (
          <ListRow key={list.entity} list={list} />
        ))}
      </Group>
    </Screen>
  );
}
