// Comes before a phone's first sign-in in its browser, which an iPhone's home-screen app would not get.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Group, Screen } from '../../components/kit/index.js';
import { Welcome } from '../../components/Welcome.js';
import { installWords as words } from '../../locales/homeScreen.js';
import { keep, readKept } from '../../services/device/deviceStorage';
import { PHONE_IN_BROWSER } from '../../services/device/homeScreen';
import { useAppCopy } from '../../stores/appCopyStore.js';
import { installSteps } from './installSteps.js';

const KEY = 'installShown';

// A browser that has been signed in may hold unsent work, which only signing in here again sends.
const isDue = () => Boolean(PHONE_IN_BROWSER) && !readKept('server') && !readKept(KEY);

export function InstallFirst({ children }) {
  const [due, setDue] = useState(isDue);
  const install = useAppCopy((copy) => copy.install);
  if (!due) return children;

  function carryOn() {
    keep(KEY, true);
    setDue(false);
  }
  // Android's browser and home-screen app share their storage, so Sign-in can go on here.
  const installAndCarryOn = async () => (await install()) && carryOn();
  const footer = (
    <>
      {install && (
        <Button icon="download-outline" title={words.install} onPress={installAndCarryOn} />
      )}
      <Button variant="plain" title={words.stay} onPress={carryOn} />
    </>
  );
  return (
    <Screen footer={footer} contentStyle={styles.page}>
      <Welcome title={words.title} message={words.why[PHONE_IN_BROWSER]} />
      {!install && <Group>{installSteps()}</Group>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, justifyContent: 'center' },
});
