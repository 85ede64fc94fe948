// A desk's filters: the active jobs counted by what they need and by stage. Each count filters.
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Type, usePalette } from '../../components/kit/index.js';
import { CARD_SHADOW, RADIUS } from '../../constants/measures.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { filterJobs } from '../../stores/selectionStore.js';
import { chooseShow, shownOption, showOptions, stageOptions } from './filterOptions.js';

// Where the row is tight, a longer label of several words takes two lines.
const LONGEST_UNBROKEN = 9;

function Count({ option: { label, count, tone }, selected, onPress }) {
  const backgroundColor = usePalette()[selected ? 'action' : 'surface'];
  const ink = (usual) => (selected ? 'onAction' : usual);
  const mayWrap = label.includes(' ') && label.length > LONGEST_UNBROKEN;
  const counted = count !== undefined;
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={counted ? `${label}, ${count}` : label}
      onPress={onPress}
      style={[styles.count, mayWrap && styles.wrapping, { backgroundColor }]}
    >
      {counted ? (
        <Type variant="header" figures tone={ink(count > 0 ? tone : 'muted')}>
          {words.number(count)}
        </Type>
      ) : (
        <Icon name="archive-outline" size={18} tone="muted" style={styles.archive} />
      )}
      <Type variant="note" tone={ink('muted')} maxFontSizeMultiplier={1} style={styles.label}>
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
  wrapping: { flexShrink: 1, minWidth: 80 },
  label: { fontSize: 12, lineHeight: 16 },
  archive: { lineHeight: 23 },
  strip: { gap: 4 },
  row: { flexDirection: 'row', gap: 4 },
  count: {
    flexGrow: 1,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    boxShadow: CARD_SHADOW,
  },
});
