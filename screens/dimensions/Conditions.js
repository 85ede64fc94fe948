// The gauge and the part's temperature, which go with every reading until they are changed.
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
import { useGauge } from '../../hooks/useGauge.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { dayOf, showDay } from '../../utils/dates.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { shopNow } from '../../utils/shopClock.js';

export const overdueWarning = (gauge) =>
  gauge && isOverdue(gauge.dueOn, dayOf(shopNow()))
    ? words.overdue(showDay(gauge.dueOn))
    : undefined;

export const GaugesUnread = ({ error }) => <ErrorNotice title={words.gaugesUnread} error={error} />;

function ConditionsSheet({ start, gauges, error, close }) {
  const [gaugeId, setGaugeId] = useState(start.gauge?.id ?? null);
  const [typed, setTyped] = useState(showNumber(start.partTempC));
  const [tried, setTried] = useState(false);
  const { payload, problems } = readForm(
    dimension,
    { partTempC: typed },
    { decimalMark: deviceDecimalMark() },
  );
  const finish = () =>
    problems.partTempC ? setTried(true) : close({ gaugeId, partTempC: payload.partTempC });
  const option = (gauge) => {
    const id = gauge?.id ?? null;
    const chosen = id === gaugeId;
    const title = gauge ? gaugeTitle(gauge) : words.noGauge;
    return (
      <Row
        key={String(id)}
        role="radio"
        aria-checked={chosen}
        label={title}
        title={title}
        detail={overdueWarning(gauge) ?? (gauge && words.due(showDay(gauge.dueOn)))}
        leading={
          <Icon
            name={chosen ? 'radio-button-on' : 'radio-button-off'}
            size={26}
            tone={chosen ? 'primary' : 'muted'}
          />
        }
        trailing={overdueWarning(gauge) && <Icon name="warning" tone="warning" />}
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
      {gauges.length > 0 && [...[...gauges].sort(byName), null].map(option)}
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
export function useConditions() {
  const { gauge, gauges, chooseGauge, loading, error } = useGauge();
  const [partTempC, setPartTempC] = useState(null);
  async function change() {
    const chosen = await openSheet({
      title: words.conditions,
      render: (close) => (
        <ConditionsSheet start={{ gauge, partTempC }} {...{ gauges, error, close }} />
      ),
    });
    if (!chosen) return;
    setPartTempC(chosen.partTempC);
    if (!error) await chooseGauge(chosen.gaugeId);
  }
  return { gauge, partTempC, loading, change };
}
