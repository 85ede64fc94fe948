// Verdicts, cautions, tallies and balloon numbers as small marks.
import { StyleSheet, View } from 'react-native';
import { cautionsOf, tallyParts, verdictOf } from '../../domain/dimensions/wording.js';
import { verdictWords } from '../../locales/dimensions.js';
import { Badge, Inline, Type, usePalette } from '../kit/index.js';

export const VERDICT_LOOKS = {
  in: { tone: 'success', icon: 'checkmark-circle' },
  over: { tone: 'danger', icon: 'arrow-up-circle' },
  under: { tone: 'danger', icon: 'arrow-down-circle' },
  out: { tone: 'danger', icon: 'close-circle' },
  reference: { tone: 'neutral', icon: 'information-circle' },
  missing: { tone: 'neutral', icon: 'ellipse-outline' },
};

const MARKED = { tone: 'warning', icon: 'warning' };

// One failure among a spot's current readings makes it a failure, and one mark marks it.
export function standingOf({ current }) {
  if (current.length === 0) return { word: verdictWords.missing, ...VERDICT_LOOKS.missing };
  const verdicts = current.map(verdictOf);
  const { verdict, word, out } = verdicts.find((one) => one.out) ?? verdicts[0];
  const [caution] = out ? [] : current.flatMap(cautionsOf);
  return caution ? { word: caution.word, ...MARKED } : { word, ...VERDICT_LOOKS[verdict] };
}

export function badgesOf(result) {
  const { verdict, word } = verdictOf(result);
  const badge = { label: word, ...VERDICT_LOOKS[verdict] };
  if (result.superseded)
    return [
      { label: verdictWords.superseded, icon: 'refresh' },
      { ...badge, tone: 'neutral' },
    ];
  const cautions = cautionsOf(result).map((caution) => ({ label: caution.word, ...MARKED }));
  return [badge, ...cautions];
}

export function TallyBadges({ tally, large, style }) {
  const parts = tallyParts(tally);
  return (
    parts.length > 0 && (
      <Inline wrap gap={6} style={style}>
        {parts.map(({ key, text }) => (
          <Badge key={key} label={text} large={large} {...(VERDICT_LOOKS[key] ?? MARKED)} />
        ))}
      </Inline>
    )
  );
}

// The circled number that the drawing puts beside a size.
export function Balloon({ number }) {
  const borderColor = usePalette().text;
  return number ? (
    <View style={[styles.balloon, { borderColor }]}>
      <Type variant="caption" figures center>
        {number}
      </Type>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  balloon: {
    minWidth: 30,
    maxWidth: '35%',
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderWidth: 1.5,
    borderRadius: 15,
  },
});
