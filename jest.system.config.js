module.exports = {
  ...require('./jest.node-project'),
  testMatch: ['<rootDir>/test/system/*.test.ts'],
  testTimeout: 600000,
};
