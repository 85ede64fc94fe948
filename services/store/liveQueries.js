// What screens read. It reports each topic that it touches, so a live query knows when to run again.
import { inOrder } from '../../domain/order.js';
import { readCard } from './card.js';
import { EVERYTHING } from './connection.js';
import { JOB_ENTITIES, knowing, readJobEntries } from './jobEntries.js';
import { countJobs, countWaiting, listJobs, readJobList } from './jobList.js';
import { readValue, rememberedKeyOf } from './keyValues.js';
import { QUEUE_TOPIC } from './pending.js';
import { tableReader, topicOf } from './tables.js';
import { countBlocked, countUnsent, readJobMark, readMarks, readUnsent } from './unsent.js';
import { readPenetrantBatches, readUsedOn } from './usedOn.js';

export function createReader(connection, onTopic = () => {}) {
  function ask(topic, question) {
    onTopic(topic);
    return connection.read(question);
  }
  function askOfJobs(question) {
    ['stage', 'heatTreatment'].forEach((topic) => onTopic(topic));
    return ask('job', question);
  }
  const listTopic = (entity, where) =>
    topicOf(entity, typeof where?.jobId === 'string' && where.jobId);

  const reader = {
    get: (entity, id) => ask(id, (tx) => tableReader(tx).get(entity, id)),
    find: (entity, where, options) =>
      ask(listTopic(entity, where), async (tx) =>
        inOrder(entity, await tableReader(tx).find(entity, where, options)),
      ),
    count: (entity, where) =>
      ask(listTopic(entity, where), (tx) => tableReader(tx).count(entity, where)),
    card(where) {
      [topicOf('stage', where.id), 'wps'].forEach((topic) => onTopic(topic));
      return ask(where.id ?? 'job', (tx) => readCard(tx, where));
    },
    /** A reader that has the job's plan and entries at hand, for a query that wants them all. */
    async withEntriesOf(id) {
      JOB_ENTITIES.forEach((entity) => onTopic(topicOf(entity, id)));
      return knowing(reader, id, await ask(id, (tx) => readJobEntries(tx, id)));
    },
    listJobs: (filters) => askOfJobs((tx) => listJobs(tx, filters)),
    countJobs: (filters) => askOfJobs((tx) => countJobs(tx, filters)),
    countWaiting: () => askOfJobs(countWaiting),
    jobList: (filters) => askOfJobs((tx) => readJobList(tx, filters)),
    usedOn: (asked) => ask('job', (tx) => readUsedOn(tx, asked)),
    penetrantBatches: () => ask('dpReport', readPenetrantBatches),
    unsent: () => ask(QUEUE_TOPIC, readUnsent),
    marks: () => ask(QUEUE_TOPIC, readMarks),
    jobMark: (jobId) => ask(QUEUE_TOPIC, (tx) => readJobMark(tx, jobId)),
    countUnsent: (userId) => ask(QUEUE_TOPIC, (tx) => countUnsent(tx, userId)),
    countBlocked: (userId, present) => ask(QUEUE_TOPIC, (tx) => countBlocked(tx, userId, present)),
    recall: (key) => ask(rememberedKeyOf(key), (tx) => readValue(tx, rememberedKeyOf(key))),
  };
  return reader;
}

// Runs `query` now and after each commit that concerns it. Answers a function that stops it.
export function watch(connection, query, onResult) {
  let topics = new Set();
  let running = false;
  let stale = false;
  let stopped = false;

  async function run() {
    stale = true;
    if (running) return;
    running = true;
    while (stale && !stopped) {
      stale = false;
      topics = new Set();
      let result;
      try {
        result = { data: await query(createReader(connection, (topic) => topics.add(topic))) };
      } catch (error) {
        result = { error };
      }
      if (!stopped) onResult(result);
    }
    running = false;
  }

  const unlisten = connection.listen((changed) => {
    if (changed.has(EVERYTHING) || [...topics].some((topic) => changed.has(topic))) run();
  });
  run();
  return () => {
    stopped = true;
    unlisten();
  };
}
