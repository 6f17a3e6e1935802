const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'phosphor-react-native',
  'standard-navigation',
];

/** Code that imports React Native runs once under each phone preset. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/src/{design,features,services}/**/*.test.{ts,tsx}',
      '<rootDir>/src/__tests__/*.test.tsx',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneMocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{src/text,src/cards,src/store,src/utilities,plugins,scripts}/**/*.test.ts',
      ],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
