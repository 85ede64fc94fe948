// A quiet strip while the server is out of reach. Work goes on as usual, so it asks for nothing.
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { useOutOfReach } from '../../hooks/useQueueState.js';
import { profileWords } from '../../locales/profile.js';
import { Inline } from './Card.js';
import { Icon } from './Icon.js';
import { Type } from './Type.js';

// Any larger, and it takes a second line from every screen of a small phone.
const MOST_GROWTH = 1.1;

export function ReachBanner({ style }) {
  const backgroundColor = usePalette().neutral.tint;
  if (!useOutOfReach()) return null;
  return (
    <Inline role="status" gap={6} style={[styles.strip, { backgroundColor }, style]}>
      <Icon name="cloud-offline-outline" size={16} tone="neutral" />
      <Type variant="note" tone="neutral" maxFontSizeMultiplier={MOST_GROWTH} style={styles.words}>
        {profileWords.outOfReach}
      </Type>
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingHorizontal: GUTTER, paddingVertical: 3 },
  words: { flexShrink: 1 },
});
