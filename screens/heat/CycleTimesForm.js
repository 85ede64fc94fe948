// Finishes a cycle, or corrects its times, set temperature and note.
import { useMemo, useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { RecordForm } from '../../components/form/RecordForm.js';
import { Notice } from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { outcomeOf } from '../../domain/heat/outcome.js';
import { setTempDoubt } from '../../domain/heat/slips.js';
import { findingsOfCycle } from '../../domain/heat/wording.js';
import { heatWords as words } from '../../locales/heat.js';
import { thisMinute } from './clockCheck.js';
import { CycleLoader } from './CycleLoader.js';
import { inOwnUnit, storedValues, unitProps } from './inUnit.js';
import { verdictLook } from './looks.js';
import { Findings } from './Standing.js';

const LOAD = entityNamed('heatLoad');
const { unit, setTempC, startAt, endAt, note } = LOAD.fields;

function described(finishing, procedure) {
  const end = { ...endAt, optional: !finishing };
  return inOwnUnit({
    name: LOAD.name,
    fields: finishing
      ? { startAt, endAt: end, note }
      : { startAt, endAt: end, unit, setTempC, note },
    check: (values) => ({ endAt: LOAD.check(values).endAt }),
    unlikely: finishing ? undefined : (typed) => setTempDoubt(typed, procedure),
  });
}

function Forecast({ cycle, endAt: end }) {
  const { load, batches } = cycle;
  const outcome = useMemo(() => outcomeOf({ ...load, endAt: end }, batches), [load, batches, end]);
  const { label, icon, tone } = verdictLook(outcome.verdict);
  return (
    <Notice {...{ icon, tone }} title={words.finishHelp(label)}>
      <Findings findings={findingsOfCycle({ ...cycle, load: { ...load, outcome } })} />
    </Notice>
  );
}

function Times({ cycle, finishing }) {
  const { load } = cycle;
  const [entity] = useState(() => described(finishing, load.procedure));
  return (
    <RecordForm
      {...cycle.frame}
      entity={entity}
      record={load}
      proposed={finishing ? { endAt: load.endAt ?? thisMinute() } : undefined}
      fields={finishing ? ['endAt', 'note'] : Object.keys(entity.fields)}
      fieldProps={(name, values, form) => unitProps(entity, name, values, form)}
      below={(values) =>
        finishing && values.endAt && <Forecast cycle={cycle} endAt={values.endAt} />
      }
      submitLabel={finishing ? words.finishTitle : undefined}
      beforeSave={async (payload) =>
        (await cycle.mayChange()) && {
          ...storedValues(entity, payload),
          ...(!payload.endAt && { abortReason: '' }),
        }
      }
    />
  );
}

export function CycleTimesForm() {
  const finishing = Boolean(useLocalSearchParams().finish);
  return (
    <CycleLoader writes title={finishing ? words.finishTitle : words.editTimes}>
      {(cycle) => <Times {...{ cycle, finishing }} />}
    </CycleLoader>
  );
}
