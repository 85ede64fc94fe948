// SQLite folds no accents, so the phone keeps each job's words plainly in columns of its own.
// Whichever release writes a job's row leaves them empty, and the row is then filled in here.
import { plainly, searchTextOf } from '../../domain/jobSearch.js';
import { asList, EVERYTHING } from './connection.js';

const AT_A_TIME = 2000;

export async function fillSearchText(tx) {
  const jobs = await tx.all(
    `SELECT rowid AS place, jobNumber, partDescription, material, customer, customerRef,
       serialNumber, drawing FROM jobs WHERE searchNumber IS NULL LIMIT ${AT_A_TIME}`,
  );
  if (jobs.length === 0) return;
  await tx.run(
    `UPDATE jobs SET searchNumber = value ->> 1, searchText = value ->> 2
     FROM json_each(?) WHERE jobs.rowid = value ->> 0`,
    asList(jobs.map((job) => [job.place, plainly(job.jobNumber ?? ''), searchTextOf(job)])),
  );
  if (jobs.length === AT_A_TIME) await fillSearchText(tx);
}

export async function keepSearchText(tx) {
  if (tx.changed.has('job') || tx.changed.has(EVERYTHING)) await fillSearchText(tx);
}
