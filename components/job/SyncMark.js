// Whether a record has reached the server. A synced one shows only its icon.
import { View } from 'react-native';
import { markWords } from '../../locales/jobDetail.js';
import { Badge, Icon } from '../kit/index.js';

const LOOKS = {
  local: { icon: 'cloud-upload-outline', tone: 'neutral' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  stuck: { icon: 'cloud-offline-outline', tone: 'warning' },
  review: { icon: 'alert-circle', tone: 'danger' },
};

export function SyncMark({ mark }) {
  if (mark !== 'synced') return <Badge label={markWords[mark]} {...LOOKS[mark]} />;
  return (
    <View accessible role="img" aria-label={markWords.synced}>
      <Icon name="cloud-done-outline" size={18} tone="muted" />
    </View>
  );
}
