// A plan feature as it is asked for: name, requirement, limits, spots and finish size.
import { StyleSheet, View } from 'react-native';
import { requirementOf } from '../../domain/dimensions/requirement.js';
import { showLength } from '../../domain/dimensions/units.js';
import { limitsLine } from '../../domain/dimensions/wording.js';
import { dimensionChoices } from '../../locales/dimensions.js';
import { planWords as words } from '../../locales/measuring.js';
import { Inline, Type } from '../kit/index.js';
import { Balloon } from './Verdict.js';

export function FeatureHeading({ feature, requirement, trailing }) {
  return (
    <Inline gap={10}>
      <Balloon number={feature.balloon} />
      <View style={styles.words}>
        <Type variant="header">{feature.name}</Type>
        <Inline wrap style={styles.limits}>
          <Type variant="caption" figures>
            {requirement.text}
          </Type>
          <Type variant="note" tone="muted" figures>
            {limitsLine(requirement)}
          </Type>
        </Inline>
      </View>
      {trailing}
    </Inline>
  );
}

export function PlanLine({ feature, trailing }) {
  const requirement = requirementOf(feature);
  const { kind, stations, directions, finishCallout, allowanceMm } = feature;
  const facts = [
    kind !== 'other' && dimensionChoices.kind[kind],
    stations * directions > 1 && words.spots(stations, directions),
    finishCallout && words.finish(finishCallout),
    allowanceMm !== null && words.allowance(showLength(allowanceMm, requirement.unit)),
  ].filter(Boolean);
  return (
    <>
      <FeatureHeading {...{ feature, requirement, trailing }} />
      {facts.length > 0 && (
        <Type variant="note" tone="muted" figures>
          {facts.join(' · ')}
        </Type>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  limits: { rowGap: 0 },
});
