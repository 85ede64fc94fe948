// The control for one field of an entity, chosen by the field's kind.
import { Platform, StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import { useLive } from '../../hooks/useLive.js';
import { useActiveArrived } from '../../hooks/useQueueState.js';
import { useUser } from '../../hooks/useShop.js';
import { formWords } from '../../locales/form.js';
import { kitWords } from '../../locales/kit.js';
import { setupWords } from '../../locales/setup.js';
import {
  Card,
  ChoiceField,
  DayField,
  FieldMessage,
  InstantField,
  TextField,
  ToggleRow,
} from '../kit/index.js';
import { addToSetup } from './addToSetup.js';
import { byName, nameOf } from './showValue.js';

const YES_NO = [
  { value: true, label: formWords.yes },
  { value: false, label: formWords.no },
];

// Only Android has a number pad with a minus key.
const numberPad = ({ kind, signed }) =>
  signed
    ? { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' }
    : { inputMode: kind === 'integer' ? 'numeric' : 'decimal' };

// iOS keeps the caret above the keyboard only if the page scrolls, and not the field.
const GROWING = { multiline: true, scrollEnabled: false };

function Typed({ field, value, onChange, inputRef, onNext, last, ...props }) {
  const multiline = field.kind === 'lines' || field.multiline;
  const oneLine = {
    enterKeyHint: last ? 'done' : 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };
  return (
    <TextField
      ref={inputRef}
      value={value ?? ''}
      onChangeText={onChange}
      unit={field.unit}
      autoComplete="off"
      autoCorrect={Boolean(multiline)}
      {...(multiline ? GROWING : oneLine)}
      {...(field.kind === 'lines' && { hint: formWords.onePerLine, inputStyle: styles.lines })}
      {...(['number', 'integer'].includes(field.kind) && numberPad(field))}
      {...props}
    />
  );
}

function Reference({ field, inactiveToo = field.inactiveToo, ...props }) {
  const { data, error, retry } = useLive((store) => store.find(field.entity, {}), [field.entity]);
  const setupArrived = useActiveArrived();
  const options = (data ?? [])
    .filter(({ id, active }) => active !== false || inactiveToo || id === props.value)
    .sort(byName)
    .map((record) => ({
      value: record.id,
      label: nameOf(record),
      detail: record.qualificationCode,
    }));
  // A supervisor need not leave the form for what Setup lacks.
  const add = useUser().role === 'supervisor' && {
    title: setupWords.add(field.label),
    icon: 'add',
    onPress: () => addToSetup(field.entity, props.onChange),
  };
  const action = error ? { title: kitWords.retry, icon: 'refresh', onPress: retry } : add;
  let emptyMessage = add ? formWords.noneYet : formWords.noneInSetup;
  if (error) emptyMessage = error.message;
  else if (!data) emptyMessage = kitWords.loading;
  else if (!setupArrived) emptyMessage = formWords.setupOnTheWay;
  return <ChoiceField sheet {...{ options, emptyMessage, action }} {...props} />;
}

// A question with no default needs an answer, and a switch would answer it by itself.
function YesOrNo({ field, ...props }) {
  if (!field.optional) return <ChoiceField options={YES_NO} {...props} />;
  const { label, hint, value, onChange, error } = props;
  return (
    <Card style={styles.toggle}>
      <ToggleRow title={label} detail={hint} value={value} onChange={onChange} />
      <FieldMessage error={error} />
    </Card>
  );
}

const PICKED = {
  boolean: YesOrNo,
  reference: Reference,
  choice: ({ field, ...props }) => <ChoiceField options={field.options} {...props} />,
  day: ({ field, ...props }) => <DayField checked {...props} />,
  instant: ({ field, ...props }) => <InstantField checked {...props} />,
};

export const isTyped = (field) => !(field.kind in PICKED);

export function FieldInput({ name, field, control, onNext, keepInput, last, ...props }) {
  const { value, onChange, ref: register } = useController({ name, control }).field;
  const inputRef = (node) => {
    register(node);
    keepInput(node);
  };
  const Control = PICKED[field.kind] ?? Typed;
  return (
    <Control
      {...{ field, value, onChange }}
      {...(isTyped(field) && { inputRef, onNext, last })}
      label={field.label}
      optional={field.optional}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: 200 },
  toggle: { paddingVertical: 0 },
});
