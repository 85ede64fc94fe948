// What a machining stage shows around its readings: tally, plan, features and main action.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { FeatureCard } from '../../components/dimensions/FeatureCard.js';
import { TallyBadges } from '../../components/dimensions/Verdict.js';
import { Button, Group, Inline, Row, SectionTitle } from '../../components/kit/index.js';
import { openSpotAfter } from '../../domain/dimensions/sheet.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { entryRefusal } from '../../domain/rules/guards.js';
import { entryWords, measuringWords as words, planWords } from '../../locales/measuring.js';
import { useLastPlanRow } from '../orders/PartHistory.js';
import { FooterNote } from '../stage/AddFooter.js';
import { dimensionPath } from './paths.js';

// These cards are in the list's header, which is drawn whole.
const FIRST_FEATURES = 12;

export const measurePath = (job, sheet, params) =>
  dimensionPath(job.id, 'measure', { phase: sheet.phase, ...params });

export function SheetOverview({ view: { job, user, refusal, extra } }) {
  const { sheet } = extra;
  const [showAll, setShowAll] = useState(false);
  const lastPlan = useLastPlanRow(job);
  const planned = sheet.lines.length > 0;
  const measure = (line) =>
    router.navigate(measurePath(job, sheet, { spot: openSpotAfter(line.spots).key }));
  return (
    <>
      <TallyBadges large tally={sheet.tally} />
      {(planned || !entryRefusal(user, planFeature, { job })) && (
        <Group>
          {lastPlan}
          <Row
            icon="list-outline"
            title={planned ? planWords.title : planWords.make}
            detail={
              planned
                ? planWords.size(sheet.lines.length, sheet.spots.length)
                : planWords.makeDetail
            }
            onPress={() => router.navigate(dimensionPath(job.id, 'plan'))}
          />
        </Group>
      )}
      {planned && <SectionTitle>{words.features}</SectionTitle>}
      {sheet.lines.slice(0, showAll ? undefined : FIRST_FEATURES).map((line) => (
        <FeatureCard
          key={line.feature.id}
          line={line}
          sheets={extra}
          onMeasure={refusal ? null : () => measure(line)}
        />
      ))}
      {!showAll && sheet.lines.length > FIRST_FEATURES && (
        <Button
          variant="secondary"
          title={words.allFeatures(sheet.lines.length)}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  );
}

export function MeasureFooter({ view: { job, refusal, extra }, add }) {
  const { sheet } = extra;
  if (refusal) return <FooterNote>{refusal.message}</FooterNote>;
  if (sheet.tally.missing === 0)
    return <Button title={entryWords.title} icon="add" onPress={add} />;
  const begun = sheet.tally.missing < sheet.spots.length;
  return (
    <Inline stretch>
      <Button compact variant="secondary" title={entryWords.title} onPress={add} />
      <Button
        title={begun ? words.carryOn : words.start}
        onPress={() => router.navigate(measurePath(job, sheet))}
        style={styles.main}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, paddingHorizontal: 8 },
});
