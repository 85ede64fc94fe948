// A desk's filters: the active jobs counted by what they need and by stage. Each count filters.
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Type, usePalette } from '../../components/kit/index.js';
import { CARD_SHADOW, RADIUS } from '../../constants/measures.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { filterJobs } from '../../stores/selectionStore.js';
import { chooseShow, shownOption, showOptions, stageOptions } from './filterOptions.js';

const INSET = 8;
const LETTER_WIDTH = 7.5;

function Count({ option: { label, count, tone }, selected, onPress }) {
  const backgroundColor = usePalette()[selected ? 'action' : 'surface'];
  const ink = (usual) => (selected ? 'onAction' : usual);
  // Where the row is tight a label takes two lines, and no word is broken.
  const minWidth =
    2 * INSET + LETTER_WIDTH * Math.max(...label.split(/[ -]/).map((word) => word.length));
  const counted = count !== undefined;
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={counted ? `${label}, ${count}` : label}
      onPress={onPress}
      style={[styles.count, { backgroundColor, minWidth }]}
    >
      {counted ? (
        <Type variant="header" figures tone={ink(count > 0 ? tone : 'muted')}>
          {words.number(count)}
        </Type>
      ) : (
        <Icon name="archive-outline" size={18} tone="muted" style={styles.archive} />
      )}
      <Type variant="note" tone={ink('muted')} maxFontSizeMultiplier={1}>
        {label}
      </Type>
    </Tap>
  );
}

// Choosing a count again lets go of it. The first in a row narrows nothing.
function Counts({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Count
          key={option.value}
          option={option}
          selected={option.value === value}
          onPress={() => onChange((option.value === value ? options[0] : option).value)}
        />
      ))}
    </View>
  );
}

export function CountStrip({ filters, counts }) {
  return (
    <View style={styles.strip}>
      <Counts
        label={words.show}
        options={showOptions(filters, counts)}
        value={shownOption(filters)}
        onChange={chooseShow}
      />
      <Counts
        label={words.stage}
        options={stageOptions(counts)}
        value={filters.stage}
        onChange={(stage) => filterJobs({ stage })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  archive: { lineHeight: 23 },
  strip: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: INSET,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    boxShadow: CARD_SHADOW,
  },
});
