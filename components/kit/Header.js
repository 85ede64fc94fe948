// A screen's header: a large title on a tab, or a back button and a centred title.
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { GUTTER, READABLE, TARGET } from '../../constants/measures.js';
import { TIGHT_GROWTH } from '../../constants/typeScale.js';
import { HolderContext } from '../../contexts/HolderContext.js';
import { kitWords } from '../../locales/kit.js';
import { IconButton } from './Button.js';
import { Type } from './Type.js';

// A reloaded or linked page has nothing beneath it.
export const goBack = (fallback = '/') =>
  router.canGoBack() ? router.back() : router.replace(fallback);

// A header has one line for each text, and room for little more than this.
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_GROWTH };

export function Header({ title, subtitle, tab, actions, backTo, onBack, wide }) {
  return (
    <View style={[!wide && READABLE, styles.header, tab && styles.tabHeader]}>
      {!tab && (
        <IconButton
          icon="chevron-back"
          size={28}
          tone="text"
          label={kitWords.back}
          onPress={onBack ?? (() => goBack(backTo))}
        />
      )}
      <View style={styles.titles}>
        <Type role="heading" variant={tab ? 'title' : 'header'} center={!tab} {...oneLine}>
          {title}
        </Type>
        {subtitle ? (
          <Type variant="note" tone="muted" center={!tab} {...oneLine}>
            {subtitle}
          </Type>
        ) : null}
      </View>
      <View style={styles.actions}>
        {actions}
        {use(HolderContext)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  tabHeader: { minHeight: 72, paddingTop: 12, paddingHorizontal: GUTTER },
  titles: { flex: 1, paddingVertical: 4 },
  actions: { minWidth: TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
