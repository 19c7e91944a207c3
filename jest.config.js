const ESM_PACKAGES = ['@noble', '@scure', 'd3-.*', 'internmap', 'nanoevents', 'react-error-boundary'];
const NATIVE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'expo.*',
  '@expo.*',
  'lucide-react-native',
  'standard-navigation',
];
const NATIVE_TEST_PATTERNS = [
  '<rootDir>/src/**/*.test.tsx',
  '<rootDir>/{src/platform,test/boot}/**/*.test.ts',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/tools/geodata/node_modules/'],
  transformIgnorePatterns: [`/node_modules/(?!(${[...ESM_PACKAGES, ...NATIVE_PACKAGES].join('|')})/)`],
};

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TEST_PATTERNS,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/test/ui/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'engine',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev,bench,plugins,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/', '<rootDir>/test/boot/'],
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
