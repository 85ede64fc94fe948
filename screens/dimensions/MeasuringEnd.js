// What stands in for the keypad when there is no spot to measure.
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { TallyBadges } from '../../components/dimensions/Verdict.js';
import { Button, EmptyState } from '../../components/kit/index.js';
import { openSpotAfter } from '../../domain/dimensions/sheet.js';
import { spotName } from '../../domain/dimensions/wording.js';
import { measuringWords as words, planWords } from '../../locales/measuring.js';

function standing(sheet, { spot: removed, text }) {
  const { missing } = sheet.tally;
  if (removed) {
    const name = [removed.feature.name, spotName(removed)].filter(Boolean).join(', ');
    const typed = text && `${text} ${removed.requirement.unit}`;
    return { icon: 'warning-outline', title: words.spotRemoved, message: words.gone(name, typed) };
  }
  if (sheet.spots.length === 0) return { icon: 'list-outline', title: planWords.empty };
  return missing > 0
    ? { icon: 'ellipsis-horizontal-circle-outline', title: words.someLeft(missing) }
    : { icon: 'checkmark-done-circle-outline', title: words.allDone };
}

export function MeasuringEnd({ sheet, place, backTo, goTo }) {
  return (
    <EmptyState {...standing(sheet, place)}>
      <TallyBadges tally={sheet.tally} large style={styles.tally} />
      <View style={styles.choices}>
        {sheet.tally.missing > 0 && (
          <Button
            title={words.measureRest}
            variant="secondary"
            onPress={() => goTo(openSpotAfter(sheet.spots))}
          />
        )}
        <Button title={words.results} onPress={() => router.dismissTo(backTo)} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  tally: { justifyContent: 'center' },
  choices: { alignSelf: 'stretch', gap: 8, marginTop: 16 },
});
