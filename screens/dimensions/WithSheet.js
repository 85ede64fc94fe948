// Loads the job's measuring sheet for the screen inside.
import { useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { LockedScreen } from '../../components/kit/index.js';
import { readSheets, STAGE_OF_PHASE } from '../../domain/dimensions/sheet.js';
import { entryRefusal } from '../../domain/rules/guards.js';
import { useUser } from '../../hooks/useShop.js';
import { JobLoader } from '../job/JobLoader.js';
import { stagePath } from '../job/paths.js';

function Guarded({ title, writes, Body, ...parts }) {
  const { job, stage } = parts;
  const user = useUser();
  const refusal = writes && entryRefusal(user, writes, parts);
  // Judged once: if a colleague approves meanwhile, what was typed stays on screen.
  const [refusedAtFirst] = useState(refusal);
  const header = { title, subtitle: job.jobNumber, backTo: stagePath(job.id, stage.stage) };
  if (refusedAtFirst) return <LockedScreen {...header} message={refusedAtFirst.message} />;
  return <Body {...parts} {...{ header, refusal }} />;
}

/** `writes` is an entity that the user must be allowed to write. */
export function WithSheet(props) {
  const params = useLocalSearchParams();
  const phase = params.phase === 'post' ? 'post' : 'pre';
  return (
    <JobLoader
      title={props.title}
      read={(store, { job }) => readSheets(store, job.id, phase)}
      deps={[phase]}
    >
      {(card) => (
        <Guarded {...props} {...card} params={params} stage={card.stages[STAGE_OF_PHASE[phase]]} />
      )}
    </JobLoader>
  );
}
