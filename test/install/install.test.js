// Both kinds of install, each in an empty folder, with a label scanned in Chromium against each.
// The git install takes the checkout's last commit.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { printWords } from '../../locales/print.js';
import { ROOT } from '../../scripts/shell.js';
import { VERSION } from '../../server/release.js';
import { launchOptions } from '../support/browser/chromium.js';
import { openPhone } from '../support/browser/phone.js';
import { openRealShop } from '../support/browser/realShop.js';
import { runCommand, scratchFolder } from '../support/serverProcess.js';

const NAME = 'welding-job-tracker';
const run = promisify(execFile);

// The checkout's SQLite stands in for the build that a shop downloads, to save compiling it thrice.
const prebuilds = scratchFolder();
before(async () => {
  const cwd = path.join(ROOT, 'node_modules', 'better-sqlite3');
  const { version } = JSON.parse(readFileSync(path.join(cwd, 'package.json')));
  const { versions, platform, arch } = process;
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  await run('tar', ['czf', path.join(prebuilds, name), 'build/Release/better_sqlite3.node'], {
    cwd,
  });
});

async function npm(cwd, ...words) {
  const args = [...words, '--no-audit', '--no-fund', '--prefer-offline'];
  const env = { ...process.env, npm_config_better_sqlite3_local_prebuilds: prebuilds };
  return (await run('npm', args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

// Each answers with the folder that holds the command, and the one that holds the packages.
const INSTALLS = {
  async 'npm pack'(folder) {
    const said = await npm(ROOT, 'pack', '--pack-destination', folder);
    const tarball = path.join(folder, said.trim().split('\n').at(-1));
    await npm(folder, 'install', '--global', '--prefix', folder, tarball);
    return ['bin', `lib/node_modules/${NAME}/node_modules`];
  },
  async 'a git address'(folder) {
    await npm(folder, 'init', '--yes');
    await npm(folder, 'install', `git+${pathToFileURL(path.resolve(ROOT))}`);
    return ['node_modules/.bin', 'node_modules'];
  },
};

async function scanLabel(t, command) {
  const shop = await openRealShop(command);
  t.after(shop.close);
  const browser = await chromium.launch(launchOptions());
  t.after(() => browser.close());
  const rig = { browser, shop, faults: [] };
  const job = await shop.addJob({ jobNumber: 'J-1001' });

  const desk = await openPhone(rig, 'supervisor', { at: `/labels?ids=${job.id}` });
  await desk.press(printWords.printOrSave);
  const label = (await desk.printed()).picture();
  const phone = await openPhone(rig, 'operator');
  await phone.showCamera(label);
  await phone.waitForURL(`**/job/${job.id}*`);
  await phone.control('J-1001', 'heading').waitFor();
  assert.deepEqual(rig.faults, []);
}

for (const [source, install] of Object.entries(INSTALLS)) {
  test(`installed from ${source}, the command serves the app and a label scans`, async (t) => {
    const folder = scratchFolder();
    const [commands, packages] = await install(folder);
    const command = [path.join(folder, commands, NAME)];
    assert.equal((await runCommand(['--version'], {}, command)).stdout, `${VERSION}\n`);
    const has = (name) => existsSync(path.join(folder, packages, name));
    assert.deepEqual(['fastify', 'expo', 'react-native'].filter(has), ['fastify']);
    const main = realpathSync(command[0]);
    assert.ok(!existsSync(path.join(main, '../../test')), 'test support is not shipped');
    await scanLabel(t, command);
  });
}
