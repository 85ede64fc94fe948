// The frame of every screen: header, content of a readable width, and a footer for the main action.
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, READABLE } from '../../constants/measures.js';
import { usePalette } from '../../contexts/LookContext.js';
import { useBottomClearance } from '../../contexts/TabBarContext.js';
import { Header } from './Header.js';
import { KeyboardRoom } from './KeyboardRoom.js';
import { ReachBanner } from './ReachBanner.js';
import { ToastPlace } from './Toast.js';

/** `toastOnTop` is for a screen whose content ends in its main controls. A `wide` one fills the window. */
export function Screen(props) {
  const { scroll = true, scrollRef, footer, contentStyle, toastOnTop, children, ...header } = props;
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomClearance();
  const frame = {
    backgroundColor: palette.background,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  };
  return (
    <View style={[styles.fill, frame]}>
      {/* Android draws edge to edge, so it no longer makes room for the keyboard by itself. */}
      <KeyboardRoom style={styles.fill}>
        <ReachBanner />
        {header.title ? <Header {...header} /> : null}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[READABLE, styles.content, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[!header.wide && READABLE, styles.fill, styles.fixed, contentStyle]}>
              {children}
            </View>
          )}
          <ToastPlace top={toastOnTop ? 0 : undefined} />
        </View>
        {footer ? (
          <View style={[styles.footer, { borderColor: palette.border }]}>
            <View style={[READABLE, styles.actions]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardRoom>
    </View>
  );
}

/** Props for a FlatList in a Screen with scroll={false}, so that card shadows are not clipped. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // In a browser it reaches the window's edges, so that a wheel turned beside it scrolls it.
  style: { flex: 1, marginHorizontal: Platform.OS === 'web' ? 'calc(50% - 50vw)' : -GUTTER },
  contentContainerStyle: { ...READABLE, flexGrow: 1, gap: GAP, padding: GUTTER, paddingTop: 4 },
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: GAP, padding: GUTTER, paddingTop: 8, paddingBottom: 24 },
  fixed: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4 },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
