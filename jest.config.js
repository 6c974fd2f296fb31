const REACT_NATIVE_TESTS = [
  '<rootDir>/test/**/*.test.tsx',
  '<rootDir>/test/(adapters|theme)/**/*.test.ts',
];

module.exports = {
  // A cold Babel cache, CanvasKit and Chromium each take seconds on a busy machine.
  testTimeout: 180_000,
  // WebAssembly memory is only returned when its worker process exits. A larger worker can also
  // take longer to exit than Jest waits, which Jest reports as a leak.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(adapters|theme)/'],
    },
    {
      displayName: 'react-native',
      testMatch: REACT_NATIVE_TESTS,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/consoleGuard.ts'],
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|standard-navigation))',
      ],
    },
  ],
};
