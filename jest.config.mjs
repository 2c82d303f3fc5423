const ES_MODULE_PACKAGES = [
  'd3-random',
  '@exodus/bytes',
  'geodesy',
  'saxen',
  '@noble/hashes',
  '@scure/base',
  'p-limit',
  'tinyqueue',
  'yocto-queue',
];

const UNCOMPILED_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@maplibre',
  '@shopify/flash-list',
  'lucide-react-native',
  'mingo',
  'sonner-native',
];

function ignoreAllPackagesExcept(packages) {
  return [`/node_modules/(?!(${packages.join('|')}))`];
}

/** Screens and native adapters run once under each of jest-expo's phone presets. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/src/adapters/native/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // The preset does not transform .mjs files, so Jest takes the CommonJS build.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: {
      // The preset leaves import() to Metro, and Jest cannot run it natively.
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
    transformIgnorePatterns: ignoreAllPackagesExcept([
      ...UNCOMPILED_NATIVE_PACKAGES,
      ...ES_MODULE_PACKAGES,
    ]),
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // A global lookup in Jest's sandbox is slow, and numeric code makes millions.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/{src,dev,server,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/native/'],
      transform: { '\\.(tsx?|m?js)$': '@swc/jest' },
      transformIgnorePatterns: ignoreAllPackagesExcept(ES_MODULE_PACKAGES),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
