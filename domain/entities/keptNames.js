// A closed job's copy of the names that its records refer to. Read it through `readNames`.
import { keepNames } from '../jobNames.js';

export const keptNames = {
  name: 'keptNames',
  table: 'keptNames',
  belongsTo: 'job',
  whenJobCloses: keepNames,
};
