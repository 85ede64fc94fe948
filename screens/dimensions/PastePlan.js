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
  TextField,
} from '../../components/kit/index.js';
import { pasteInto } from '../../components/pasteInto.js';
import { CALLOUT_OPTIONS } from '../../domain/dimensions/calloutFields.js';
import { readPlanRows } from '../../domain/dimensions/planRows.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { useKeptState } from '../../hooks/useKeptState.js';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';
import { planWords as words } from '../../locales/measuring.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { dimensionPath } from './paths.js';
import { usePlanEdits } from './planEdits.js';
import { WithSheet } from './WithSheet.js';

function preview(text, options) {
  try {
    return { rows: text ? readPlanRows(text, options) : [] };
  } catch (error) {
    return { rows: [], problem: error.message };
  }
}

function Paste({ job, header, draft }) {
  const [{ text, options }, change] = useKeptState(draft, () => ({
    text: '',
    options: { unit: 'mm', generalTolerance: null, decimalMark: deviceDecimalMark() },
  }));
  const setText = (typed) => change({ text: typed });
  const [busy, setBusy] = useState(false);
  const { addAll } = usePlanEdits(job.id);
  const { rows, problem } = useMemo(() => preview(text, options), [text, options]);
  const good = rows.filter((row) => row.feature);
  const bad = rows.filter((row) => row.problem);
  const backTo = dimensionPath(job.id, 'plan');

  async function add() {
    setBusy(true);
    if (
      await addAll(
        good.map((row) => row.feature),
        draft.key,
      )
    )
      goBack(backTo);
    else setBusy(false);
  }

  const option = (name, optional) => (
    <ChoiceField
      label={CALLOUT_OPTIONS[name].label}
      options={CALLOUT_OPTIONS[name].options}
      optional={optional}
      value={options[name]}
      onChange={(value) => change({ options: { ...options, [name]: value || null } })}
    />
  );
  const footer = (
    <>
      <FieldMessage warning={bad.length > 0 && words.badRows(bad.length)} />
      <Button
        title={words.addRows(good.length)}
        disabled={good.length === 0}
        busy={busy}
        onPress={add}
      />
    </>
  );
  return (
    <Screen {...header} {...{ backTo, footer }}>
      <TextField
        multiline
        label={words.rows}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={{ maxHeight: 140, fontSize: 14 }}
        error={problem}
        hint={text ? undefined : words.columns}
      />
      {!text && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          title={words.fromClipboard}
          onPress={() => pasteInto(setText)}
        />
      )}
      {bad.map((row) => (
        <Notice
          key={row.line}
          tone="danger"
          title={`${words.row(row.line)}: ${row.text}`}
          message={row.problem}
        />
      ))}
      {option('unit')}
      {option('generalTolerance', true)}
      {/\d,\d{3}/.test(text) && option('decimalMark')}
      {good.length > 0 && <SectionTitle>{words.preview}</SectionTitle>}
      {good.map((row) => (
        <Card key={row.line}>
          <PlanLine feature={row.feature} />
        </Card>
      ))}
    </Screen>
  );
}

function KeptPaste(props) {
  const draft = useRecordDraft(`planPaste/${props.job.id}`);
  if (draft.found === undefined) return <LoadingScreen {...props.header} />;
  return <Paste {...props} draft={draft} />;
}

export const PastePlan = () => (
  <WithSheet title={words.pasteTitle} writes={planFeature} Body={KeptPaste} />
);
