// A thread that copies an SQLite file and checks the copy, which takes many seconds in a large shop.
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

async function copyPages({ from, to }) {
  const source = new Database(from, { readonly: true, fileMustExist: true });
  try {
    // An open read pins one moment. Otherwise every write would start the copy again.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to);
  } finally {
    source.close();
  }
}

function sealAndCheck(file) {
  const copy = new Database(file);
  try {
    copy.pragma('journal_mode = DELETE');
    return copy.pragma('integrity_check(1)', { simple: true }) === 'ok';
  } finally {
    copy.close();
  }
}

try {
  await copyPages(workerData);
  parentPort.postMessage({ sound: sealAndCheck(workerData.to) });
} catch ({ message, code }) {
  // SQLite's errors lose their message on the way between threads.
  parentPort.postMessage({ failure: { message, code } });
}
