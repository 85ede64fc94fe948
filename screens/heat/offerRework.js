// Raises rework after a failed or aborted cycle, on whichever of its jobs need it.
import { useState } from 'react';
import { View } from 'react-native';
import { Button, openSheet, TickRow } from '../../components/kit/index.js';
import { HEAT_STAGE } from '../../domain/heat/loadRules.js';
import { findingsOfCycle } from '../../domain/heat/wording.js';
import { LIMITS } from '../../domain/limits.js';
import { fieldWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { attemptWithNote } from '../job/attemptWithNote.js';

function JobTicks({ jobs, close }) {
  const [spared, setSpared] = useState([]);
  const chosen = jobs.filter((job) => !spared.includes(job));
  return (
    <>
      <View>
        {jobs.map((job) => (
          <TickRow
            key={job.id}
            title={job.jobNumber}
            detail={job.partDescription}
            value={chosen.includes(job)}
            onChange={(on) =>
              setSpared(on ? spared.filter((each) => each !== job) : [...spared, job])
            }
          />
        ))}
      </View>
      <Button title={words.next} disabled={chosen.length === 0} onPress={() => close(chosen)} />
    </>
  );
}

/** `cycle.reworkable` are the load's active jobs whose heat treatment is not yet in rework. */
export async function offerRework(cycle) {
  const { entry, load, reworkable } = cycle;
  const isAlone = reworkable.length === 1 && reworkable[0].id === entry.jobId;
  const jobs = isAlone
    ? reworkable
    : await openSheet({
        title: words.reworkWhich,
        message: words.reworkShared,
        render: (close) => <JobTicks jobs={reworkable} close={close} />,
      });
  if (!jobs) return false;
  const found = findingsOfCycle(cycle).filter(({ isDeviation }) => isDeviation);
  return attemptWithNote({
    about: entry.id,
    title: words.raiseRework,
    message: isAlone ? undefined : jobs.map(({ jobNumber }) => jobNumber).join(', '),
    confirmLabel: words.raiseRework,
    label: fieldWords.reason,
    initial: load.abortReason || found.map(({ text }) => text).join('\n'),
    maxLength: LIMITS.remarks,
    danger: true,
    multiline: true,
    changesOf: (reason) =>
      jobs.map(({ id }) => ({
        entity: 'rework',
        op: 'create',
        payload: { jobId: id, stage: HEAT_STAGE, reason },
      })),
    success: words.reworkRaised(jobs.length),
  });
}
