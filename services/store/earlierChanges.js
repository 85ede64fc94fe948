// Which unsent changes a new one builds on, and so must follow to the server.
import { dequal } from 'dequal/lite';
import { asList, IN_LIST } from './connection.js';

// By id, the server's row of each record that an action counts on. `writes` are not stored yet.
async function serverRows(tx, actions, writes) {
  if (actions.length === 0) return new Map();
  const covered = await tx.all(
    `SELECT recordId, copy FROM serverCopies WHERE recordId ${IN_LIST}`,
    asList(actions.map(({ row }) => row.recordId)),
  );
  return new Map([
    ...writes.map(({ id, before }) => [id, before]),
    ...covered.map(({ recordId, copy }) => [recordId, JSON.parse(copy)]),
  ]);
}

/**
 * For each of `decided`, the ids of the changes that made a record it uses, or raised a version
 * that it counts on: those in the queue, and those before it in the list.
 */
export async function earlierChanges(tx, decided, writes) {
  const [makers, raisers] = [new Map(), new Map()];
  const add = (map, key, id) => (map.get(key) ?? map.set(key, []).get(key)).push(id);
  function note(changeId, recordId, effect) {
    if (effect === 'created') add(makers, recordId, changeId);
    if (effect !== 'followed') add(raisers, recordId, changeId);
  }
  const all = (name) => asList(new Set(decided.flatMap((each) => [...each[name]])));
  const touched = `SELECT changeId, recordId, effect FROM touches WHERE recordId ${IN_LIST}`;
  const queued = await tx.all(
    `${touched} AND effect = 'created' UNION ${touched} AND effect != 'followed'`,
    all('used'),
    all('reliedOn'),
  );
  for (const { changeId, recordId, effect } of queued) note(changeId, recordId, effect);
  const actions = decided.filter(({ saw }) => saw);
  const onServer = await serverRows(tx, actions, writes);

  return decided.map(({ row: { recordId: target }, saw, used, reliedOn, touches }) => {
    // An action whose values are the server's own needs none of the unsent changes to its record.
    const isServers = ([name, value]) => dequal(onServer.get(target)?.[name] ?? null, value);
    const standsAlone = saw && Object.entries(saw).every(isServers);
    const earlier = new Set([
      ...[...used].flatMap((id) => makers.get(id) ?? []),
      ...[...reliedOn].flatMap((id) => (!(standsAlone && id === target) && raisers.get(id)) || []),
    ]);
    for (const [changeId, , , recordId, effect] of touches) note(changeId, recordId, effect);
    return earlier;
  });
}
