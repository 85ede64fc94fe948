// Job Detail beside the Jobs table, in a frame of its own in place of a whole screen.
import { createContext, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, Inline, Type, usePalette } from '../../components/kit/index.js';
import { GAP, RADIUS } from '../../constants/measures.js';
import { detailWords } from '../../locales/jobDetail.js';
import { JobDetailScreen } from './JobDetailScreen.js';

export const PANE_WIDTH = 380;

const Closing = createContext(null);

function Pane({ title, actions, footer, children }) {
  const borderColor = usePalette().border;
  return (
    <View role="complementary" aria-label={title} style={[styles.pane, { borderColor }]}>
      <Inline gap={0} style={styles.head}>
        <Type role="heading" aria-level={2} variant="header" style={styles.title}>
          {title}
        </Type>
        {actions}
        <IconButton icon="close" tone="muted" label={detailWords.close} onPress={use(Closing)} />
      </Inline>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer ? <View style={[styles.footer, { borderColor }]}>{footer}</View> : null}
    </View>
  );
}

export const JobPane = ({ id, onClose }) => (
  <Closing value={onClose}>
    <JobDetailScreen jobId={id} Frame={Pane} onGone={onClose} />
  </Closing>
);

const styles = StyleSheet.create({
  pane: { width: PANE_WIDTH, borderWidth: 1, borderRadius: RADIUS.control },
  head: { paddingLeft: GAP + 4 },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: GAP, padding: GAP, paddingTop: 2 },
  footer: { gap: 8, padding: GAP, borderTopWidth: StyleSheet.hairlineWidth },
});
