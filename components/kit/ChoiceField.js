// One of several options: side by side when they are few and short, otherwise in a sheet.
import { useEffect, useEffectEvent, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/measures.js';
import { TIGHT_GROWTH } from '../../constants/typeScale.js';
import { usePalette } from '../../contexts/LookContext.js';
import { askToChoose, revisePrompt } from '../../stores/promptStore.js';
import { kitWords } from '../../locales/kit.js';
import { Field } from './Field.js';
import { PickerBox } from './PickerBox.js';
import { Tap } from './Tap.js';
import { Type } from './Type.js';

const MOST_SEGMENTS = 3;
const LONGEST_SEGMENT = 14;

export function Segments({ label, options, value, onChange }) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.neutral.tint }]}
    >
      {options.map((option, index) => {
        const selected = option.value === value;
        // With nothing chosen, the options would otherwise read as one button.
        const ruled = index > 0 && !selected && options[index - 1].value !== value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && { backgroundColor: palette.action }]}
          >
            {ruled && <View style={[styles.rule, { backgroundColor: palette.outline }]} />}
            <Type
              variant="label"
              center
              maxFontSizeMultiplier={TIGHT_GROWTH}
              tone={selected ? 'onAction' : undefined}
            >
              {option.label}
            </Type>
          </Tap>
        );
      })}
    </View>
  );
}

const fitSideBySide = (options) =>
  options.length > 1 &&
  options.length <= MOST_SEGMENTS &&
  options.every(({ label }) => label.length <= LONGEST_SEGMENT);

/** `action` is `{ title, icon, onPress }`, offered after the options. */
export function ChoiceField({ options, value, onChange, sheet, emptyMessage, action, ...field }) {
  const { label, optional, error } = field;
  const asker = useId();
  const message = options.length === 0 ? (emptyMessage ?? kitWords.nothingToChoose) : undefined;
  const question = {
    ...{ asker, message, title: label, selected: value },
    options: [
      ...options,
      optional && value && { value: '', label: kitWords.none },
      action && { value: action.onPress, label: action.title, icon: action.icon },
    ].filter(Boolean),
  };
  // A sheet that opened empty fills when its options arrive. A filled one stays still under the thumb.
  const revise = useEffectEvent(() => revisePrompt(question));
  useEffect(() => revise(), [message]);
  const choose = async () => {
    const chosen = await askToChoose(question);
    if (typeof chosen === 'function') chosen();
    else if (chosen !== null) onChange(chosen);
  };
  return (
    <Field {...field}>
      {!sheet && !optional && fitSideBySide(options) ? (
        <Segments {...{ label, options, value, onChange }} />
      ) : (
        <PickerBox
          label={label}
          text={options.find((option) => option.value === value)?.label}
          placeholder={kitWords.choose}
          icon="chevron-down"
          error={error}
          onPress={choose}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADIUS.control },
  rule: { position: 'absolute', left: 0, top: 12, bottom: 12, width: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.control - 3,
  },
});
