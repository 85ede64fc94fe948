// Who is recording on a shared phone. A tap on it lists the others.
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { openSheet, Row, Tap, Type } from '../../components/kit/index.js';
import { Glass } from '../../components/scanner/Glass.js';
import { useUser } from '../../hooks/useShop.js';
import { sharingWords as words } from '../../locales/sharing.js';
import { lock } from '../../stores/handOver.js';
import { useSession } from '../../stores/sessionStore.js';
import { addPerson, byName, PersonRow } from './PersonRow.js';

function Others() {
  const { people, user } = useSession();
  return (
    <View>
      {byName(people)
        .filter(({ id }) => id !== user?.id)
        .map((other) => (
          <PersonRow key={other.id} user={other} />
        ))}
      <Row
        icon="lock-closed-outline"
        tone="neutral"
        title={words.lock}
        chevron={false}
        onPress={() => lock()}
      />
      <Row
        icon="person-add-outline"
        tone="neutral"
        title={words.add}
        chevron={false}
        onPress={addPerson}
      />
    </View>
  );
}

export const offerSwitch = () => openSheet({ title: words.switchTitle, render: () => <Others /> });

/** `onGlass` is for the viewfinder. Elsewhere it fits in a header, and takes no height of its own. */
export function Holder({ onGlass }) {
  const { name } = useUser();
  if (!useSession(({ shared }) => shared)) return null;
  const label = words.recordingAs(name);
  if (onGlass) {
    return (
      <Tap label={label} onPress={offerSwitch} style={styles.onGlass}>
        <Glass icon="person-circle" text={name} style={styles.glass} />
      </Tap>
    );
  }
  return (
    <Tap label={label} onPress={offerSwitch} style={styles.inHeader}>
      <Avatar small name={name} />
      <Type variant="caption" tone="primary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {name.split(' ')[0]}
      </Type>
    </Tap>
  );
}

const styles = StyleSheet.create({
  onGlass: { maxWidth: '100%' },
  glass: { minHeight: 52 },
  inHeader: { maxWidth: 76, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
});
