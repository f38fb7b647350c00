const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@lodev09',
  '@shopify',
  'heroui-native',
  'ky',
  'standard-navigation',
  'uniwind',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/jest/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!\\.pnpm|${ES_MODULES.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/jest/empty.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@ideas/(contract|rules)$': '<rootDir>/../../packages/$1/src',
  },
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
