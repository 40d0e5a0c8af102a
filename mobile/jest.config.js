const ES_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@reduxjs',
  'immer',
  'react-redux',
];

// Babel is set up here, since a babel.config.js would also reach the app's own bundles.
function projectFor(platform) {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: './src/test/environment.cjs',
    setupFilesAfterEnv: ['./src/test/set-up.ts', './src/test/load-lazy-code.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: './src/test/start-shop.cjs',
  testTimeout: 120_000,
};
