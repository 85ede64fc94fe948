// The shipped server, holding the demo's shop, with the longest names on one job.
import { stockShop } from '../../../scripts/demo/shop.js';
import { withDatabase } from '../../../server/database/open.js';
import { readSettings } from '../../../server/settings.js';
import { openRealShop } from './realShop.js';

const LONG_NAMES = {
  jobNumber: 'WO-2027-000481-REPAIR-B',
  partDescription: 'Continuous caster foot roll with bearing housings, segment 4, drive side',
  material: 'X20CrMoV12-1, quenched and tempered',
  customerRef: 'Northern Integrated Steelworks PO 4500048210/0030',
};

/**
 * As openRealShop, with `jobs`: for each demo job's number, its id and that of its heat treatment.
 * A data folder in `place` keeps what it holds, and gains the demo's jobs if it lacks them.
 */
export async function openDemoShop(place, command) {
  const shop = await openRealShop(command, place);
  const rows = await withDatabase(readSettings({ DATA_DIR: shop.dataDir }), async (db) => {
    const demoJobs = db
      .selectFrom('jobs')
      .leftJoin('heatTreatments', 'heatTreatments.jobId', 'jobs.id')
      .innerJoin('users', 'users.id', 'jobs.createdBy')
      .where('users.email', '=', 'supervisor@demo.test')
      .select(['jobs.jobNumber', 'jobs.id', 'jobs.version', 'heatTreatments.id as cycleId']);
    if (!(await demoJobs.executeTakeFirst())) {
      await stockShop(db, (await db.selectFrom('sites').select('id').executeTakeFirst())?.id);
    }
    return demoJobs.execute();
  });
  const jobs = Object.fromEntries(rows.map((row) => [row.jobNumber, row]));
  const sessions = {};
  const as = (who) => (sessions[who] ??= shop.signIn(`${who}@demo.test`));
  jobs['J-1008'] ??= jobs[LONG_NAMES.jobNumber];
  const { id, version, jobNumber } = jobs['J-1008'];
  if (jobNumber !== LONG_NAMES.jobNumber) {
    await (await as('supervisor')).put(`/jobs/${id}`, { version, ...LONG_NAMES });
  }
  return { ...shop, jobs, as, signIn: (email) => as(email.split('@')[0]) };
}
