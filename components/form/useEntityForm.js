// The state of a form described by an entity: what is typed, what is wrong, and sending it.
import { useMemo, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { doubtsAbout, formSchema, readForm } from '../../domain/forms.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { shopNow } from '../../utils/shopClock.js';
import { askIfRight } from './askIfRight.js';

export const isBlank = (value) => value === null || value === undefined || value === '';

/** `onSubmit(payload)` may throw; a Refusal's `fields` then show at their fields. */
export function useEntityForm({ entity, start, before, onSubmit }) {
  const buzz = useHaptics();
  const [options] = useState(() => ({ decimalMark: deviceDecimalMark(), now: shopNow, before }));
  // What the record held already was asked about when it was saved.
  const [settled] = useState(
    () =>
      new Set(
        before &&
          doubtsAbout(entity, entity.asTyped?.(before) ?? before).map(([, message]) => message),
      ),
  );
  const resolver = useMemo(() => zodResolver(formSchema(entity, options)), [entity, options]);
  const form = useForm({ defaultValues: start, resolver });
  const typed = useWatch({ control: form.control });
  const [failed, setFailed] = useState(null);
  // Reading dirtyFields subscribes to it, which a reset that keeps typed values depends on.
  const { isSubmitted, isSubmitting, dirtyFields } = form.formState;

  // The resolver rechecks only the field that changed, which would leave a cross-field error stale.
  const { payload, problems, crossProblems } = readForm(entity, typed, options);
  const early = Object.entries(crossProblems).filter(([name]) => !isBlank(typed[name]));
  const refused = Object.entries(failed?.error.extra?.fields ?? {}).filter(
    ([name]) => typed[name] === failed.typed[name],
  );
  const errors = {
    ...Object.fromEntries(refused),
    ...(isSubmitted ? problems : Object.fromEntries(early)),
  };

  const submit = form.handleSubmit(
    async (valid) => {
      setFailed(null);
      try {
        if (await askIfRight(entity, doubtsAbout(entity, valid), settled)) await onSubmit(valid);
      } catch (error) {
        setFailed({ error, typed: form.getValues() });
        buzz('error');
      }
    },
    () => buzz('error'),
  );

  return {
    entity,
    form,
    typed,
    dirtyFields,
    values: payload,
    errors,
    submit,
    submitted: isSubmitted,
    busy: isSubmitting,
    failure: failed && !failed.error.extra?.fields ? failed.error : null,
  };
}
