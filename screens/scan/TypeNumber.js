// "Type job number", for a card whose codes cannot be read.
import { router } from 'expo-router';
import { Screen } from '../../components/kit/index.js';
import { scanWords as words } from '../../locales/scan.js';
import { jobPath } from '../job/paths.js';
import { NumberEntry } from './NumberEntry.js';

// The job takes this screen's place, so that one Back returns to the camera.
const open = (job) => router.replace(jobPath(job.id));

export function TypeNumber() {
  return (
    <Screen title={words.typeNumber}>
      <NumberEntry label={words.jobNumber} autoFocus onJob={open} />
    </Screen>
  );
}
