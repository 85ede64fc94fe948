// Why the camera is needed, and how to get it back.
import { StyleSheet } from 'react-native';
import { scanWords as words } from '../../locales/scan.js';
import { Button, Card, IconDisc, Inline, Type } from '../kit/index.js';

export function CameraOff({ camera: { status, canAskAgain, ask, openSettings }, why = words.why }) {
  const denied = status === 'denied';
  const action = { compact: true, variant: 'secondary', style: styles.grow };
  return (
    <Card style={styles.card}>
      <Inline gap={12}>
        <IconDisc name="camera-outline" tone="warning" />
        <Type role="heading" aria-level={2} variant="header" style={styles.title}>
          {words.blocked[status]}
        </Type>
      </Inline>
      <Type tone="muted">{why}</Type>
      {!denied && <Type>{words.missingHelp}</Type>}
      {denied && !openSettings && <Type>{words.browserHelp}</Type>}
      <Inline wrap>
        {canAskAgain && (
          <Button {...action} title={denied ? words.allow : words.retry} onPress={ask} />
        )}
        {denied && openSettings && (
          <Button {...action} title={words.openSettings} onPress={openSettings} />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  title: { flex: 1 },
  grow: { flexGrow: 1 },
});
