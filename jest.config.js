const nodeProject = require('./jest.node-project');

/** `*.test.tsx` and the device services run on the iOS and Android presets. */
function createPlatformProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/lib/services/device/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...nodeProject.moduleNameMapper,
      // These select the source files that Metro uses, in which Babel can mark the worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@gorhom|')),
    ],
    globalSetup: '<rootDir>/test/support/compile-styles.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-platform.js'],
  };
}

module.exports = {
  testTimeout: 120000,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/system/', '/src/lib/services/device/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
