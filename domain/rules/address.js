// The parts of a payload that say which record a change is about.
import { z } from 'zod';
import { fieldWords as label } from '../../locales/fields.js';
import { field, idSchema, jobIdSchema, whole } from '../fields.js';

const MOST_DECIMALS = 40;

export const JOB_ID = { fields: { jobId: field('text', label.jobId, jobIdSchema) } };
export const VERSION = { fields: { version: whole(label.version, 0, 2 ** 31 - 1) } };
export const RECORD_ID = { fields: { id: field('text', label.id, idSchema) } };
// A job's id goes into its QR code, so it must be a uuid.
export const OWN_JOB_ID = { fields: { id: field('text', label.id, jobIdSchema) } };

export const decimalsSchema = z.int().min(1).max(MOST_DECIMALS);
