import { deepEqual, ok } from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { before, describe, test } from 'node:test';
import { execa } from 'execa';
import { LOOPBACK_ONLY } from '../../dev/stack/current.js';
import { inProject } from '../../scripts/paths.js';

const BUILD_TIMEOUT_MS = 900_000;

const BUILD_ENV = {
  ...LOOPBACK_ONLY,
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'porchlight-example',
  EXPO_PUBLIC_WEB_URL: 'https://porchlight.example',
  EXPO_PUBLIC_OPERATOR_CONTACT: 'help@porchlight.example',
};

const BUNDLES = [
  { name: 'iOS', sourceMaps: 'mobile/dist/_expo/static/js/ios/*.map', entry: 'mobile/index.js' },
  { name: 'Android', sourceMaps: 'mobile/dist/_expo/static/js/android/*.map', entry: 'mobile/index.js' },
  { name: 'web', sourceMaps: 'mobile/dist/_expo/static/js/web/*.map', entry: 'mobile/index.js' },
  { name: 'backend', sourceMaps: 'backend/dist/*.map', entry: 'backend/index.js' },
  { name: 'support desk', sourceMaps: 'support/dist/*.map', entry: 'support/index.js' },
];

async function buildProductionBundles() {
  const runCommand = execa({ cwd: inProject(), env: BUILD_ENV, preferLocal: true });
  // The Hermes compiler has no Linux Arm build.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runCommand({
    cwd: inProject('mobile'),
  })`expo export --platform all --source-maps --max-workers ${availableParallelism()} ${bytecodeFlags}`;
  await runCommand`npm run build:backend`;
  await runCommand`npm run build:support`;
}

/** Returns the project-relative paths of the sources listed in the source maps that match `pattern`. */
function listBundledSources(pattern) {
  return globSync(inProject(pattern)).flatMap((mapPath) => {
    const sourceMap = JSON.parse(readFileSync(mapPath, 'utf8'));
    // The web bundle's map is an index map, with one section for each module.
    const sources = sourceMap.sources ?? sourceMap.sections.flatMap((section) => section.map.sources);
    // Metro writes paths from the workspace root with a leading slash; esbuild writes them relative to the map.
    const resolveSource = (source) =>
      source.startsWith('/') ? join(inProject(), source) : resolve(dirname(mapPath), source);
    return sources.map((source) => relative(inProject(), resolveSource(source)));
  });
}

describe('production bundles', { timeout: BUILD_TIMEOUT_MS }, () => {
  before(buildProductionBundles, { timeout: BUILD_TIMEOUT_MS });

  for (const { name, sourceMaps, entry } of BUNDLES) {
    test(`the ${name} bundle contains its production entry`, () => {
      ok(listBundledSources(sourceMaps).includes(entry));
    });

    test(`the ${name} bundle contains nothing from dev/ or test/`, () => {
      const devSources = listBundledSources(sourceMaps).filter((source) => /^(dev|test)\//.test(source));
      deepEqual(devSources, []);
    });
  }
});
