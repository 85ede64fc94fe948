// Waits until the last page's SQLite worker has let go of its files. After a reload in mid-write
// it holds them for a second or two, and expo-sqlite never recovers from finding them taken.
const LONGEST_WAIT_MS = 10_000;
// The standard's name for a file that is held, and WebKit's.
const HELD = ['NoModificationAllowedError', 'InvalidStateError'];

// Only a worker can ask for a file. This one takes each in turn and gives it straight back.
const PROBE = `(async () => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const HELD = ${JSON.stringify(HELD)};
  const giveUpAt = performance.now() + ${LONGEST_WAIT_MS};
  const take = (file) => file.createSyncAccessHandle().catch(async (error) => {
    if (!HELD.includes(error.name) || performance.now() > giveUpAt) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return take(file);
  });
  for await (const file of folder.values()) (await take(file)).close();
})().catch(() => {}).then(() => postMessage(null))`;

let probed = null;

/** Never rejects: whatever else is wrong, opening the database reports. Later calls wait for nothing. */
export function filesFree() {
  return (probed ??= new Promise((resolve) => {
    const worker = new Worker(URL.createObjectURL(new Blob([PROBE], { type: 'text/javascript' })));
    worker.onmessage = worker.onerror = () => resolve(worker.terminate());
  }));
}
