// A screen of fields, with Save and whatever stopped the last save in its footer.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/measures.js';
import { useRoom } from '../../hooks/useRoom.js';
import { formWords } from '../../locales/form.js';
import { Button, FieldMessage, Notice, Screen } from '../kit/index.js';
import { FieldInput, isTyped } from './FieldInput.js';

export const plainFields = (entity) =>
  Object.keys(entity.fields).filter(
    (name) => entity.fields[name].kind !== 'json' && !entity.fields[name].hidden,
  );

/** `state` comes from useEntityForm. A nested array in `fields` puts those fields side by side. */
function FormFields({ state, fields = plainFields(state.entity), fieldProps }) {
  const { entity, form, values, errors, submit } = state;
  const rows = useRoom().largeText ? fields.flat() : fields;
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

// The field at fault, or the reason under it, may be behind the keyboard or not be shown at all.
function faultsOf({ entity, errors, submitted, values, form }, shown, fieldProps) {
  const names = Object.keys(submitted ? errors : {});
  const labelOf = (name) =>
    (shown.includes(name) && fieldProps?.(name, values, form)?.label) ||
    (entity.fields[name]?.label ?? name);
  if (names.length === 0) return null;
  if (names.length === 1) return formWords.onlyFault(labelOf(names[0]), errors[names[0]]);
  return formWords.check(
    names.map((name) => `${labelOf(name)}${shown.includes(name) ? '' : ` (${errors[name]})`}`),
  );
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
