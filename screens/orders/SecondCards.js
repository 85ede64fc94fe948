// On Profile: discards at once a whole order that was refused because its numbers are in use.
import { askToConfirm, Button, FieldMessage, Notice } from '../../components/kit/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { secondCardWords as words } from '../../locales/orders.js';
import { discardChanges } from '../../stores/saving.js';

const OFFICE_WORK = ['job', 'planFeature', 'jobStatus'];

/** `changes` are in review. A job with anything recorded on it is left to be decided by itself. */
export function SecondCards({ changes }) {
  const { attempt, error } = useAttempt();
  const worked = new Set(
    changes
      .filter(({ entity }) => !OFFICE_WORK.includes(entity))
      .map(({ payload }) => payload.jobId),
  );
  const isSecond = ({ op, code, recordId }) =>
    op === 'create' && code === 'duplicate_job_number' && !worked.has(recordId);
  const jobIds = new Set(changes.filter(isSecond).map(({ recordId }) => recordId));
  if (jobIds.size < 2) return null;
  async function discard() {
    const theirs = changes.filter(({ lane }) => jobIds.has(lane)).flatMap(({ ids }) => ids);
    if (await askToConfirm(words.question(jobIds.size))) await discardChanges(theirs);
  }
  return (
    <>
      <Notice tone="warning" title={words.title(jobIds.size)} message={words.help} />
      <FieldMessage error={error?.message} />
      <Button
        variant="danger"
        title={words.discard(jobIds.size)}
        onPress={() => attempt('discard', discard)}
      />
    </>
  );
}
