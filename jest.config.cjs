// Runs the screen tests twice, under the iOS and the Android preset.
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
    testMatch: ['<rootDir>/test/screens/**/*.test.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...tools],
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    fakeTimers: { doNotFake: REAL },
    setupFilesAfterEnv: ['<rootDir>/test/support/screens/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // The first test of a cold run also pays for compiling the app.
  testTimeout: 180_000,
  maxWorkers: 2,
  // A worker keeps much of each file's modules. Past a gigabyte it ends too slowly, and jest kills it.
  workerIdleMemoryLimit: '700MB',
};
