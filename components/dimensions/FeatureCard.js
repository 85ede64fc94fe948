// What the readings of one feature say: verdicts, profile, form and build-up.
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/measures.js';
import { resultsOfFeature } from '../../domain/dimensions/beforeWelding.js';
import { currentOfLine, resultsOfLine, tallyOf } from '../../domain/dimensions/sheet.js';
import { findingLines, measuredSpan } from '../../domain/dimensions/wording.js';
import { wearOf } from '../../domain/jobs/wear.js';
import { wearLines } from '../../domain/jobs/wearWording.js';
import { verdictWords } from '../../locales/dimensions.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { Button, Card, Figure, Inline, usePalette } from '../kit/index.js';
import { FeatureHeading } from './PlanLine.js';
import { ProfilePlot } from './ProfilePlot.js';
import { TallyBadges } from './Verdict.js';

function Tile({ label, text, stressed }) {
  const palette = usePalette();
  const backgroundColor = stressed ? palette.primary.tint : palette.field;
  return (
    <Figure
      accessible
      label={label}
      labelTone={stressed ? 'primary' : 'neutral'}
      look={{ variant: 'strong' }}
      style={[styles.figure, { backgroundColor }]}
    >
      {text}
    </Figure>
  );
}

/** `sheets` is the line's `sheet`, with the one from `before` welding or the part's earlier `visits`. */
export function FeatureCard({ line, sheets, onMeasure }) {
  const tally = tallyOf(resultsOfLine(line), line.spots);
  const found = findingLines(line, sheets).map(({ key, text, perSide }) => ({
    key,
    text,
    label: perSide ? `${verdictWords[key]} ${verdictWords.perSide}` : verdictWords[key],
  }));
  const earlier = sheets.before && resultsOfFeature(sheets.before, line.feature);
  const current = resultsOfFeature(sheets.sheet, line.feature);
  const figures = [
    !found.some(({ key }) => key === 'least') && {
      key: 'measured',
      label: words.reading,
      text: measuredSpan(currentOfLine(line)),
    },
    ...found,
    earlier && { key: 'before', label: verdictWords.before, text: measuredSpan(earlier) },
    ...wearLines(wearOf(sheets, line.feature, current), current),
  ].filter((figure) => figure?.text);
  const measure = onMeasure && tally.missing > 0 && (
    <Button
      compact
      variant="secondary"
      title={words.measure}
      label={words.measureFeature(line.feature.name)}
      onPress={onMeasure}
    />
  );
  return (
    <Card style={styles.card}>
      <FeatureHeading {...line} />
      <Inline spread>
        <TallyBadges tally={tally} style={styles.tally} />
        {measure}
      </Inline>
      <ProfilePlot line={line} />
      {figures.length > 0 && (
        <Inline wrap gap={6} style={styles.figures}>
          {figures.map(({ key, ...figure }) => (
            <Tile key={key} {...figure} stressed={key === 'buildUp' && !earlier} />
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  tally: { flex: 1 },
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.badge,
  },
});
