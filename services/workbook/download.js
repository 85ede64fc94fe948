// Fetches the workbook in pieces. Axios would hold a large shop's whole in a phone's memory.
import { fetch } from 'expo/fetch';
import { ownZone } from '../../domain/workbook.js';
import { workbookProblems } from '../../locales/workbook.js';
import { bodyOf, Unreachable } from '../api/client.js';
import { openFile } from './file';

const ASK_EVERY_MS = 1000;
// A connection that is cut without a word would otherwise wait for ever.
const SILENCE_MS = 60_000;
// A zip file's last 22 bytes begin with this.
const [END_MARK, END_BYTES] = ['80,75,5,6', 22];

async function request({ serverUrl, headers }, { from, to }, signal) {
  const query = new URLSearchParams({ from, to, zone: ownZone() });
  const reply = await fetch(`${serverUrl}/export.xlsx?${query}`, { headers, signal }).catch(() => {
    throw new Unreachable();
  });
  if (!reply.ok) bodyOf({ status: reply.status, data: await reply.json().catch(() => null) });
  const [, name] = /filename="([\w-]+\.xlsx)"/.exec(reply.headers.get('content-disposition')) ?? [];
  if (!name) throw new Unreachable();
  return { name, reader: reply.body.getReader() };
}

// A proxy may pass on a broken download as a finished one, so only the file's own end is trusted.
async function copy(reader, write) {
  let tail = [];
  for (;;) {
    const { value } = await reader.read().catch(() => ({}));
    if (!value) break;
    write(value);
    tail = [...tail, ...value.subarray(-END_BYTES)].slice(-END_BYTES);
  }
  if (tail.slice(0, 4).join() !== END_MARK) throw new Error(workbookProblems.brokeOff);
}

/**
 * `span` is { from, to }, with '' for an open end. Aborting `stop` ends the download. Answers
 * `{ name, bytes, handOver() }`, where the last saves the file or offers to share it.
 */
export async function downloadWorkbook(api, span, { stop, onProgress }) {
  const got = { bytes: 0, fraction: 0 };
  let [quietMs, asking, file] = [0, false, null];
  const watch = setInterval(async () => {
    onProgress({ ...got });
    quietMs += ASK_EVERY_MS;
    if (quietMs > SILENCE_MS) stop.abort();
    if (asking) return;
    asking = true;
    // With several server processes, the one that answers may know nothing of it.
    const { fraction } = await api.get('/export/progress').catch(() => ({}));
    [got.fraction, asking] = [fraction ?? got.fraction, false];
  }, ASK_EVERY_MS);
  try {
    const { name, reader } = await api.signed((server) => request(server, span, stop.signal));
    file = openFile(name);
    await copy(reader, (piece) => {
      file.write(piece);
      [got.bytes, quietMs] = [got.bytes + piece.length, 0];
    });
    return { name, bytes: got.bytes, handOver: file.finish() };
  } catch (error) {
    stop.abort();
    file?.discard();
    throw error;
  } finally {
    clearInterval(watch);
  }
}
