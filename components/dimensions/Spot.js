// The parts of the measuring screen above the keypad: where to measure, and the live verdict.
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, TARGET } from '../../constants/measures.js';
import { isWild } from '../../domain/dimensions/requirement.js';
import { spotName, verdictOf } from '../../domain/dimensions/wording.js';
import { useRoom } from '../../hooks/useRoom.js';
import { verdictWords } from '../../locales/dimensions.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { ReadingDisplay } from '../keypad/ReadingDisplay.js';
import { FieldMessage, Icon, Inline, Tap, Type, usePalette } from '../kit/index.js';
import { LimitBar } from './LimitBar.js';
import { Balloon, standingOf, VERDICT_LOOKS } from './Verdict.js';

const CHIP_WIDTH = 56;
const CHIP_GAP = 6;
// A longer name is set small, so that it is whole and still leaves room for the verdict.
const LONGEST_LARGE_NAME = 40;

export function SpotHeading({ spot, onPress }) {
  const Frame = onPress ? Tap : View;
  const place = spotName(spot);
  const long = spot.feature.name.length > LONGEST_LARGE_NAME;
  return (
    <Frame onPress={onPress} accessibilityHint={words.goTo} style={styles.heading}>
      <Balloon number={spot.feature.balloon} />
      <View style={styles.grow}>
        <Inline gap={4}>
          <Type variant={long ? 'caption' : 'header'} style={styles.shrink}>
            {spot.feature.name}
          </Type>
          {onPress && <Icon name="chevron-down" size={16} tone="muted" />}
        </Inline>
        <Inline wrap spread style={styles.second}>
          <Type variant="label" tone="neutral" figures style={styles.shrink}>
            {spot.requirement.text}
          </Type>
          {place ? (
            <Type testID="spot" variant="header" tone="primary" figures>
              {place}
            </Type>
          ) : null}
        </Inline>
      </View>
    </Frame>
  );
}

// Each spot of the feature, with how it stands.
export function SpotStrip({ spot: active, spots, isDrafted, onPress }) {
  const palette = usePalette();
  const { wide } = useRoom();
  const strip = useRef(null);
  const index = spots.indexOf(active);
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, index - 2) * (CHIP_WIDTH + CHIP_GAP) });
  }, [index]);
  const { stations, directions } = active.feature;
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={wide}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {spots.length > 1 &&
        spots.map((spot) => {
          const { word, tone, icon } = standingOf(spot);
          const drafted = spot !== active && isDrafted(spot);
          const look = {
            backgroundColor: palette[tone].tint,
            borderColor: spot === active ? palette.primary.fill : 'transparent',
          };
          return (
            <Tap
              key={spot.key}
              label={`${spotName(spot)}: ${drafted ? words.drafted(word) : word}`}
              onPress={() => onPress(spot)}
              style={[styles.chip, look]}
            >
              <Inline gap={3}>
                <Icon name={drafted ? 'pencil' : icon} size={16} tone={tone} />
                {stations > 1 && (
                  <Type variant="label" tone={tone} figures>
                    {spot.station}
                  </Type>
                )}
              </Inline>
              {directions > 1 && (
                <Type variant="note" tone={tone} figures>
                  {verdictWords.directions[spot.direction - 1]}
                </Type>
              )}
            </Tap>
          );
        })}
    </ScrollView>
  );
}

export function TypedVerdict({
  spot: { requirement },
  text,
  typed,
  problem,
  note,
  noteVerdict,
  alongside,
}) {
  const judged = typed && verdictOf(typed);
  // Every reading is far too small until its last digits are in, which is no cause for red.
  const unfinished = judged?.verdict === 'under' && isWild(requirement, typed.reading.measuredMm);
  const known = VERDICT_LOOKS[judged ? judged.verdict : noteVerdict];
  const look = unfinished ? { ...known, tone: 'neutral' } : known;
  const said = judged
    ? `${judged.word}, ${judged.past ?? verdictWords.deviation(judged.deviation)}`
    : note;
  const before = alongside ? (
    <View style={styles.before}>
      <Type variant="note" tone="neutral" numberOfLines={1}>
        {verdictWords.before}
      </Type>
      <Type variant="caption" figures style={styles.right}>
        {alongside}
      </Type>
    </View>
  ) : null;
  return (
    <>
      <ReadingDisplay
        label={words.reading}
        value={text}
        unit={requirement.unit}
        tone={problem ? 'danger' : judged && look.tone}
        trailing={before}
      />
      <View style={styles.said}>
        {problem ? (
          <FieldMessage error={problem} />
        ) : (
          <Inline gap={5} aria-live="polite">
            {look && <Icon name={look.icon} size={18} tone={look.tone} />}
            <Type
              variant={judged ? 'label' : 'note'}
              tone={look?.tone ?? 'muted'}
              figures
              style={styles.shrink}
            >
              {said}
            </Type>
          </Inline>
        )}
      </View>
      <LimitBar
        requirement={requirement}
        measuredMm={typed?.reading.measuredMm}
        tone={look?.tone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  grow: { flex: 1 },
  second: { rowGap: 0 },
  shrink: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, minHeight: TARGET },
  chips: { gap: CHIP_GAP },
  chip: {
    minWidth: CHIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  right: { textAlign: 'right' },
  said: { minHeight: 22, justifyContent: 'center' },
  before: { maxWidth: '36%', alignItems: 'flex-end' },
});
