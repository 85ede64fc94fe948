// The order in which records are listed, on the phone and over HTTP.
import { inStageOrder } from './stages.js';

const compare = (a, b) => (a < b ? -1 : Number(a > b));
const oldestFirst = (a, b) => compare(a.createdAt ?? '', b.createdAt ?? '') || compare(a.id, b.id);

const ORDERS = {
  stage: inStageOrder,
  historyEvent: (a, b) => a.position - b.position,
  setupEvent: (a, b) => compare(a.at, b.at) || a.version - b.version || compare(a.id, b.id),
};

export const inOrder = (entity, records) => records.sort(ORDERS[entity] ?? oldestFirst);
