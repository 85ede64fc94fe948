// Rows pasted from a spreadsheet, with a preview of each before any is added.
import { useMemo, useState } from 'react';
import { PlanLine } from '../../components/dimensions/PlanLine.js';
import {
  Button,
  Card,
  ChoiceField,
  FieldMessage,
  goBack,
  LoadingScreen,
  Notice,
  Screen,
  SectionTitle,
} from '../../components/kit/index.js';
import { ColumnStep } from '../../components/paste/ColumnStep.js';
import { PasteBox } from '../../components/paste/PasteBox.js';
import { tried, useColumnStep } from '../../components/paste/useColumnStep.js';
import { CALLOUT_OPTIONS } from '../../domain/dimensions/calloutFields.js';
import { SIZE_ROLES } from '../../domain/dimensions/planColumns.js';
import { planPaste } from '../../domain/dimensions/planRows.js';
import { requirementOf } from '../../domain/dimensions/requirement.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { useKeptState } from '../../hooks/useKeptState.js';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';
import { minusSignQuestion, planRoles } from '../../locales/callouts.js';
import { planWords as words } from '../../locales/measuring.js';
import { pasteQuestions } from '../../locales/paste.js';
import { dimensionPath } from './paths.js';
import { usePlanEdits } from './planEdits.js';
import { WithSheet } from './WithSheet.js';

const QUESTIONS = { decimalMark: pasteQuestions.decimalMark, minusSign: minusSignQuestion };

function Paste({ header, draft, addAll, onAdded, progress }) {
  const [{ text, options, chosen }, change] = useKeptState(draft, {
    text: '',
    options: { unit: 'mm', generalTolerance: null },
  });
  const step = useColumnStep(planPaste, text, chosen, (kept) => change({ chosen: kept }));
  const { layout, choices } = step;
  const { unit = options.unit, decimalMark, minusSign } = choices;
  const { generalTolerance } = options;
  const { value: rows = [], error = step.error } = useMemo(
    () =>
      tried(
        () => layout && planPaste.read(layout, { unit, generalTolerance, decimalMark, minusSign }),
      ),
    [layout, unit, generalTolerance, decimalMark, minusSign],
  );
  const setText = (typed) => change({ text: typed });
  const [busy, setBusy] = useState(false);
  const good = rows.filter((row) => row.feature);
  const bad = rows.filter((row) => row.problem);

  async function add() {
    setBusy(true);
    const features = good.map((row) => row.feature);
    if (!(await addAll(features, draft.key))) return setBusy(false);
    await step.remember({ unit: choices.unit, minusSign });
    return onAdded();
  }

  const withRole = (...roles) => layout?.columns.filter(({ role }) => roles.includes(role)) ?? [];
  const sizeUnit = withRole(...SIZE_ROLES).find((column) => column.unit)?.unit;
  // The rows' own cells may name their units, so only what they agree on is shown.
  const [readIn, another] = new Set(good.map(({ feature }) => requirementOf(feature).unit));
  const asUsed = (column) => ({
    ...column,
    unit: column.unit ?? (another ? null : (readIn ?? sizeUnit ?? unit)),
  });
  const question = (name) => {
    const asking = bad.find(({ needs }) => needs === name);
    if (!asking && !choices[name]) return null;
    const onChange = (value) => step.choose({ [name]: value });
    return (
      <ChoiceField key={name} {...QUESTIONS[name]} value={choices[name]} onChange={onChange} />
    );
  };
  const unanswered = bad.find(({ needs }) => QUESTIONS[needs]);
  const footer = (
    <>
      {progress}
      <FieldMessage
        warning={unanswered?.problem ?? (bad.length > 0 && words.badRows(bad.length))}
      />
      <Button
        title={words.addRows(good.length)}
        disabled={good.length === 0 || Boolean(unanswered)}
        busy={busy}
        onPress={add}
      />
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      <PasteBox label={words.rows} hint={words.columns} {...{ text, setText, error }} />
      {error?.needs && <Notice tone="warning" message={error.message} />}
      <ColumnStep step={step} roles={planRoles} asUsed={asUsed} />
      {Object.keys(QUESTIONS).map(question)}
      {bad
        .filter(({ needs }) => !QUESTIONS[needs])
        .map((row) => (
          <Notice
            key={row.line}
            tone={row.needs ? 'warning' : 'danger'}
            title={`${words.row(row.line)}: ${row.text}`}
            message={row.problem}
          />
        ))}
      {layout && !sizeUnit && (
        <ChoiceField
          label={CALLOUT_OPTIONS.unit.label}
          options={CALLOUT_OPTIONS.unit.options}
          value={unit}
          onChange={(value) => step.choose({ unit: value })}
        />
      )}
      {layout && (
        <ChoiceField
          optional
          label={CALLOUT_OPTIONS.generalTolerance.label}
          options={CALLOUT_OPTIONS.generalTolerance.options}
          value={generalTolerance}
          onChange={(value) => change({ options: { ...options, generalTolerance: value || null } })}
        />
      )}
      {good.length > 0 && <SectionTitle>{words.preview}</SectionTitle>}
      {good.map((row) => (
        <Card key={row.line}>
          <PlanLine feature={row.feature} />
        </Card>
      ))}
    </Screen>
  );
}

/** `addAll(features, draftKey)` resolves to whether they were saved. */
export function PlanPaste({ draftName, ...props }) {
  const draft = useRecordDraft(draftName);
  if (draft.found === undefined) return <LoadingScreen {...props.header} />;
  return <Paste {...props} draft={draft} />;
}

function IntoJob({ job, header }) {
  const backTo = dimensionPath(job.id, 'plan');
  return (
    <PlanPaste
      header={{ ...header, backTo }}
      draftName={`planPaste/${job.id}`}
      addAll={usePlanEdits(job.id).addAll}
      onAdded={() => goBack(backTo)}
    />
  );
}

export const PastePlan = () => (
  <WithSheet title={words.pasteTitle} writes={planFeature} Body={IntoJob} />
);
