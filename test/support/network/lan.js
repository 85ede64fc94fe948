// A shop's network inside Linux namespaces that the test makes. It touches no real interface.
import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { IN_CHECKOUT } from '../serverProcess.js';

const PHONE = fileURLToPath(new URL('phoneProcess.js', import.meta.url));
const UNSHARE = ['unshare', '--user', '--map-root-user'];

const works = ([program, ...args]) => spawnSync(program, args).status === 0;

/** For a test's `skip` option. With REQUIRE_NAMESPACES set, such a test fails instead. */
export const noNamespaces =
  !process.env.REQUIRE_NAMESPACES &&
  !works([...UNSHARE, '--net', '--mount', 'ip', 'link', 'add', 'type', 'veth']) &&
  'needs Linux namespaces and iproute2';

/** `command` runs a program in the namespaces, which last until the test or its process ends. */
async function holdNamespaces(t, [program, ...args], kind) {
  const holder = spawn(program, [...args, kind, 'sh', '-c', 'echo; exec cat']);
  t.after(() => holder.stdin.end());
  await once(holder.stdout, 'data');
  const command = ['nsenter', `--target=${holder.pid}`, '--user', '--preserve-credentials', kind];
  const run = async (...words) =>
    (await promisify(execFile)(command[0], [...command.slice(1), ...words])).stdout;
  return { pid: holder.pid, command, run, server: [...command, ...IN_CHECKOUT] };
}

/** A machine that sees `folder` as an empty disk of this size, such as '8m'. */
export async function smallDisk(t, folder, size) {
  const machine = await holdNamespaces(t, UNSHARE, '--mount');
  await machine.run('mount', '-t', 'tmpfs', '-o', `size=${size}`, 'disk', folder);
  return machine;
}

/** `join(address)` adds a machine. Give its `server` to startServer as the command. */
export async function openLan(t) {
  const ip = (machine, words) => machine.run('ip', ...words.split(' '));
  const router = await holdNamespaces(t, UNSHARE, '--net');
  await ip(router, 'link add name wifi up type bridge mcast_snooping 0');

  async function join(address) {
    const machine = await holdNamespaces(t, [...router.command, 'unshare'], '--net');
    const port = `port${machine.pid}`;
    await ip(router, `link add name ${port} type veth peer name eth0 netns ${machine.pid}`);
    await ip(router, `link set ${port} master wifi up`);
    for (const link of ['lo', 'eth0']) await ip(machine, `link set ${link} up`);

    /** Null leaves it with no address, as when its lease has run out. */
    async function moveTo(next) {
      await ip(machine, 'address flush dev eth0');
      if (!next) return;
      await ip(machine, `address add ${next}/24 dev eth0`);
      await ip(machine, 'route add 224.0.0.0/4 dev eth0');
    }
    await moveTo(address);

    const ask = async (...words) =>
      JSON.parse(await machine.run(process.execPath, PHONE, ...words));
    return {
      ...machine,
      moveTo,
      addAddress: (another) => ip(machine, `address add ${another}/24 dev eth0`),
      /** The addresses that answer for a name by mDNS. */
      resolve: (name) => ask('resolve', name),
      recordsOf: (name) => ask('recordsOf', name),
      /** { status, headers, body } or { error }. A .local name is looked up by mDNS. */
      request: (url, options = {}) => ask('request', url, JSON.stringify(options)),
      listening: async () => (await machine.run('ss', '-Hltn')).match(/\S+:\d+/g)?.sort() ?? [],
    };
  }
  return { join };
}
