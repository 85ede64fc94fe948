// Records the soak, and any rates and spread, as read from a recorder's paper chart.
import { RecordForm } from '../../components/form/RecordForm.js';
import { entityNamed } from '../../domain/entities/index.js';
import { chartFigures } from '../../domain/heat/batchShapes.js';
import { batchInto } from '../../domain/heat/changes.js';
import { bandOf } from '../../domain/heat/comparison.js';
import { heatWords as words } from '../../locales/heat.js';
import { recordWords } from '../../locales/heatRecord.js';
import { CycleLoader } from './CycleLoader.js';
import { inOwnUnit, storedValues, unitProps } from './inUnit.js';

const CHART = inOwnUnit({
  name: 'paperChart',
  fields: { unit: entityNamed('heatBatch').fields.unit, ...chartFigures.fields },
});
const LIMITED_BY = {
  heatRateCH: 'maxHeatRateCH',
  coolRateCH: 'maxCoolRateCH',
  spreadC: 'maxSpreadC',
};

function changesOf(typed) {
  const { loadId, unit, decimals, ...chart } = storedValues(CHART, typed);
  return [batchInto(loadId, { kind: 'chart', unit, chart })];
}

function Chart({ cycle: { load, frame, mayChange } }) {
  const { procedure } = load;
  const applies = (name) => name !== 'spreadC' || load.outcome.thermocoupleCount !== 1;
  const limited = Object.keys(LIMITED_BY).filter(
    (name) => procedure[LIMITED_BY[name]] && applies(name),
  );
  const asideOf = (name, unit) =>
    ({ soakTempC: bandOf(procedure, unit), soakMin: recordWords.minutes(procedure.soakMin) })[name];
  return (
    <RecordForm
      {...{ ...frame, changesOf }}
      entity={CHART}
      fixed={{ loadId: load.id }}
      initial={{ unit: load.unit }}
      fields={[
        'number',
        'unit',
        'soakTempC',
        'soakMin',
        ...(procedure.soakHighC ? ['peakC'] : []),
        ...limited,
      ]}
      fieldProps={(name, values, form) => ({
        ...unitProps(CHART, name, values, form),
        aside: asideOf(name, values.unit),
        hint: limited.includes(name) ? words.chartHint : undefined,
      })}
      beforeSave={mayChange}
    />
  );
}

export const PaperChartForm = () => (
  <CycleLoader writes title={words.paper}>
    {(cycle) => <Chart cycle={cycle} />}
  </CycleLoader>
);
