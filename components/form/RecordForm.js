// The screen that adds or edits one record of any entity.
//
// entity, record  the entity or its name, and the record to edit
// initial         starting values of a new record, as a record would hold them
// proposed        what an edit starts with already typed. Such a form has a draft of its own
// follow          (values) => more of them, kept up to date until they are typed over
// draftName       tells its draft from those of like forms
// fixed           values that are saved but not asked for, such as jobId
// beforeSave      (payload) => false to stop, or more values to save
// changesOf       (payload) => the changes to save, where they are not one record of the entity
// onSaved         (record) => ...; goes back by default
// The other props are FormScreen's. Opened from a card in review, it starts with that card's values.
import { useEffect, useRef, useState } from 'react';
import { dequal } from 'dequal/lite';
import { entityNamed } from '../../domain/entities/index.js';
import { formValues } from '../../domain/forms.js';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';
import { useRefusedChange } from '../../hooks/useRefusedChange.js';
import { formWords } from '../../locales/form.js';
import { ruleWords } from '../../locales/workflow.js';
import { goBack, LoadingScreen, Notice, useHaptics } from '../kit/index.js';
import { differing, draftOf, pick } from './drafts.js';
import { FormScreen, plainFields } from './FormScreen.js';
import { useEntityForm } from './useEntityForm.js';
import { ValueList } from './ValueList.js';

const namesIn = ({ decimals, ...values }) => Object.keys(values);

function OpenForm({
  entity,
  record,
  initial,
  proposed,
  follow,
  fixed,
  draft,
  refused,
  beforeSave,
  changesOf,
  onSaved,
  above,
  ...screen
}) {
  const buzz = useHaptics();
  const [seen, setSeen] = useState(record);
  const [untouched, setUntouched] = useState(() =>
    formValues(entity, { ...(record ?? initial), ...fixed }),
  );
  const [restored, setRestored] = useState(Boolean(draft.found));
  const [theirs, setTheirs] = useState(() => differing(draft.found?.was ?? {}, untouched));
  const lastSent = useRef(null);
  const following = useRef(follow ? pick(untouched, namesIn(follow(initial))) : {});

  // Takes in what a colleague changed, wherever nothing was typed over it.
  function adopt(current) {
    const fresh = formValues(entity, { ...current, ...fixed });
    const typed = form.getValues();
    const changed = differing(fresh, untouched);
    for (const name of changed) {
      if (dequal(typed[name], untouched[name])) form.setValue(name, fresh[name]);
    }
    setSeen(current);
    setUntouched(fresh);
    setTheirs(changed);
    return changed.length > 0;
  }

  async function write(values, base) {
    if (refused) return refused.apply(values).then((saved) => (draft.drop(), saved));
    if (changesOf) return (await draft.saveAll(changesOf(values))).at(-1);
    const address = base && { id: base.id, jobId: base.jobId, version: base.version };
    const payload = { ...values, ...address };
    try {
      return await draft.save({
        entity: entity.name,
        op: base ? 'update' : 'create',
        payload,
        seen: base,
      });
    } catch (error) {
      const current = base && error.status === 409 && error.extra.current;
      if (!current || base !== seen) throw error;
      return adopt(current) ? null : write(values, current);
    }
  }

  async function onSubmit(payload) {
    // A wired gauge may press Enter twice.
    if (dequal(lastSent.current, payload)) return;
    lastSent.current = payload;
    let saved = null;
    try {
      setTheirs([]);
      const more = await beforeSave?.({ ...payload, ...fixed });
      if (more !== false) saved = await write({ ...payload, ...fixed, ...more }, seen);
    } finally {
      if (!saved) lastSent.current = null;
    }
    if (!saved) return;
    buzz('success');
    if (onSaved) await onSaved(saved);
    else goBack(screen.backTo);
  }

  const state = useEntityForm({
    entity,
    start: { ...untouched, ...proposed, ...draft.found?.typed },
    before: record,
    onSubmit,
  });
  const { form } = state;

  useEffect(() => {
    if (!follow || lastSent.current) return;
    const values = follow(state.values);
    const was = following.current;
    following.current = pick(formValues(entity, values), namesIn(values));
    for (const name of differing(following.current, was)) {
      const isDrafted = restored && name in draft.found.typed;
      if (!isDrafted && form.getValues(name) === was[name])
        form.setValue(name, following.current[name]);
    }
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (lastSent.current) return;
          const unsaved = draftOf(values, untouched, {
            editing: Boolean(record),
            following: following.current,
          });
          if (unsaved) draft.keep(unsaved);
          else draft.drop();
        },
      }),
    [form, draft, untouched, record],
  );

  const startOver = () => {
    form.reset({ ...untouched, ...following.current, ...proposed });
    draft.drop();
    setRestored(false);
    setTheirs([]);
  };
  const conflict = theirs.length > 0 && (
    <Notice tone="warning" title={ruleWords.conflict} message={formWords.theirValues}>
      <ValueList fields={entity.fields} record={seen} only={theirs} />
    </Notice>
  );
  return (
    <FormScreen
      state={state}
      fields={plainFields(entity).filter((name) => !(fixed && name in fixed))}
      alert={conflict || undefined}
      above={(values) => (
        <>
          {restored && (
            <Notice
              icon="time-outline"
              title={formWords.restored}
              action={{ title: formWords.startOver, onPress: startOver }}
            />
          )}
          {typeof above === 'function' ? above(values, form) : above}
        </>
      )}
      {...screen}
    />
  );
}

export function RecordForm({ entity: given, draftName = '', ...props }) {
  const entity = typeof given === 'string' ? entityNamed(given) : given;
  const { record, fixed, subtitle, backTo } = props;
  const inReview = useRefusedChange();
  const refused = inReview?.entity === entity.name ? inReview : null;
  const proposed = refused ? formValues(entity, { ...refused.record, ...fixed }) : props.proposed;
  const name = `${entity.name}/${record?.id ?? JSON.stringify(fixed ?? {})}${draftName}`;
  const draft = useRecordDraft(proposed ? `${name}/${refused?.id ?? Object.keys(proposed)}` : name);
  const title = props.title ?? (record ? formWords.editTitle : formWords.newTitle)(entity.label);
  if (draft.found === undefined || inReview === undefined) {
    return <LoadingScreen {...{ title, subtitle, backTo }} />;
  }
  const follow = record || proposed ? undefined : props.follow;
  return (
    <OpenForm key={name} {...props} {...{ entity, draft, title, proposed, follow, refused }} />
  );
}
