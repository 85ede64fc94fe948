// The welding line stage: each run with its coil consumption, and the job's totals.
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { RecordForm } from '../../../components/form/RecordForm.js';
import { ValueList } from '../../../components/form/ValueList.js';
import { Card, Figure, Inline, Notice } from '../../../components/kit/index.js';
import { OnceSetupIsHere } from '../../../components/OnceSetupIsHere.js';
import { machine, welder } from '../../../domain/entities/setup.js';
import { weldLine } from '../../../domain/entities/weldLine.js';
import { text } from '../../../domain/fields.js';
import { showField } from '../../../domain/numbers.js';
import { showConsumed, showDeposited } from '../../../domain/weldTotals.js';
import { weldWords } from '../../../locales/plainStages.js';
import { stageWords } from '../../../locales/stage.js';
import { readEntries } from '../basicPart.js';

// What is typed comes first. The machine and welder are usually filled in already.
const FIELDS = [
  ['layer', 'weightKg'],
  'location',
  ['coilStartKg', 'coilEndKg'],
  'machineId',
  'welderId',
];
const SHOWN_FIELDS = { ...weldLine.fields, consumed: text(weldLine.computed.consumedKg.label) };

const inUse = (records) => records.filter(({ active }) => active);

const Total = ({ label, amount }) => (
  <Figure label={label} style={styles.total}>
    {weldWords.kg(amount)}
  </Figure>
);

function Above({ view: { entries } }) {
  if (entries.length === 0) return null;
  return (
    <Card>
      <Inline wrap>
        <Total label={weldWords.deposited} amount={showDeposited(entries)} />
        <Total label={weldLine.computed.consumedKg.label} amount={showConsumed(entries)} />
      </Inline>
    </Card>
  );
}

function describe(entry, { extra }) {
  const named = (list, id) => list.find((record) => record.id === id)?.name;
  const crew = [named(extra.machine, entry.machineId), named(extra.welder, entry.welderId)];
  const coil = ['coilStartKg', 'coilEndKg'].map((name) => showField(entry, name));
  return {
    title: `${weldWords.layer(entry.layer)} · ${entry.location}`,
    value: weldWords.kg(showField(entry, 'weightKg')),
    detail: `${crew.filter(Boolean).join(' · ')}\n${weldWords.coil(...coil, showConsumed([entry]))}`,
  };
}

// The next run is usually the same welder at the same machine, on what is left of the coil.
function followingOn(last, extra) {
  const likely = (records, id) => {
    const usable = inUse(records);
    return usable.length === 1 ? usable[0].id : usable.find((record) => record.id === id)?.id;
  };
  return {
    machineId: likely(extra.machine, last?.machineId),
    welderId: likely(extra.welder, last?.welderId),
    coilStartKg: last?.coilEndKg || null,
    decimals: { coilStartKg: last?.decimals?.coilEndKg },
  };
}

function MissingFromSetup({ view: { extra, user } }) {
  const missing = [machine, welder].filter(({ name }) => inUse(extra[name]).length === 0);
  const notices = missing.map(({ name, label, writers }) => {
    const mayAdd = writers.includes(user.role);
    const add = {
      title: weldWords.addOne,
      label: weldWords.addToSetup(label),
      onPress: () => router.navigate(`/setup-list/${name}/new`),
    };
    return (
      <Notice
        key={name}
        tone="warning"
        title={weldWords.noneInSetup(label)}
        {...(mayAdd ? { action: add } : { message: weldWords.askSupervisor })}
      />
    );
  });
  return missing.length > 0 && <OnceSetupIsHere>{notices}</OnceSetupIsHere>;
}

function consumption(values) {
  const { coilStartKg: start, coilEndKg: end } = values;
  if (typeof start !== 'number' || typeof end !== 'number' || end > start) return null;
  return { hint: weldWords.used(showConsumed([values])) };
}

function Form({ form, entry, view }) {
  const last = view.entries.at(-1);
  const lastLayer = last && !entry && { aside: weldWords.lastLayer(last.layer) };
  return (
    <RecordForm
      {...form}
      fields={entry ? [...FIELDS, 'loggedAt'] : FIELDS}
      initial={followingOn(last, view.extra)}
      fieldProps={(name, values) => ({ layer: lastLayer, coilEndKg: consumption(values) })[name]}
      above={!entry && <MissingFromSetup view={view} />}
    />
  );
}

export const weldingLinePart = {
  empty: { icon: 'flame-outline', message: weldWords.emptyHelp },
  load: async (store) => ({
    machine: await store.find('machine'),
    welder: await store.find('welder'),
  }),
  describe,
  Above,
  Form,
  Details: ({ entry }) => (
    <ValueList
      fields={SHOWN_FIELDS}
      record={{ ...entry, consumed: weldWords.kg(showConsumed([entry])) }}
    />
  ),
  async summary(store, { job, stage }) {
    const entries = await readEntries(store, job, stage);
    if (entries.length === 0) return null;
    return { text: weldWords.summary(stageWords.entries(entries.length), showDeposited(entries)) };
  },
};

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '40%' },
});
