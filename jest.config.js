const nodeProject = require('./jest.node-project');

/** `*.test.tsx` and the device services run on the iOS and Android presets. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/lib/services/device/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...nodeProject.moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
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
