// A plan feature as it is asked for: name, requirement, limits, spots and finish size.
import { StyleSheet, View } from 'react-native';
import { requirementsOfFeature } from '../../domain/dimensions/sheet.js';
import { showLength } from '../../domain/dimensions/units.js';
import { doubtAbout, limitsLine } from '../../domain/dimensions/wording.js';
import { dimensionChoices } from '../../locales/dimensions.js';
import { planWords as words } from '../../locales/measuring.js';
import { FieldMessage, Inline, Type } from '../kit/index.js';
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
  const requirements = requirementsOfFeature(feature);
  const [requirement, finish] = requirements;
  const { kind, stations, directions, finishCallout, allowanceMm } = feature;
  const facts = [
    kind !== 'other' && dimensionChoices.kind[kind],
    stations * directions > 1 && words.spots(stations, directions),
    finish && words.finish(`${finishCallout} (${limitsLine(finish)})`),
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
      <FieldMessage warning={requirements.map((one) => doubtAbout(one, kind)).find(Boolean)} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  limits: { rowGap: 0 },
});
