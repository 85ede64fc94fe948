// How furnaces and heat procedures show in Setup.
import { useState } from 'react';
import { plainFields } from '../../components/form/FormScreen.js';
import { Button, Card, TextField, Type } from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { quantity } from '../../domain/fields.js';
import { readForm } from '../../domain/forms.js';
import { soakRequiredBy } from '../../domain/heat/comparison.js';
import { controlsNothing, startingValues } from '../../domain/heat/procedure.js';
import { choiceWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { heatRuleWords } from '../../locales/heatFields.js';
import { calibrationOf } from '../../services/heat/furnaceState.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { fillIn, inOwnUnit, storedValues, unitProps } from './inUnit.js';

const STORED = entityNamed('heatProcedure');
const { controlAboveC, rateWindowMin, maxGapMin, ...limits } = STORED.fields;
const limitsRate = (values) => Boolean(values.maxHeatRateCH || values.maxCoolRateCH);

function controlProblem(values) {
  if (values.controlAboveC === null) return limitsRate(values) && heatRuleWords.controlNeeded;
  return values.active && controlsNothing(values) && heatRuleWords.controlTooHigh;
}

// Left at its default of 0, the control temperature would go unnoticed, so it starts blank.
const ASKED = inOwnUnit({
  ...STORED,
  fields: { ...limits, controlAboveC: { ...controlAboveC, blank: null }, rateWindowMin, maxGapMin },
  check: (values) => ({
    ...STORED.check(values),
    controlAboveC: controlProblem(values),
  }),
});
const PROCEDURE = {
  ...ASKED,
  asTyped: (record) =>
    ASKED.asTyped(
      record.controlAboveC || limitsRate(record) ? record : { ...record, controlAboveC: null },
    ),
};
const THICKNESS = { fields: { mm: quantity(words.thickness, 'mm') } };

function FromThickness({ onValues }) {
  const [mm, setMm] = useState('');
  const [error, setError] = useState();
  const apply = () => {
    const { payload, problems } = readForm(THICKNESS, { mm }, { decimalMark: deviceDecimalMark() });
    setError(problems.mm);
    if (!problems.mm) onValues(startingValues(payload.mm));
  };
  return (
    <Card>
      <Type variant="strong">{words.startingValues}</Type>
      <TextField
        label={words.thickness}
        unit="mm"
        inputMode="decimal"
        value={mm}
        onChangeText={setMm}
        onSubmitEditing={apply}
        error={error}
        hint={words.startingHelp}
        trailing={<Button compact variant="plain" title={words.fillIn} onPress={apply} />}
      />
    </Card>
  );
}

export const furnaceList = {
  title: words.lists.furnace,
  detail: (furnace) => calibrationOf(furnace)?.text,
  badge: (furnace) =>
    calibrationOf(furnace)?.overdue
      ? { label: words.calibrationOverdue, icon: 'warning', tone: 'danger' }
      : undefined,
};

export const procedureList = {
  title: words.lists.heatProcedure,
  detail: (procedure) =>
    `${choiceWords.cycle[procedure.cycle]} · ${soakRequiredBy(procedure, procedure.unit)}`,
  form: {
    entity: PROCEDURE,
    fields: plainFields(PROCEDURE),
    beforeSave: (payload) => storedValues(PROCEDURE, payload),
    fieldProps: (name, values, form) => ({
      ...unitProps(PROCEDURE, name, values, form),
      ...(name === 'cycle' && { optional: false }),
      ...(name === 'soakHighC' && !values.soakHighC && { hint: words.noTopHint }),
      ...(name === 'controlAboveC' &&
        limitsRate(values) && { optional: false, hint: words.controlHint }),
      ...(name === 'unit' && {
        after: (
          <FromThickness
            onValues={(found) => fillIn(form, PROCEDURE, { ...found, unit: values.unit })}
          />
        ),
      }),
    }),
  },
};
