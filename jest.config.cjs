// The screen tests run under the iOS preset. Android's repeats those of the core job, of every route,
// and of what differs: the tabs, the keyboard, the pickers, the back button and passkeys.
const FILES = { ios: '*', android: '{acceptance*,device,platforms,scanning,signIn}' };
const ES_MODULES = ['uuid', 'd3-', 'internmap'];
// renderRouter turns fake timers on. Clearing a fake immediate with the real function later stops
// Node's own, and jest never ends. Only hrtime is left to fake, since an empty list means all.
const REAL = `Date nextTick performance queueMicrotask requestAnimationFrame cancelAnimationFrame
  setImmediate clearImmediate setInterval clearInterval setTimeout clearTimeout`.split(/\s+/);

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...tools] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: [`<rootDir>/test/screens/${FILES[platform]}.test.js`],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...tools],
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    fakeTimers: { doNotFake: REAL },
    setupFilesAfterEnv: ['<rootDir>/test/support/screens/setup.js'],
  };
}

module.exports = {
  projects: Object.keys(FILES).map(project),
  // The first test of a cold run also pays for compiling the app.
  testTimeout: 180_000,
  // Each worker has a server beside it.
  maxWorkers: '75%',
  // A worker keeps much of each file's modules. Past a gigabyte it ends too slowly, and jest kills it.
  workerIdleMemoryLimit: '700MB',
};
