// Keeps the server's name announced by mDNS, so that phones find it with no DNS server to set up.
import { Worker } from 'node:worker_threads';
import { dequal } from 'dequal';
import { networkWords as words } from '../../locales/network.js';

const RETRY_AFTER = 30_000;

export function createAnnouncer() {
  let current = null;
  let problem = null;

  function start(wanted) {
    const thread = new Worker(new URL('responder.js', import.meta.url), { workerData: wanted });
    const run = { wanted, thread, retryAt: Infinity };
    thread.on('message', (news) => {
      problem = news === 'nameTaken' ? words.nameTaken(wanted.name) : null;
    });
    thread.on('error', (error) => (problem = words.notAnnounced(error.message)));
    thread.on('exit', () => (run.retryAt = performance.now() + RETRY_AFTER));
    return run;
  }

  return {
    problem: () => problem,

    /** `wanted` is { name, port, addresses }, or null for silence. Call it again every so often. */
    async follow(wanted) {
      if (dequal(wanted, current?.wanted) && performance.now() < current.retryAt) return;
      await current?.thread.terminate();
      current = wanted && start(wanted);
      if (!wanted) problem = null;
    },
  };
}
