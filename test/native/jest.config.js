import { globSync } from 'node:fs';
import { inProject } from '../../scripts/paths.js';

// These ship only ES modules, or ship them to React Native.
const UNBUILT = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: inProject(),
  roots: ['mobile', 'core', 'dev/app', 'test/native'].map((folder) => inProject(folder)),
  testMatch: ['<rootDir>/test/native/**/*.test.js'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT.join('|')})`],
  setupFilesAfterEnv: globSync('test/native/setup/*.js', { cwd: inProject() }).map((file) => inProject(file)),
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
