// The form of a weld line. `?layer=` starts that layer, in the same place as the last run.
import { useLocalSearchParams } from 'expo-router';
import { addToSetup } from '../../../components/form/addToSetup.js';
import { RecordForm } from '../../../components/form/RecordForm.js';
import { Notice } from '../../../components/kit/index.js';
import { OnceSetupIsHere } from '../../../components/OnceSetupIsHere.js';
import { machine, welder } from '../../../domain/entities/setup.js';
import { lastRunAt, lastRunOf, leftOnMachine, nextRun } from '../../../domain/nextRun.js';
import { showField } from '../../../domain/numbers.js';
import { hasLapsed } from '../../../domain/qualification.js';
import { showConsumed } from '../../../domain/weldTotals.js';
import { weldWords as words } from '../../../locales/plainStages.js';
import { dayOf, showDay } from '../../../utils/dates.js';
import { shopNow } from '../../../utils/shopClock.js';

// What is typed comes first. The rest is usually filled in already.
const FIELDS = [
  ['layer', 'weightKg'],
  'location',
  ['coilStartKg', 'coilEndKg'],
  'machineId',
  'welderId',
  'consumableId',
  'fluxId',
];

function MissingFromSetup({ view: { extra, user }, form }) {
  const missing = [machine, welder].filter(({ name }) => !extra[name].some(({ active }) => active));
  const notices = missing.map(({ name, label, writers }) => {
    const add = {
      title: words.addOne,
      label: words.addToSetup(label),
      onPress: () => addToSetup(name, (id) => form.setValue(`${name}Id`, id)),
    };
    return (
      <Notice
        key={name}
        tone="warning"
        title={words.noneInSetup(label)}
        {...(writers.includes(user.role) ? { action: add } : { message: words.askSupervisor })}
      />
    );
  });
  return missing.length > 0 && <OnceSetupIsHere>{notices}</OnceSetupIsHere>;
}

function consumption(values) {
  const { coilStartKg: start, coilEndKg: end } = values;
  if (typeof start !== 'number' || typeof end !== 'number' || end > start) return null;
  return { hint: words.used(showConsumed([values])) };
}

// A weight that was typed stays, even if a colleague has used the coil since. A heavier one is a new
// coil, which may be from another batch than the one that was carried over.
function otherCoil({ machineId, consumableId, coilStartKg }, entries) {
  const last = lastRunAt(machineId, entries);
  if (!last.id || !coilStartKg || coilStartKg === last.coilEndKg) return null;
  const isCarried = consumableId && consumableId === last.consumableId;
  if (isCarried && coilStartKg > last.coilEndKg) return { warning: words.newCoil };
  return { hint: words.leftAt(showField(last, 'coilEndKg')) };
}

function lapse({ welderId, loggedAt }, welders, entry) {
  const until =
    entry && welderId === entry.welderId
      ? entry.welderQualifiedUntil
      : welders.find(({ id }) => id === welderId)?.qualifiedUntil;
  const lapsed = hasLapsed(until, dayOf(loggedAt ?? shopNow()));
  return lapsed ? { warning: words.lapsedOn(showDay(until)) } : null;
}

export function WeldLineForm({ form, entry, view }) {
  const { user, entries, extra } = view;
  const layer = Number(useLocalSearchParams().layer) || undefined;
  const last = lastRunOf(user, entries);
  const props = {
    layer: () => last && !entry && { aside: words.lastLayer(last.layer) },
    weightKg: () => ({ autoFocus: Boolean(layer) }),
    coilStartKg: (values) => !entry && otherCoil(values, entries),
    coilEndKg: consumption,
    welderId: (values) => lapse(values, extra.welder, entry),
  };
  return (
    <RecordForm
      {...form}
      fields={entry ? [...FIELDS, 'loggedAt'] : FIELDS}
      initial={{ ...nextRun(user, entries, extra), layer, location: layer && last?.location }}
      follow={(values) => leftOnMachine(values, entries, extra)}
      fieldProps={(name, values) => props[name]?.(values)}
      above={(values, typed) => !entry && <MissingFromSetup view={view} form={typed} />}
    />
  );
}
