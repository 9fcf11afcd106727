process.env.TZ = 'Asia/Jakarta';

const UNTRANSPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@notifee|standard-navigation|cheap-ruler';

module.exports = {
  // With an empty cache, the first test of a platform also compiles React Native.
  testTimeout: 240_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTests.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.js' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES})`],
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-08T00:00:00Z') },
    clearMocks: true,
  })),
};
