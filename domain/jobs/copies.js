// Copies of a job card, with their numbers counted on.
import { copyWords as words } from '../../locales/orders.js';
import { job as jobCard } from '../entities/job.js';
import { whole } from '../fields.js';
import { jobKeyOf } from '../jobNumber.js';
import { LIMITS } from '../limits.js';
import { addingFeatures } from './plans.js';
import { requireFewFeatures } from './selection.js';

const LOOKED_UP = 500;
const { jobNumber, serialNumber, customerRef, dueDate } = jobCard.fields;

/** What a copy does not simply take from its job. A copy is another part, with a serial of its own. */
export const jobCopies = {
  name: 'jobCopies',
  fields: {
    count: whole(words.count, 1, LIMITS.jobsAtOnce),
    ...{ jobNumber, serialNumber, customerRef, dueDate },
  },
  check: (values) => ({
    serialNumber: values.count > 1 && /^\D+$/.test(values.serialNumber ?? '') && words.noFigures,
  }),
};

/** The last figures go up by `steps` and keep their zeros. A year after a slash is left alone. */
export function countedOn(number, steps) {
  if (steps === 0) return number;
  const counted = /^(.*?)(\d+)(\D*\/20\d\d\D*)$/.exec(number) ?? /^(.*?)(\d+)(\D*)$/.exec(number);
  if (!counted) return `${number}-${steps + 1}`;
  const [, before, figures, after] = counted;
  return before + String(BigInt(figures) + BigInt(steps)).padStart(figures.length, '0') + after;
}

/** `count` numbers that no job has, counting on from `first`. */
export async function freeNumbers(reader, first, count) {
  const free = [];
  for (let start = 0; free.length < count; start += LOOKED_UP) {
    const numbers = Array.from({ length: LOOKED_UP }, (_, n) => countedOn(first, start + n));
    const where = { jobKey: numbers.map(jobKeyOf) };
    // An old job has years of numbers after it, and counting them is quicker than reading them.
    if ((await reader.count('job', where)) >= LOOKED_UP) continue;
    const taken = new Set((await reader.find('job', where)).map(({ jobKey }) => jobKey));
    free.push(...numbers.filter((number) => !taken.has(jobKeyOf(number))));
  }
  return free.slice(0, count);
}

/** The changes that make a copy for each of `numbers`. `values` are those of `jobCopies`. */
export function copying({ job, plan, wps }, numbers, values, newId) {
  requireFewFeatures(plan.length * numbers.length);
  const { partDescription, material, customer, drawing } = job;
  return numbers.flatMap((number, n) => {
    const payload = {
      ...{ id: newId(), jobNumber: number, partDescription, material, customer, drawing },
      ...{ customerRef: values.customerRef, dueDate: values.dueDate },
      serialNumber: values.serialNumber && countedOn(values.serialNumber, n),
      wpsId: wps?.active ? wps.id : null,
    };
    return [{ entity: 'job', op: 'create', payload }, ...addingFeatures(payload.id, plan)];
  });
}
