// Metro and jest-expo share this preset.
module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself, and jest cannot.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
