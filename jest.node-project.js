/** Jest settings for tests that run on plain Node, without React Native. */
module.exports = {
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        caller: { name: 'babel-jest', platform: 'web', isServer: true },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!cmu-pronouncing-dictionary|expo/virtual)',
    '/generated/',
  ],
};
