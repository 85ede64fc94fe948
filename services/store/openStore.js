// One site's records on this phone. Screens read and save here, and never wait for the network.
import { connect } from './connection.js';
import { forgetOldChanges } from './inbox.js';
import { migrateStore } from './migrations.js';
import { draftKeyOf, readValue, rememberedKeyOf, writeValue } from './keyValues.js';
import { dropFromReview } from './pending.js';
import { createReader, watch } from './liveQueries.js';
import { applyAgain } from './review.js';
import { createRightOfWay } from './rightOfWay.js';
import { saveChange } from './saving.js';

export async function openStore(sqlite, { newId, now = Date.now }) {
  await sqlite.execAsync('PRAGMA journal_mode = WAL');
  // A long insert would otherwise keep its undo log in a temporary file.
  await sqlite.execAsync('PRAGMA temp_store = MEMORY');
  // The default of 2 MB is less than the index that a large shop's search reads.
  await sqlite.execAsync('PRAGMA cache_size = -16000');
  // Without this, a row that REPLACE removes would stay in the counts of jobs.
  await sqlite.execAsync('PRAGMA recursive_triggers = ON');
  const connection = connect(sqlite);
  const { read, write } = connection;
  await write(async (tx) => {
    await migrateStore(sqlite);
    await forgetOldChanges(tx, now());
  });

  const reader = createReader(connection);
  const way = createRightOfWay();

  // A query's first run is a screen opening. Later ones may be the sync's own doing.
  function watchFromNow(query, onResult) {
    let runs = 0;
    const run = (live) => (runs++ === 0 ? way.take(() => query(live)) : query(live));
    return watch(connection, run, onResult);
  }

  function stamp({ entity, op, payload, seen }) {
    const id = op === 'create' && !payload.id ? { id: newId() } : {};
    const at = new Date(now()).toISOString();
    return { id: newId(), at, entity, op, payload: { ...payload, ...id }, seen };
  }

  // All or none. The form's draft goes in the same transaction, so a crash cannot save it twice.
  const saveAll = (author, changes, draftKey) =>
    way.take(() =>
      write(async (tx) => {
        const records = [];
        for (const change of changes) records.push(await saveChange(tx, author, stamp(change)));
        if (draftKey) await writeValue(tx, draftKeyOf(draftKey), null);
        return records;
      }),
    );

  return {
    ...reader,
    card: (where) => way.take(() => reader.card(where)),
    giveWay: way.give,
    connection,
    now,
    watch: watchFromNow,
    saveAll,
    save: async (author, change) => (await saveAll(author, [change], change.draftKey))[0],
    applyAgain: (author, changeId, edits) =>
      write((tx) => applyAgain(tx, author, { changeId, edits, newId })),
    discard: (changeId) => write((tx) => dropFromReview(tx, [changeId])),
    remember: (key, value) => write((tx) => writeValue(tx, rememberedKeyOf(key), value)),
    drafts: {
      get: (key) => read((tx) => readValue(tx, draftKeyOf(key))),
      set: (key, value) => write((tx) => writeValue(tx, draftKeyOf(key), value)),
      remove: (key) => write((tx) => writeValue(tx, draftKeyOf(key), null)),
    },
  };
}
