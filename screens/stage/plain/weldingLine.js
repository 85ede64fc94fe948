// The welding line stage: each run with its coil consumption, the job's totals, and what comes next.
import { StyleSheet } from 'react-native';
import { Button, Card, Figure, Inline } from '../../../components/kit/index.js';
import { LAST_LAYER } from '../../../domain/entities/weldLine.js';
import { wpsReading } from '../../../domain/entities/wpsReading.js';
import { lastRunOf } from '../../../domain/nextRun.js';
import { showField } from '../../../domain/numbers.js';
import { entryRefusal } from '../../../domain/rules/guards.js';
import { titleOf } from '../../../domain/title.js';
import { showConsumed, showDeposited } from '../../../domain/weldTotals.js';
import { fieldWords } from '../../../locales/fields.js';
import { weldWords } from '../../../locales/plainStages.js';
import { stageWords } from '../../../locales/stage.js';
import { AddFooter } from '../AddFooter.js';
import { isFlagged, openNewEntry, readEntries, tally } from '../basicPart.js';
import { WeldLineForm } from './WeldLineForm.js';

const LAPSED = { label: fieldWords.welderLapsed, tone: 'warning', icon: 'warning' };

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
        <Total label={fieldWords.consumed} amount={showConsumed(entries)} />
      </Inline>
    </Card>
  );
}

function describe(entry, { extra }) {
  const named = (list, id) => titleOf(list.find((record) => record.id === id) ?? {});
  const lines = [
    [named(extra.machine, entry.machineId), named(extra.welder, entry.welderId)],
    [
      weldWords.coil(
        showField(entry, 'coilStartKg'),
        showField(entry, 'coilEndKg'),
        showConsumed([entry]),
      ),
    ],
    [named(extra.consumable, entry.consumableId)],
    [named(extra.consumable, entry.fluxId)],
  ];
  return {
    title: `${weldWords.layer(entry.layer)} · ${entry.location}`,
    value: weldWords.kg(showField(entry, 'weightKg')),
    detail: lines
      .map((parts) => parts.filter(Boolean).join(' · '))
      .filter(Boolean)
      .join('\n'),
    badges: entry.welderLapsed ? [LAPSED] : [],
  };
}

function WhatNext({ view: { job, stage, stages, user, entries } }) {
  const { layer } = lastRunOf(user, entries);
  const lesser = { compact: true, variant: 'secondary', style: styles.next };
  const mayRead = !entryRefusal(user, wpsReading, { job, stage: stages[wpsReading.stage] });
  return (
    <Inline wrap>
      {mayRead && (
        <Button
          {...lesser}
          title={weldWords.readingOf(layer)}
          onPress={() => openNewEntry(job, wpsReading.stage, { layer })}
        />
      )}
      {layer < LAST_LAYER && (
        <Button
          {...lesser}
          title={weldWords.nextLayer}
          onPress={() => openNewEntry(job, stage.stage, { layer: layer + 1 })}
        />
      )}
    </Inline>
  );
}

function Footer(props) {
  const { entries, refusal, stage } = props.view;
  const goesOn = entries.length > 0 && !refusal && stage.state !== 'done';
  return (
    <>
      {goesOn && <WhatNext view={props.view} />}
      <AddFooter {...props} />
    </>
  );
}

export const weldingLinePart = {
  empty: { icon: 'flame-outline', message: weldWords.emptyHelp },
  load: async (store) => ({
    machine: await store.find('machine'),
    welder: await store.find('welder'),
    consumable: await store.find('consumable'),
  }),
  describe,
  Above,
  Footer,
  Form: WeldLineForm,
  async summary(store, { job, stage }) {
    const entries = await readEntries(store, job, stage);
    if (entries.length === 0) return null;
    const counted = tally(entries, stageWords.entries, weldWords.someLapsed);
    return {
      text: weldWords.summary(counted, showDeposited(entries)),
      tone: entries.some(isFlagged) ? 'warning' : undefined,
    };
  },
};

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '40%' },
  next: { flexGrow: 1 },
});
