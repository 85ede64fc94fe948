// Runs the screen tests twice, under the iOS and the Android preset.
const ES_MODULES = ['uuid', 'd3-', 'internmap'];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...tools] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/test/screens/**/*.test.js'],
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...tools],
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/support/screens/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // The first test of a cold run also pays for compiling the app.
  testTimeout: 180_000,
  maxWorkers: 2,
};
