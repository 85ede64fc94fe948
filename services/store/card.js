// A job with its stages, in one statement: each costs several trips to the thread that holds SQLite.
import { STAGES } from '../../domain/stages.js';
import { layoutOf } from '../../domain/tables/rows.js';
import { STANDING } from './jobQuery.js';

/**
 * { job, stages, wpsCode, standing } by `id` or `jobKey`, or null. A sync that broke off can leave a job
 * without all of its stages, and that is no card yet.
 */
export async function readCard(tx, { id, jobKey }) {
  const [jobs, stages, wps] = ['job', 'stage', 'wps'].map(layoutOf);
  const cells = stages.columns.map((name) => `'${name}', "${name}"`);
  const [row] = await tx.all(
    `SELECT "${jobs.columns.join('","')}", ${STANDING},
       (SELECT json_group_array(json_object(${cells})) FROM stages WHERE jobId = jobs.id) AS held,
       (SELECT code FROM "${wps.table}" WHERE id = jobs.wpsId) AS wpsCode
     FROM jobs WHERE ${id ? 'id' : 'jobKey'} = ? LIMIT 1`,
    id ?? jobKey,
  );
  if (!row) return null;
  const { held, wpsCode, atStageSince, heldFor, waiting, ...job } = row;
  const found = JSON.parse(held).map(stages.toRecord);
  if (found.length < STAGES.length) return null;
  const named = STAGES.map((name) => [name, found.find(({ stage }) => stage === name)]);
  const standing = { atStageSince, heldFor };
  return { job: jobs.toRecord(job), stages: Object.fromEntries(named), wpsCode, standing };
}
