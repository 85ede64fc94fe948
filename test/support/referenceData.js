// The published tables and real logs in the folder that REFERENCE_DATA names.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function referencePath(...parts) {
  assert.ok(process.env.REFERENCE_DATA, 'Set REFERENCE_DATA to the folder of reference data');
  return path.join(process.env.REFERENCE_DATA, ...parts);
}

export const readReference = (...parts) => readFileSync(referencePath(...parts), 'utf8');
