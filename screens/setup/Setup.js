// The Setup tab: the shop's people, its phones and server, and its lists.
import { router, useFocusEffect } from 'expo-router';
import { Group, Row, Screen } from '../../components/kit/index.js';
import { useServerState } from '../../hooks/useServerState.js';
import { devicesWords } from '../../locales/devices.js';
import { phonesWords, serverStateWords } from '../../locales/serverSetup.js';
import { setupWords as words, userWords } from '../../locales/setup.js';
import { workbookWords } from '../../locales/workbook.js';
import { ShopLists, Tracing } from './ShopLists.js';
import { DueSoon, StillNeeded } from './ToDo.js';

function ServerRow() {
  const { state, problems, reload } = useServerState();
  useFocusEffect(reload);
  const isAtRisk = state?.backup?.sameDisk;
  return (
    <Row
      icon={problems.length > 0 ? 'alert-circle-outline' : 'server-outline'}
      tone={(problems.length > 0 && 'danger') || (isAtRisk ? 'warning' : undefined)}
      title={serverStateWords.title}
      detail={problems[0] ?? (isAtRisk ? serverStateWords.onlyOneDisk : serverStateWords.detail)}
      onPress={() => router.push('/server')}
    />
  );
}

export function Setup() {
  return (
    <Screen tab title={words.title}>
      <StillNeeded />
      <DueSoon />
      <Group title={words.people}>
        <Row
          icon="people-outline"
          title={userWords.title}
          detail={userWords.detail}
          onPress={() => router.push('/users')}
        />
      </Group>
      <Group title={serverStateWords.group}>
        <Row
          icon="phone-portrait-outline"
          title={phonesWords.title}
          detail={phonesWords.detail}
          onPress={() => router.push('/phones')}
        />
        <Row
          icon="sync-outline"
          title={devicesWords.title}
          detail={devicesWords.detail}
          onPress={() => router.push('/devices')}
        />
        <ServerRow />
      </Group>
      <ShopLists />
      <Tracing />
      <Group title={workbookWords.group}>
        <Row
          icon="download-outline"
          title={workbookWords.title}
          detail={workbookWords.detail}
          onPress={() => router.push('/workbook')}
        />
      </Group>
    </Screen>
  );
}
