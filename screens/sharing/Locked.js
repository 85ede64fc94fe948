// All that a shared phone shows while nobody holds it: the names, a PIN pad, or Sign-in.
import { StyleSheet } from 'react-native';
import { Button, Group, Screen, Type } from '../../components/kit/index.js';
import { Welcome } from '../../components/Welcome.js';
import { signInNameOf } from '../../domain/account.js';
import { sharingWords as words } from '../../locales/sharing.js';
import { lock, unlock } from '../../stores/handOver.js';
import { useSession } from '../../stores/sessionStore.js';
import { SignIn } from '../signIn/SignIn.js';
import { addPerson, byName, offerWithoutPin, PersonRow } from './PersonRow.js';
import { GivePin, NewPin } from './pinSteps.js';

// With more, the app's mark would push names off a small phone.
const MOST_UNDER_MARK = 4;

const showNames = () => lock();

export function Locked() {
  const { people, asking } = useSession();
  const user = people.find((person) => person.user.id === asking?.id)?.user;
  const getIn = () => unlock(user.id);

  if (asking?.step === 'signIn') {
    const title = user?.name ?? words.add;
    return <SignIn title={title} email={user && signInNameOf(user.email)} onBack={showNames} />;
  }
  if (asking?.step === 'newPin') return <NewPin user={user} onChosen={getIn} onBack={showNames} />;
  if (asking?.step === 'pin') {
    return (
      <GivePin key={user.id} user={user} onRight={getIn} onBack={showNames}>
        <Button variant="plain" title={words.forgot} onPress={() => offerWithoutPin(user)} />
      </GivePin>
    );
  }
  return (
    <Screen
      contentStyle={styles.page}
      footer={
        <Button
          variant="secondary"
          icon="person-add-outline"
          title={words.add}
          onPress={addPerson}
        />
      }
    >
      {people.length > MOST_UNDER_MARK ? (
        <Type role="heading" variant="heading" center>
          {words.who}
        </Type>
      ) : (
        <Welcome title={words.who} />
      )}
      <Group>
        {byName(people).map((each) => (
          <PersonRow key={each.id} user={each} />
        ))}
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, justifyContent: 'center' },
});
