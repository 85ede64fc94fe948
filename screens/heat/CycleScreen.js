// One cycle of a job: how it stands, its curve, its readings, and its record.
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { dequal } from 'dequal/lite';
import {
  Button,
  IconButton,
  Inline,
  LoadingState,
  Notice,
  Screen,
} from '../../components/kit/index.js';
import { openDossiers } from '../../components/DossierSheet.js';
import { HEAT_STAGE } from '../../domain/heat/loadRules.js';
import { drawingOf } from '../../domain/heat/outcome.js';
import { choiceWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { dossierWords } from '../../locales/print.js';
import { stageNames } from '../../locales/workflow.js';
import { refreshLoad } from '../../stores/fetching.js';
import { stagePath } from '../job/paths.js';
import { Curve } from './Curve.js';
import { editCycle, openPage, showMenu } from './cycleActions.js';
import { Details, Figures, Jobs, Readings, Thermocouples } from './CycleGroups.js';
import { CycleLoader } from './CycleLoader.js';
import { Standing } from './Standing.js';

// A closed job's readings stay on the server until someone looks at them.
function Fetching({ loadId }) {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) refreshLoad(loadId).catch(() => setFailed(true));
  }, [loadId, failed]);
  if (!failed) return <LoadingState />;
  const action = { title: words.retry, onPress: () => setFailed(false) };
  return (
    <Notice tone="warning" title={words.notHere} message={words.notHereHelp} action={action} />
  );
}

// Readings never change, so the curve stands while a round is sent and fetched back.
const basisOf = ({ load: { outcome, startAt, endAt, procedure, leftOut, unit }, batches }) => [
  { outcome, startAt, endAt, procedure, leftOut, unit },
  batches.map(({ id, struckReason }) => [id, Boolean(struckReason)]),
];
const isSameCurve = (before, after) => dequal(basisOf(before), basisOf(after));

const Trace = memo(function Trace({ load, batches }) {
  const drawn = useMemo(() => drawingOf(load, batches), [load, batches]);
  return (
    drawn.log.times.length > 0 && (
      <Curve drawn={drawn} procedure={load.procedure} unit={load.unit} />
    )
  );
}, isSameCurve);

function Footer({ cycle }) {
  if (cycle.entry.verdict !== 'running' || cycle.refusal) {
    const print = () =>
      openDossiers([cycle.job.id], { stage: HEAT_STAGE, entryId: cycle.entry.id });
    return <Button title={dossierWords.cycle} icon="print-outline" onPress={print} />;
  }
  if (!cycle.load) return <Button title={words.finish} onPress={() => editCycle(cycle)} />;
  return (
    <Inline stretch>
      <Button
        variant="secondary"
        title={words.finish}
        onPress={() => openPage(cycle, 'times?finish=1')}
        style={styles.narrow}
      />
      <Button title={words.round} onPress={() => openPage(cycle, 'round')} style={styles.wide} />
    </Inline>
  );
}

function Cycle({ cycle }) {
  const { job, entry, load, batches, complete, refusal } = cycle;
  const page = useRef(null);
  // A new verdict is at the top, and may follow from something done far below.
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [entry.verdict]);
  return (
    <Screen
      scrollRef={page}
      title={choiceWords.cycle[entry.cycle]}
      subtitle={[job.jobNumber, load?.furnace?.name].filter(Boolean).join(' · ')}
      backTo={stagePath(job.id, HEAT_STAGE)}
      actions={
        !refusal && (
          <IconButton
            icon="ellipsis-horizontal"
            label={words.more}
            onPress={() => showMenu(cycle)}
          />
        )
      }
      footer={<Footer cycle={cycle} />}
    >
      <Standing cycle={cycle} />
      {!complete && <Fetching loadId={entry.loadId} />}
      {load && complete && <Trace {...{ load, batches }} />}
      {load && (load.endAt || batches.length > 0) && <Figures load={load} />}
      {load && complete && <Readings cycle={cycle} />}
      {load && <Jobs cycle={cycle} />}
      {load && <Thermocouples cycle={cycle} />}
      <Details cycle={cycle} />
    </Screen>
  );
}

export const CycleScreen = () => (
  <CycleLoader title={stageNames[HEAT_STAGE]}>{(cycle) => <Cycle cycle={cycle} />}</CycleLoader>
);

const styles = StyleSheet.create({
  narrow: { flex: 1 },
  wide: { flex: 2 },
});
