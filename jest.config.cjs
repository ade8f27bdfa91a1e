const UNCOMPILED = [
  ...[
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@gorhom',
    '@shopify/flash-list',
  ],
  ...['react-redux', '@reduxjs/toolkit', 'immer'],
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['app', 'components', 'hooks', 'services', 'store'].map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/components/testing/setup.ts'],
  // A list measures itself a frame after it is drawn, by when its test may have ended.
  fakeTimers: { enableGlobally: true },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // A file's first test also compiles the React Native modules that it touches.
  testTimeout: 60_000,
};
