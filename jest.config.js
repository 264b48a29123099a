const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  clearMocks: true,
};

function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
    // lucide-react-native ships .mjs files, which the preset's transform pattern omits.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // On a cold cache, the first `renderRouter` call of a worker transpiles the whole app.
  testTimeout: 240_000,
  // The default leaves one core idle, which doubles the run time on a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: [
        '<rootDir>/src/{logic,storage,store,theme}/**/*.test.ts',
        '<rootDir>/{dev,scripts,plugins}/**/*.test.ts',
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
