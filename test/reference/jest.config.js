module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/reference/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
};
