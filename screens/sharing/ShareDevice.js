// Turns one person's phone into a shared one: they choose a PIN, and the next person signs in.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Redirect } from 'expo-router';
import { Button, Group, Row, Screen, Type } from '../../components/kit/index.js';
import { Welcome } from '../../components/Welcome.js';
import { signInNameOf } from '../../domain/account.js';
import { useUser } from '../../hooks/useShop.js';
import { sharingWords as words } from '../../locales/sharing.js';
import { mayChoosePin } from '../../stores/handOver.js';
import { useSession } from '../../stores/sessionStore.js';
import { SignIn } from '../signIn/SignIn.js';
import { addPerson } from './PersonRow.js';
import { NewPin } from './pinSteps.js';

export function ShareDevice() {
  const user = useUser();
  const { shared } = useSession();
  const [started, setStarted] = useState(false);
  const mayChoose = mayChoosePin(user.id);
  const onBack = () => setStarted(false);

  if (shared) return <Redirect href="/" />;
  if (started && mayChoose) return <NewPin user={user} onChosen={addPerson} onBack={onBack} />;
  if (started) return <SignIn title={user.name} email={signInNameOf(user.email)} onBack={onBack} />;
  const footer = (
    <>
      {!mayChoose && (
        <Type variant="note" tone="muted" center>
          {words.proveWhy}
        </Type>
      )}
      <Button title={mayChoose ? words.start : words.proveFirst} onPress={() => setStarted(true)} />
    </>
  );
  return (
    <Screen title={words.title} backTo="/profile" footer={footer} contentStyle={styles.page}>
      <Welcome title={words.heading} />
      <Group>
        {words.points.map(([icon, title, detail]) => (
          <Row key={icon} {...{ icon, title, detail }} />
        ))}
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, justifyContent: 'center' },
});
