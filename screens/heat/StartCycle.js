// Starts a furnace cycle for a job, now or backdated, or puts the job in one that is running.
import { useMemo } from 'react';
import { router } from 'expo-router';
import { RecordForm } from '../../components/form/RecordForm.js';
import { EmptyState, LockedScreen, Screen } from '../../components/kit/index.js';
import { OnceSetupIsHere } from '../../components/OnceSetupIsHere.js';
import { entityNamed } from '../../domain/entities/index.js';
import { reference, whole } from '../../domain/fields.js';
import { startOfCycle } from '../../domain/heat/changes.js';
import { soakRequiredBy } from '../../domain/heat/comparison.js';
import { HEAT_STAGE } from '../../domain/heat/loadRules.js';
import { usualSetTemp } from '../../domain/heat/procedure.js';
import { setTempDoubt } from '../../domain/heat/slips.js';
import { LIMITS } from '../../domain/limits.js';
import { useUser } from '../../hooks/useShop.js';
import { heatWords as words } from '../../locales/heat.js';
import { heatLabels, heatNames } from '../../locales/heatFields.js';
import { calibrationOf } from '../../services/heat/furnaceState.js';
import { newId } from '../../stores/saving.js';
import { JobLoader } from '../job/JobLoader.js';
import { stagePath } from '../job/paths.js';
import { mayReopen } from '../stage/stageActions.js';
import { thisMinute } from './clockCheck.js';
import { heatRefusal } from './CycleLoader.js';
import { fillIn, inOwnUnit, storedValues, unitProps } from './inUnit.js';
import { cyclePath } from './looks.js';
import { mayUseFurnace, RunningLoads } from './RunningLoads.js';

const { unit, setTempC, startAt } = entityNamed('heatLoad').fields;
const START = inOwnUnit({
  name: 'heatLoad',
  fields: {
    procedureId: reference(heatLabels.procedure, 'heatProcedure'),
    furnaceId: reference(heatNames.furnace, 'furnace', { optional: true }),
    startAt,
    count: whole(words.count, 1, LIMITS.cycleChannels),
    ...{ unit, setTempC },
  },
});

const valuesUnder = (procedure) => ({
  procedureId: procedure.id,
  unit: procedure.unit,
  setTempC: usualSetTemp(procedure),
});

async function read(store) {
  const entries = await store.find('heatTreatment', { verdict: 'running' });
  const loads = await store.find('heatLoad', { endAt: null });
  return {
    procedures: await store.find('heatProcedure', { active: true }),
    furnaces: await store.find('furnace', { active: true }),
    running: loads
      .map((load) => ({ load, entries: entries.filter(({ loadId }) => loadId === load.id) }))
      .reverse(),
  };
}

function Start({ job, stages, procedures, furnaces, running }) {
  const user = useUser();
  const entity = useMemo(() => {
    const chosen = ({ procedureId }) => procedures.find(({ id }) => id === procedureId);
    return { ...START, unlikely: (typed) => setTempDoubt(typed, chosen(typed)) };
  }, [procedures]);
  const stage = stages[HEAT_STAGE];
  const frame = {
    title: words.start,
    subtitle: job.jobNumber,
    backTo: stagePath(job.id, HEAT_STAGE),
  };
  const refusal = heatRefusal(user, job);
  if (refusal) return <LockedScreen {...frame} message={refusal.message} />;
  if (procedures.length === 0) {
    const add = {
      title: words.addProcedure,
      onPress: () => router.navigate('/setup-list/heatProcedure/new'),
    };
    return (
      <Screen {...frame}>
        <OnceSetupIsHere>
          <EmptyState
            icon="thermometer-outline"
            title={words.noProcedures}
            message={words.noProceduresHelp}
            action={user.role === 'supervisor' ? add : undefined}
          />
        </OnceSetupIsHere>
      </Screen>
    );
  }
  const procedureWith = (id) => procedures.find((procedure) => procedure.id === id);

  function fieldProps(name, values, form) {
    if (name === 'procedureId') {
      const chosen = procedureWith(values.procedureId);
      const onChange = (id, added) => fillIn(form, START, valuesUnder(added ?? procedureWith(id)));
      return { onChange, hint: chosen && soakRequiredBy(chosen, values.unit) };
    }
    if (name !== 'furnaceId') return unitProps(START, name, values, form);
    const calibration = calibrationOf(
      furnaces.find(({ id }) => id === values.furnaceId),
      values.startAt,
    );
    return calibration?.overdue
      ? { warning: calibration.text }
      : { hint: values.furnaceId ? calibration?.text : words.furnaceHint };
  }

  function changesOf({ count, jobId, ...typed }) {
    const procedure = procedureWith(typed.procedureId);
    if (!procedure) throw new Error(words.procedureGone);
    const thermocouples = Array.from({ length: count }, (_, index) => `TC${index + 1}`);
    return startOfCycle({ ...storedValues(START, typed), id: newId(), thermocouples }, procedure, [
      jobId,
    ]);
  }

  return (
    <RecordForm
      {...{ ...frame, fieldProps, changesOf }}
      entity={entity}
      fixed={{ jobId: job.id }}
      initial={{
        count: 2,
        startAt: thisMinute(),
        furnaceId: furnaces.length === 1 ? furnaces[0].id : null,
        ...(procedures.length === 1 && valuesUnder(procedures[0])),
      }}
      below={<RunningLoads {...{ job, stage, running }} />}
      submitLabel={words.begin}
      beforeSave={async ({ furnaceId }) =>
        (await mayUseFurnace(furnaceId, { job, stage, running })) && mayReopen(stage)
      }
      onSaved={(entry) => router.replace(cyclePath(entry))}
    />
  );
}

export const StartCycle = () => (
  <JobLoader title={words.start} read={read}>
    {(card) => <Start {...card} />}
  </JobLoader>
);
