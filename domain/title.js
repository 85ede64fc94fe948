// What people call a Setup record or a job.
import { titleWords } from '../locales/fields.js';

export const titleOf = ({ name, batchNumber, code, jobNumber }) =>
  batchNumber ? titleWords.batch(name, batchNumber) : (name ?? code ?? jobNumber ?? '');
