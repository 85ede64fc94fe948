// Metro and jest-expo share this preset.
module.exports = { presets: ['babel-preset-expo'] };
