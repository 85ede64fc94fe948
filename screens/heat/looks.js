// A cycle's verdict or phase as a word, an icon and a tone, and the addresses of its screens.
import { heatWords } from '../../locales/heat.js';
import { verdictWords } from '../../locales/heatVerdict.js';
import { jobPath } from '../job/paths.js';

const VERDICTS = {
  pass: { icon: 'checkmark-circle', tone: 'success' },
  fail: { icon: 'close-circle', tone: 'danger' },
  unverified: { icon: 'help-circle', tone: 'warning' },
  aborted: { icon: 'stop-circle', tone: 'danger' },
  unfinished: { icon: 'remove-circle', tone: 'neutral' },
  running: { icon: 'flame', tone: 'primary' },
};
const PHASES = {
  waiting: { icon: 'time', tone: 'primary' },
  heating: { icon: 'trending-up', tone: 'primary' },
  soaking: { icon: 'flame', tone: 'primary' },
  interrupted: { icon: 'warning', tone: 'warning' },
  too_hot: { icon: 'warning', tone: 'danger' },
  soaked: { icon: 'checkmark-circle', tone: 'success' },
  cooling: { icon: 'trending-down', tone: 'primary' },
};

export const verdictLook = (verdict) => ({
  label: verdictWords.verdicts[verdict],
  ...VERDICTS[verdict],
});

export function phaseLook({ entry, load }) {
  const phase = entry.verdict === 'running' && load?.outcome.progress?.phase;
  return phase ? { label: heatWords.phases[phase], ...PHASES[phase] } : null;
}

export const startPath = (jobId) => `${jobPath(jobId)}/heat/start`;

export const cyclePath = ({ jobId, id }, page) =>
  `${jobPath(jobId)}/heat/${id}${page ? `/${page}` : ''}`;
