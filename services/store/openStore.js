// One site's records on this phone. Screens read and save here, and never wait for the network.
import { entityNamed } from '../../domain/entities/index.js';
import { openClock } from './clock.js';
import { connect } from './connection.js';
import { withPlainFaults } from './faults.js';
import { migrateStore } from './migrations.js';
import { draftKeyOf, readValue, rememberedKeyOf, writeValue } from './keyValues.js';
import { dropFromReview } from './pending.js';
import { admit, discardFor, endAccess, sendFor } from './people.js';
import { createReader, watch } from './liveQueries.js';
import { applyAgain, discard } from './review.js';
import { createRightOfWay } from './rightOfWay.js';
import { saveChanges } from './saving.js';
import { fillSearchText, keepSearchText } from './searchText.js';
import { upgradeStore } from './upgrade.js';

export async function openStore(
  database,
  { newId, now: deviceNow = () => Date.now(), ticks = () => performance.now(), onDamage },
) {
  const sqlite = withPlainFaults(database, onDamage);
  await sqlite.execAsync('PRAGMA journal_mode = WAL');
  // A long insert would otherwise keep its undo log in a temporary file.
  await sqlite.execAsync('PRAGMA temp_store = MEMORY');
  // The default of 2 MB is less than the index that a large shop's search reads.
  await sqlite.execAsync('PRAGMA cache_size = -16000');
  // Without this, a row that REPLACE removes would stay in the counts of jobs.
  await sqlite.execAsync('PRAGMA recursive_triggers = ON');
  const connection = connect(sqlite, keepSearchText);
  const { read, write } = connection;
  await write(async (tx) => {
    await migrateStore(tx, sqlite);
    await upgradeStore(tx);
    await fillSearchText(tx);
  });
  const clock = await openClock(connection, deviceNow, ticks);
  const instant = () => new Date(clock.now()).toISOString();

  const reader = createReader(connection);
  const way = createRightOfWay();

  // A query's first run is a screen opening. Later ones may be the sync's own doing, as may
  // any run of a `patient` one.
  function watchFromNow(query, onResult, { patient = false } = {}) {
    if (patient) return watch(connection, query, onResult);
    let runs = 0;
    const run = (live) => (runs++ === 0 ? way.take(() => query(live)) : query(live));
    return watch(connection, run, onResult);
  }

  function stamp({ entity, op, payload, seen }, time) {
    const idOfNew = () => entityNamed(entity)?.idFor?.(payload) ?? newId();
    const id = op === 'create' && !payload.id ? { id: idOfNew() } : {};
    const at = new Date(time).toISOString();
    return { id: newId(), at, entity, op, payload: { ...payload, ...id }, seen };
  }

  // All or none. The form's draft goes in the same transaction, so a crash cannot save it twice.
  const saveAll = (author, changes, draftKey, onProgress) =>
    way.take(() =>
      write(async (tx) => {
        // A millisecond apart, since lists are ordered by time.
        const start = clock.now();
        const stamped = changes.map((change, n) => stamp(change, start + n));
        const records = await saveChanges(tx, author, stamped, onProgress);
        if (draftKey) await writeValue(tx, draftKeyOf(draftKey), null);
        return records;
      }),
    );

  return {
    ...reader,
    card: (where) => way.take(() => reader.card(where)),
    giveWay: way.give,
    connection,
    clock,
    now: clock.now,
    watch: watchFromNow,
    saveAll,
    save: async (author, change) => (await saveAll(author, [change], change.draftKey))[0],
    applyAgain: (author, changeId, edits) =>
      write((tx) => applyAgain(tx, author, { changeId, edits, newId, at: instant() })),
    discard: (changeId) => write((tx) => discard(tx, changeId)),
    discardAll: (changeIds) => write((tx) => dropFromReview(tx, changeIds)),
    admit: (userId) => write((tx) => admit(tx, userId)),
    async endAccess(userId) {
      if (!(await write((tx) => endAccess(tx, userId)))) return;
      // Deleted rows otherwise linger in the file. A full disk may forbid this, and that is no fault.
      await read(() => sqlite.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => {});
    },
    sendFor: (supervisor, authorId) => write((tx) => sendFor(tx, supervisor, authorId)),
    discardFor: (supervisor, authorId) => write((tx) => discardFor(tx, supervisor, authorId)),
    remember: (key, value) => write((tx) => writeValue(tx, rememberedKeyOf(key), value)),
    drafts: {
      get: (key) => read((tx) => readValue(tx, draftKeyOf(key))),
      set: (key, value) => write((tx) => writeValue(tx, draftKeyOf(key), value)),
      remove: (key) => write((tx) => writeValue(tx, draftKeyOf(key), null)),
    },
  };
}
