// On Job Detail: the way to copy a job, for those who may make one.
import { router } from 'expo-router';
import { Button } from '../../components/kit/index.js';
import { job as jobCard } from '../../domain/entities/job.js';
import { useUser } from '../../hooks/useShop.js';
import { copyWords } from '../../locales/orders.js';
import { copyPath } from './paths.js';

export function CopyButton({ job, ...look }) {
  if (!jobCard.writers.includes(useUser().role)) return null;
  const open = () => router.navigate(copyPath(job.id));
  return <Button {...look} icon="copy-outline" title={copyWords.copy} onPress={open} />;
}
