const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');

// Metro prefers a package's `react-native` field, and so do these tests.
module.exports = (path, options) =>
  resolveWithPreset(path, { ...options, mainFields: ['react-native', 'main'] });
