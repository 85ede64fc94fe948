// A feature's gauge and the part's temperature, which go with each reading until they are changed.
import { useState } from 'react';
import { byName } from '../../components/form/showValue.js';
import {
  Button,
  ErrorNotice,
  Icon,
  openSheet,
  Row,
  TextField,
  Type,
} from '../../components/kit/index.js';
import { OnceSetupIsHere } from '../../components/OnceSetupIsHere.js';
import { dimension } from '../../domain/entities/dimension.js';
import { gaugeTitle, isOverdue } from '../../domain/entities/gauge.js';
import { readForm } from '../../domain/forms.js';
import { showNumber } from '../../domain/numbers.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { dayOf, showDay } from '../../utils/dates.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { shopNow } from '../../utils/shopClock.js';

export const overdueWarning = (gauge) =>
  gauge && isOverdue(gauge.dueOn, dayOf(shopNow()))
    ? words.overdue(showDay(gauge.dueOn))
    : undefined;

export const gaugeWarning = (gauge) =>
  gauge?.active === false ? words.retired(gaugeTitle(gauge)) : overdueWarning(gauge);

export const gaugeOptions = (gauges) =>
  [...gauges].sort(byName).map((gauge) => ({
    value: gauge.id,
    label: gaugeTitle(gauge),
    detail: gaugeWarning(gauge) ?? words.due(showDay(gauge.dueOn)),
    warns: Boolean(gaugeWarning(gauge)),
  }));

export const GaugesUnread = ({ error }) => <ErrorNotice title={words.gaugesUnread} error={error} />;

const NO_GAUGE = { value: null, label: words.noGauge };

function ConditionsSheet({ start, gauges, error, close }) {
  const [gaugeId, setGaugeId] = useState(start.gauge?.active ? start.gauge.id : null);
  const [typed, setTyped] = useState(showNumber(start.partTempC));
  const [tried, setTried] = useState(false);
  const { payload, problems } = readForm(
    dimension,
    { partTempC: typed },
    { decimalMark: deviceDecimalMark() },
  );
  const finish = () =>
    problems.partTempC ? setTried(true) : close({ gaugeId, partTempC: payload.partTempC });
  const option = ({ value: id, label: title, detail, warns }) => {
    const chosen = id === gaugeId;
    return (
      <Row
        key={String(id)}
        role="radio"
        aria-checked={chosen}
        label={title}
        title={title}
        detail={detail}
        leading={
          <Icon
            name={chosen ? 'radio-button-on' : 'radio-button-off'}
            size={26}
            tone={chosen ? 'primary' : 'muted'}
          />
        }
        trailing={warns && <Icon name="warning" tone="warning" />}
        chevron={false}
        onPress={() => setGaugeId(id)}
        style={{ paddingVertical: 0, minHeight: 48 }}
      />
    );
  };
  return (
    <>
      <TextField
        optional
        label={dimension.fields.partTempC.label}
        unit={dimension.fields.partTempC.unit}
        keyboardType="numbers-and-punctuation"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={finish}
        error={tried ? problems.partTempC : undefined}
      />
      {gauges.length > 0 && [...gaugeOptions(gauges), NO_GAUGE].map(option)}
      {error && <GaugesUnread error={error} />}
      {!error && gauges.length === 0 && (
        <OnceSetupIsHere>
          <Type tone="muted">{words.noGauges}</Type>
        </OnceSetupIsHere>
      )}
      <Button title={words.done} onPress={finish} />
    </>
  );
}

// The temperature is not remembered: tomorrow the part will have cooled.
export function useConditions({ gauges, gaugeFor, keepGauge, error }, feature) {
  const [partTempC, setPartTempC] = useState(null);
  const gauge = feature ? gaugeFor(feature) : null;
  const retired = gauge?.active === false;
  async function change() {
    const chosen = await openSheet({
      title: words.conditions,
      message: retired ? gaugeWarning(gauge) : feature.name,
      render: (close) => (
        <ConditionsSheet start={{ gauge, partTempC }} {...{ gauges, error, close }} />
      ),
    });
    if (!chosen) return;
    setPartTempC(chosen.partTempC);
    await keepGauge(feature, chosen.gaugeId);
  }
  return { gauge, retired, partTempC, change, keep: () => keepGauge(feature, gauge?.id) };
}
