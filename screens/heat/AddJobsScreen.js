// Puts more jobs in a furnace load, by scanning their cards one after another.
import { StyleSheet } from 'react-native';
import {
  askUntilDone,
  Badge,
  Button,
  goBack,
  Inline,
  Screen,
  showToast,
} from '../../components/kit/index.js';
import { Viewfinder } from '../../components/scanner/Viewfinder.js';
import { RADIUS } from '../../constants/measures.js';
import { HEAT_STAGE } from '../../domain/heat/loadRules.js';
import { LIMITS } from '../../domain/limits.js';
import { stageId } from '../../domain/stages.js';
import { useCamera } from '../../hooks/useCamera.js';
import { useStore } from '../../hooks/useShop.js';
import { fieldWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { findJob } from '../../stores/fetching.js';
import { addJob } from './addJob.js';
import { CycleLoader } from './CycleLoader.js';

function AddJobs({ cycle: { load, jobs, frame } }) {
  const camera = useCamera();
  const store = useStore();

  async function add(job) {
    // A card left in front of the camera is read again and again.
    if (await store.count('heatTreatment', { jobId: job.id, loadId: load.id }))
      return showToast(words.added(job.jobNumber));
    await addJob(job, await store.get('stage', stageId(job.id, HEAT_STAGE)), load);
  }

  async function typeNumber() {
    const question = {
      title: words.typeNumber,
      label: fieldWords.jobNumber,
      confirmLabel: words.add,
    };
    await askUntilDone({ ...question, maxLength: LIMITS.jobNumber }, async (number) => {
      await add(await findJob({ number }));
    });
  }

  const footer = (
    <Inline stretch>
      <Button
        variant="secondary"
        title={words.typeNumber}
        onPress={typeNumber}
        style={styles.wide}
      />
      <Button title={words.done} onPress={() => goBack(frame.backTo)} style={styles.narrow} />
    </Inline>
  );
  return (
    <Screen {...frame} scroll={false} footer={footer}>
      <Viewfinder camera={camera} onJob={add} hint={words.addJobsHelp} style={styles.camera} />
      <Inline wrap style={styles.jobs}>
        {jobs.map(({ id, jobNumber }) => (
          <Badge key={id} large icon="checkmark-circle" tone="success" label={jobNumber} />
        ))}
      </Inline>
    </Screen>
  );
}

export const AddJobsScreen = () => (
  <CycleLoader writes light title={words.addJobs}>
    {(cycle) => <AddJobs cycle={cycle} />}
  </CycleLoader>
);

const styles = StyleSheet.create({
  camera: { borderRadius: RADIUS.card, overflow: 'hidden' },
  jobs: { paddingBottom: 12 },
  narrow: { flex: 1 },
  wide: { flex: 2 },
});
