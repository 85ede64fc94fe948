// The routes for jobs, entries and Setup. Every write is a thin door to one handler.
import { v7 } from 'uuid';
import { z } from 'zod';
import { readCursor } from '../../domain/cursor.js';
import { ENTITIES, entityNamed, opsOf } from '../../domain/entities/index.js';
import { idSchema, jobIdSchema, textSchema } from '../../domain/fields.js';
import { jobKeyOf } from '../../domain/jobNumber.js';
import { LIMITS } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { stageDecision } from '../../domain/rules/approval.js';
import { noJob } from '../../domain/rules/guards.js';
import { readyMark } from '../../domain/rules/readyMark.js';
import { statusMove } from '../../domain/rules/statusMove.js';
import { TABLE_STEP } from '../../domain/tables/index.js';
import { ruleWords } from '../../locales/workflow.js';
import {
  appliedAnswer,
  batchAnswer,
  pageAnswer,
  recordAnswer,
  setupAnswer,
  wholeJobAnswer,
} from './answers.js';
import { COPY_MARK } from './copyPages.js';
import { appliedAmong } from './outcomes.js';
import {
  freshnessOf,
  inSnapshot,
  readPage,
  readSetup,
  readWholeJobs,
  readWholeLoad,
} from './pages.js';
import {
  anyObject,
  appliedBody,
  batchBody,
  changeId,
  describedBody,
  newest,
  since,
} from './schemas.js';
import { createTablePager } from './tablePages.js';
import { createWriter } from './writer.js';

const METHODS = { create: 'POST', update: 'PUT', delete: 'DELETE' };
const VERBS = { create: 'Add', update: 'Edit', delete: 'Delete' };
const reason = textSchema().optional().describe('Needed where a failure would be lost');

// Anything that is not a uuid names no job.
function jobIdIn(text) {
  const { data } = jobIdSchema.safeParse(text);
  if (!data) throw noJob();
  return data;
}

function placeOf(entity) {
  if (entity.name === 'job') return { tag: 'Jobs', list: '/jobs', key: 'id' };
  if (entity.belongsTo === 'job') {
    return { tag: 'Entries', list: `/jobs/:id/${entity.route}`, key: 'entryId' };
  }
  const list = `${entity.setup ? '/setup' : ''}/${entity.route}`;
  return { tag: entity.setup ? 'Setup' : 'Entries', list, key: 'id' };
}

function addressIn({ id, entryId }, { name, belongsTo }) {
  if (belongsTo === 'job') return { jobId: jobIdIn(id), ...(entryId && { id: entryId }) };
  return id && { id: name === 'job' ? jobIdIn(id) : id };
}

function addWriteRoutes(app, write) {
  const addRoute = ({ method, url, entity, op, address, ...schema }) =>
    app.route({
      method,
      url,
      schema,
      validatorCompiler: () => (value) => ({ value }),
      async handler(request, reply) {
        const givenKey = request.headers['idempotency-key'];
        const key = changeId.safeParse(givenKey ?? v7());
        if (!key.success) throw new Refusal(422, 'invalid', ruleWords.badKey);
        const { version } = request.query;
        const payload = {
          ...(version && { version: Number(version) }),
          ...(op === 'delete' && { reason: request.query.reason }),
          ...anyObject.safeParse(request.body).data,
          ...address(request.params),
        };
        const { results } = await write({
          user: request.user,
          changes: [{ id: key.data, entity, op, payload }],
          unrepeatable: !givenKey,
        });
        const [{ id, status, record, ...refusal }] = results;
        return reply.code(status).send(record ?? refusal);
      },
    });

  for (const entity of [...ENTITIES.values()].filter(({ writers }) => writers)) {
    const { tag, list, key } = placeOf(entity);
    for (const op of opsOf(entity)) {
      addRoute({
        method: METHODS[op],
        url: op === 'create' ? list : `${list}/:${key}`,
        entity: entity.name,
        op,
        address: (params) => addressIn(params, entity),
        tags: [tag],
        summary: `${VERBS[op]}: ${entity.label}`,
        ...(op === 'delete'
          ? { querystring: z.object({ version: z.int(), ...(entity.beforeDelete && { reason }) }) }
          : { body: describedBody(entity, op), answer: recordAnswer(entity.name) }),
      });
    }
  }
  addRoute({
    method: 'POST',
    url: '/jobs/:id/status',
    entity: 'jobStatus',
    op: 'update',
    address: ({ id }) => ({ jobId: jobIdIn(id) }),
    tags: ['Jobs'],
    summary: "Change a job's status",
    body: describedBody(statusMove),
    answer: recordAnswer('job'),
  });
  addRoute({
    method: 'PUT',
    url: '/jobs/:id/stages/:stage',
    entity: 'stage',
    op: 'update',
    address: ({ id, stage }) => ({ jobId: jobIdIn(id), stage }),
    tags: ['Jobs'],
    summary: 'Approve, reject or reopen a stage',
    body: describedBody(stageDecision, undefined, ['stage']),
    answer: recordAnswer('stage'),
  });
  addRoute({
    method: 'PUT',
    url: '/jobs/:id/stages/:stage/ready',
    entity: 'readyMark',
    op: 'update',
    address: ({ id, stage }) => ({ jobId: jobIdIn(id), stage }),
    tags: ['Jobs'],
    summary: 'Mark a stage ready for inspection, or take the mark back',
    body: describedBody(readyMark, undefined, ['stage']),
    answer: recordAnswer('stage'),
  });
}

// Before the schema, which would read every item of an oversized batch.
async function refuseLongBatch({ body }) {
  if (body?.changes?.length > LIMITS.changesPerBatch) {
    throw new Refusal(413, 'too_large', ruleWords.tooManyChanges(LIMITS.changesPerBatch));
  }
}

const withoutRecord = ({ record, ...result }) => result;

export async function recordRoutes(app) {
  const write = createWriter(app.db, app.now);
  const about = () => ({ step: TABLE_STEP, now: new Date(app.now()).toISOString() });
  addWriteRoutes(app, write);

  const batch = {
    tags: ['Sync'],
    summary: 'Send queued changes',
    body: batchBody,
    answer: batchAnswer,
  };
  app.post(
    '/changes',
    { schema: batch, preValidation: refuseLongBatch },
    async ({ user, body }) => {
      const { changes, brief, step } = body;
      if (step > TABLE_STEP) throw new Refusal(426, 'server_behind', ruleWords.serverBehind);
      const answer = await write({
        user,
        changes,
        brief,
        since: body.since && readCursor(body.since),
      });
      if (brief) answer.results = answer.results.map(withoutRecord);
      return { ...answer, ...about() };
    },
  );

  const applied = {
    tags: ['Sync'],
    summary: 'Which of these changes have been applied',
    body: appliedBody,
    answer: appliedAnswer,
  };
  app.post('/changes/applied', { schema: applied }, ({ user: { siteId }, body }) =>
    inSnapshot(app.db, siteId, async (reader, site, trx) => ({
      applied: await appliedAmong(trx, siteId, body.ids),
      ...(await freshnessOf(trx, siteId, site, body.newest)),
    })),
  );

  const freshness = z.object({ newest });
  const querystring = freshness.extend({
    since: since.optional(),
    number: textSchema().optional(),
    form: z.literal('tables').optional().describe('Answer with `tables` in place of the lists'),
    copy: z
      .string()
      .regex(COPY_MARK)
      .optional()
      .describe('With `form`: everything, open jobs first. "start", then the last answer’s `copy`'),
  });
  const summary = 'What changed since a cursor, or the job with a number';
  const page = { tags: ['Sync'], summary, querystring, answer: pageAnswer };
  const answerInTables = createTablePager(app.db, about);
  app.get('/jobs', { schema: page }, async (request, reply) => {
    const { user, query } = request;
    if (query.number !== undefined) {
      return readWholeJobs(app.db, user.siteId, { jobKey: jobKeyOf(query.number) }, query.newest);
    }
    if (query.form) return answerInTables(request, reply);
    return { ...(await readPage(app.db, user.siteId, query)), ...about(), user };
  });

  const wholeJob = {
    tags: ['Jobs'],
    summary: 'A job with its stages, history and entries',
    querystring: freshness,
    answer: wholeJobAnswer,
  };
  app.get('/jobs/:id', { schema: wholeJob }, async ({ user, params, query }) => {
    const where = { id: jobIdIn(params.id) };
    const { jobs, ...fresh } = await readWholeJobs(app.db, user.siteId, where, query.newest);
    if (jobs.length === 0) throw noJob();
    return { ...jobs[0], ...fresh };
  });

  const wholeLoad = {
    tags: ['Entries'],
    summary: 'A furnace cycle with all of its readings',
    params: z.object({ id: idSchema }),
    querystring: freshness,
  };
  app.get('/heat-loads/:id', { schema: wholeLoad }, async ({ user, params, query }) => {
    const answer = await readWholeLoad(app.db, user.siteId, params.id, query.newest);
    if (answer.heatLoads.length > 0) return answer;
    throw new Refusal(404, 'gone', ruleWords.gone(entityNamed('heatLoad').label));
  });

  const setup = { tags: ['Setup'], summary: 'Every Setup list', answer: setupAnswer };
  app.get('/setup', { schema: setup }, ({ user }) => readSetup(app.db, user.siteId));
}
