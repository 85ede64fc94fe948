// A screen of fields, with Save and whatever stopped the last save in its footer.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../constants/measures.js';
import { formWords } from '../../locales/form.js';
import { Button, FieldMessage, Notice, Screen } from '../kit/index.js';
import { FieldInput, isTyped } from './FieldInput.js';

// Above this text size, two labels no longer fit side by side on a phone.
const MOST_PAIRED_SCALE = 1.25;

export const plainFields = (entity) =>
  Object.keys(entity.fields).filter(
    (name) => entity.fields[name].kind !== 'json' && !entity.fields[name].hidden,
  );

/** `state` comes from useEntityForm. A nested array in `fields` puts those fields side by side. */
export function FormFields({ state, fields = plainFields(state.entity), fieldProps }) {
  const { entity, form, values, errors, submit } = state;
  const rows = useWindowDimensions().fontScale > MOST_PAIRED_SCALE ? fields.flat() : fields;
  // The form's own setFocus waits a tick, by when a wired gauge has typed the next value.
  const [inputs] = useState(() => new Map());
  const typedNames = fields.flat().filter((name) => isTyped(entity.fields[name]));

  const input = (name, style) => {
    const next = typedNames[typedNames.indexOf(name) + 1];
    const { after, ...props } = fieldProps?.(name, values, form) ?? {};
    return (
      <View key={name} style={[styles.field, style]}>
        <FieldInput
          name={name}
          field={entity.fields[name]}
          control={form.control}
          error={errors[name]}
          last={!next}
          keepInput={(node) => inputs.set(name, node)}
          onNext={() => (next ? inputs.get(next)?.focus() : submit())}
          {...props}
        />
        {after}
      </View>
    );
  };

  return rows.map((names) =>
    Array.isArray(names) ? (
      <View key={names[0]} style={styles.pair}>
        {names.map((name) => input(name, styles.half))}
      </View>
    ) : (
      input(names)
    ),
  );
}

// The field at fault may be scrolled out of sight, or not be shown at all.
function faultsOf({ entity, errors, submitted, values, form }, shown, fieldProps) {
  const labels = Object.keys(submitted ? errors : {}).map((name) => {
    const label = entity.fields[name]?.label ?? name;
    if (!shown.includes(name)) return `${label} (${errors[name]})`;
    return fieldProps?.(name, values, form)?.label ?? label;
  });
  return labels.length > 0 ? formWords.check(labels) : null;
}

export function FormScreen(props) {
  const { state, fields: listed, fieldProps, above, below, ...rest } = props;
  const { submitLabel = formWords.save, alert, ...screen } = rest;
  const draw = (part) => (typeof part === 'function' ? part(state.values, state.form) : part);
  const fields = draw(listed) ?? plainFields(state.entity);
  const failure = state.failure && (
    <Notice tone="danger" title={formWords.notSaved} message={state.failure.message} />
  );
  const footer = (
    <>
      {alert ?? failure}
      <FieldMessage error={faultsOf(state, fields.flat(), fieldProps)} />
      <Button title={submitLabel} busy={state.busy} onPress={() => state.submit()} />
    </>
  );
  return (
    <Screen {...screen} footer={footer} contentStyle={styles.content}>
      {draw(above)}
      <FormFields {...{ state, fields, fieldProps }} />
      {draw(below)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  field: { gap: 8 },
  pair: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
});
