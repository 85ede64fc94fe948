// How far a long save has come. `share` is that of useLongSave.
import { ProgressBar } from '../../components/kit/index.js';
import { listWords } from '../../locales/orders.js';

export const SaveProgress = ({ share }) =>
  share > 0 && <ProgressBar label={listWords.saving} fraction={share} />;
