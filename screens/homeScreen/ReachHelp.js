// What to check when the server is out of reach, with the likeliest cause first.
import { Linking, View } from 'react-native';
import { Badge, Button, openSheet, Row, Type } from '../../components/kit/index.js';
import { offlineWords, reachWords as words } from '../../locales/homeScreen.js';
import { reachCauses } from '../../services/api/reachCauses.js';
import { readNetwork } from '../../services/device/network.js';
import { useSession } from '../../stores/sessionStore.js';

const ICONS = {
  noNetwork: 'airplane-outline',
  otherNetwork: 'wifi-outline',
  mobileData: 'cellular-outline',
  stopped: 'desktop-outline',
  trust: 'shield-outline',
};

function Causes({ causes, likely, serverUrl }) {
  return (
    <>
      <View>
        {causes.map((cause) => (
          <Row
            key={cause}
            icon={ICONS[cause]}
            tone={cause === likely ? 'warning' : 'neutral'}
            title={words.causes[cause][0]}
            detail={words.causes[cause][1]}
            below={
              cause === likely && causes.length > 1 && <Badge tone="warning" label={words.likely} />
            }
          />
        ))}
      </View>
      {/* Only the browser's own error page tells an untrusted server from an absent one. */}
      {causes.includes('trust') && (
        <>
          <Button
            variant="secondary"
            icon="open-outline"
            title={words.test}
            onPress={() => Linking.openURL(`${serverUrl}/health`)}
          />
          <Type variant="note" tone="muted" center>
            {words.testHelp(serverUrl.replace(/^\w+:\/\//, ''))}
          </Type>
        </>
      )}
    </>
  );
}

export async function explainReach(serverUrl = useSession.getState().serverUrl) {
  const ranked = reachCauses(serverUrl, await readNetwork());
  return openSheet({
    title: words.title,
    cancelLabel: offlineWords.close,
    render: () => <Causes {...ranked} serverUrl={serverUrl} />,
  });
}

export const ReachHelp = ({ serverUrl }) => (
  <Button
    compact
    variant="neutral"
    icon="help-circle-outline"
    title={words.why}
    onPress={() => explainReach(serverUrl)}
  />
);
