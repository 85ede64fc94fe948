// What can be done to the selected jobs, each in one tap.
import { StyleSheet } from 'react-native';
import { Icon, Inline, showToast, Tap, Type, usePalette } from '../../components/kit/index.js';
import { RADIUS } from '../../constants/measures.js';
import { TIGHT_GROWTH } from '../../constants/typeScale.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useRoom } from '../../hooks/useRoom.js';

export function SelectionBar({ actions, ids }) {
  const palette = usePalette();
  const { attempt } = useAttempt();
  const { largeText } = useRoom();
  const disabled = ids.size === 0;
  const tone = disabled ? 'muted' : 'primary';
  const backgroundColor = palette[disabled ? 'neutral' : 'primary'].tint;
  async function act(run) {
    try {
      await run([...ids]);
    } catch (error) {
      showToast(error.message, { tone: 'danger' });
    }
  }
  return (
    <Inline stretch gap={6} style={largeText && styles.edgeToEdge}>
      {actions.map(({ name, icon, run }) => (
        <Tap
          key={name}
          label={name}
          disabled={disabled}
          onPress={() => attempt(name, () => act(run))}
          style={[styles.tool, { backgroundColor }]}
        >
          <Icon name={icon} tone={tone} />
          <Type variant="caption" tone={tone} center maxFontSizeMultiplier={TIGHT_GROWTH}>
            {name}
          </Type>
        </Tap>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -10 },
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
  },
});
