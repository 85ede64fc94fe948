// Where a reading lies between its limits. It is only a picture: the verdict is given in words.
import { StyleSheet, View } from 'react-native';
import { limitTexts } from '../../domain/dimensions/requirement.js';
import { Type, usePalette } from '../kit/index.js';

// The band takes the middle half of the bar, and a reading far outside stops short of the end.
const BAND = [25, 75];
const REACH = 23;
const percent = (share) => `${share}%`;

function placeOf({ lower, upper }, measuredMm) {
  const from = lower?.toNumber() ?? 0;
  const to = upper?.toNumber() ?? from * 2;
  const share =
    from === to ? 0.5 + Math.sign(measuredMm - from) : (measuredMm - from) / (to - from);
  if (share < 0) return BAND[0] - REACH * Math.tanh(-2 * share);
  if (share > 1) return BAND[1] + REACH * Math.tanh(2 * (share - 1));
  return BAND[0] + share * (BAND[1] - BAND[0]);
}

export function LimitBar({ requirement, measuredMm, tone = 'neutral' }) {
  const palette = usePalette();
  const { lower, upper } = limitTexts(requirement);
  if (!lower && !upper) return null;
  const band = { left: percent(lower ? BAND[0] : 0), right: percent(upper ? 100 - BAND[1] : 0) };
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.track, { backgroundColor: palette.neutral.tint }]}>
        <View style={[styles.band, band, { backgroundColor: palette.success.fill }]} />
        {measuredMm !== undefined && (
          <View
            style={[
              styles.pointer,
              {
                left: percent(placeOf(requirement, measuredMm)),
                backgroundColor: tone === 'danger' ? palette.danger.fill : palette.text,
                borderColor: palette.background,
              },
            ]}
          />
        )}
      </View>
      <View style={styles.limits}>
        {[lower, upper].map((limit, side) => (
          <Type key={side} variant="caption" tone="muted" figures center style={styles.limit}>
            {limit}
          </Type>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6, paddingTop: 7 },
  track: { height: 8, borderRadius: 4 },
  band: { position: 'absolute', height: 8, borderRadius: 4 },
  pointer: {
    position: 'absolute',
    top: -8,
    width: 10,
    height: 24,
    marginLeft: -5,
    borderWidth: 2,
    borderRadius: 5,
  },
  limits: { flexDirection: 'row' },
  limit: { flex: 1 },
});
