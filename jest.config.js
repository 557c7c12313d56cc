const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, which Jest 29 must transform. */
const ES_MODULE_PACKAGES = ['supercluster', 'kdbush', 'd3-', 'internmap'].join('|');

function createNativeProject(platform) {
  return {
    displayName: platform,
    rootDir: 'frontend',
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupStorage.ts', '<rootDir>/test/setupNative.ts'],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

// `*.test.ts` files run in plain Node. `*.test.tsx` files run under both phone presets.
module.exports = {
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/frontend', '<rootDir>/tools'],
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/frontend/test/setupStorage.ts'],
      transform: { '\\.m?[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
