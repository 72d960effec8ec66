const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  'immer',
  'react-redux',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/benchmarks', '<rootDir>/dev'],
  // A global lookup is slow inside Jest's sandbox, and the chemistry makes millions of this one.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

/** Returns the project that renders every `.test.tsx` file as `platform`. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
    testMatch: ['**/*.test.tsx'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  projects: [
    { ...sharedOptions, displayName: 'node', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
