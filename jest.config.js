// West of UTC and with clock changes, where mistakes about days show.
process.env.TZ = 'America/Chicago';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // These packages are published only as ES modules or as source.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|standard-navigation|country-to-currency|@exodus|saxen|@shopify|@formatjs))',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(build|dist)/'],
  // Looking a global up inside Jest's sandbox is slow, and the arithmetic does little else.
  sandboxInjectedGlobals: [
    'Array',
    'BigInt',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Symbol',
    'parseFloat',
  ],
};

const transformFor = (caller) => ({
  '\\.[jt]sx?$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'], caller }],
  '\\.po$': '<rootDir>/testing/compileCatalogue.js',
});

const phone = (platform, names) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`**/${names}.phone.test.ts?(x)`],
  transform: transformFor({ name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true }),
  // Metro takes the sheet from its source too. Its compiled form captures all of React Native in its worklets.
  moduleNameMapper: { ...shared.moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/phoneSetup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      transform: transformFor(),
      setupFilesAfterEnv: ['<rootDir>/testing/englishSetup.ts'],
    },
    phone('ios', '*'),
    // Only what differs between the two phones is run on both.
    phone('android', '{device,files,settings}'),
  ],
};
