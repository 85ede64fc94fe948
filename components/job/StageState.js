// A stage's state as a badge, and the look that the timeline shares with it.
import { stageStateNames } from '../../locales/workflow.js';
import { Badge } from '../kit/index.js';

export const STATE_LOOKS = {
  pending: { tone: 'neutral', icon: 'ellipse-outline' },
  in_progress: { tone: 'primary', icon: 'time' },
  done: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};

export const StageState = ({ state, large }) => (
  <Badge large={large} label={stageStateNames[state]} {...STATE_LOOKS[state]} />
);
