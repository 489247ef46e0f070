import { fileURLToPath } from 'node:url';

const fromRoot = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: fromRoot(''),
  roots: ['<rootDir>/test/app'],
  testEnvironment: '<rootDir>/test/app/support/environment.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  clearMocks: true,
  moduleNameMapper: { '^doneby-push-channel$': '<rootDir>/dev/push/localChannel.js' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: fromRoot('app/babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
});

export default {
  projects: ['ios', 'android'].map(project),
  maxWorkers: '100%',
  // With a cold cache, the first test of a file also compiles React Native.
  testTimeout: 300_000,
};
