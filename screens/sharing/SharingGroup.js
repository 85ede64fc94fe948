// Profile's settings for a shared phone.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { askForNote, Field, Group, Row, Segments } from '../../components/kit/index.js';
import { useUser } from '../../hooks/useShop.js';
import { formWords } from '../../locales/form.js';
import { sharingWords as words } from '../../locales/sharing.js';
import { deviceName, nameDevice } from '../../services/device/thisDevice.js';
import { IDLE_MINUTES, idleMinutesOf, keepIdleMinutes } from '../../stores/handOver.js';

const IDLE_OPTIONS = IDLE_MINUTES.map((value) => ({ value, label: words.minutes(value) }));
const LONGEST_NAME = 40;

export function SharingGroup() {
  const { id } = useUser();
  const [minutes, setMinutes] = useState(() => idleMinutesOf(id));
  const [name, setName] = useState(deviceName);

  function chooseMinutes(value) {
    keepIdleMinutes(id, value);
    setMinutes(value);
  }
  async function rename() {
    const typed = await askForNote({
      title: words.name,
      message: words.nameHelp,
      label: words.name,
      confirmLabel: formWords.save,
      maxLength: LONGEST_NAME,
    });
    if (typed === null) return;
    nameDevice(typed);
    setName(typed);
  }

  return (
    <Group title={words.group}>
      <Field label={words.idle} style={styles.idle}>
        <Segments
          label={words.idle}
          options={IDLE_OPTIONS}
          value={minutes}
          onChange={chooseMinutes}
        />
      </Field>
      <Row icon="keypad-outline" title={words.changePin} onPress={() => router.push('/pin')} />
      <Row icon="pricetag-outline" title={words.name} detail={name} onPress={rename} />
    </Group>
  );
}

const styles = StyleSheet.create({
  idle: { gap: 10, paddingVertical: 14 },
});
