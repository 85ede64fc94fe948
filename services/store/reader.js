// What screens read. It reports each topic that it touches, so a live query knows when to run again.
import { inOrder } from '../../domain/order.js';
import { readCard } from './card.js';
import { EVERYTHING } from './connection.js';
import { countJobs, listJobs, readJobList } from './jobList.js';
import { readNote, rememberedNote } from './notes.js';
import { QUEUE_TOPIC, countUnsent, readJobMark, readMarks, readUnsent } from './pending.js';
import { phoneBooks, topicOf } from './tables.js';

export function createReader(connection, onTopic = () => {}) {
  function ask(topic, question) {
    onTopic(topic);
    return connection.read(question);
  }
  function askWithFurnace(question) {
    onTopic('heatTreatment');
    return ask('job', question);
  }
  const listTopic = (entity, where) =>
    topicOf(entity, typeof where?.jobId === 'string' && where.jobId);

  return {
    get: (entity, id) => ask(id, (tx) => phoneBooks(tx).get(entity, id)),
    find: (entity, where, options) =>
      ask(listTopic(entity, where), async (tx) =>
        inOrder(entity, await phoneBooks(tx).find(entity, where, options)),
      ),
    count: (entity, where) =>
      ask(listTopic(entity, where), (tx) => phoneBooks(tx).count(entity, where)),
    card(where) {
      [topicOf('stage', where.id), 'wps'].forEach((topic) => onTopic(topic));
      return ask(where.id ?? 'job', (tx) => readCard(tx, where));
    },
    listJobs(filters) {
      if (filters?.running) onTopic('heatTreatment');
      return ask('job', (tx) => listJobs(tx, filters));
    },
    countJobs: (filters) => askWithFurnace((tx) => countJobs(tx, filters)),
    jobList: (filters) => askWithFurnace((tx) => readJobList(tx, filters)),
    unsent: () => ask(QUEUE_TOPIC, readUnsent),
    marks: () => ask(QUEUE_TOPIC, readMarks),
    jobMark: (jobId) => ask(QUEUE_TOPIC, (tx) => readJobMark(tx, jobId)),
    countUnsent: (userId) => ask(QUEUE_TOPIC, (tx) => countUnsent(tx, userId)),
    recall: (key) => ask(rememberedNote(key), (tx) => readNote(tx, rememberedNote(key))),
  };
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
