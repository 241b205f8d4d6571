import { readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { BACKEND_EXTERNALS, backendBundle } from './backendBundle.js';
import { inProject } from './paths.js';

const { dependencies } = JSON.parse(await readFile(inProject('backend/package.json'), 'utf8'));
const manifest = {
  private: true,
  type: 'module',
  main: 'index.js',
  engines: { node: '24' },
  dependencies: Object.fromEntries(BACKEND_EXTERNALS.map((name) => [name, dependencies[name]])),
};

await build(backendBundle('backend', inProject('backend/dist')));
await writeFile(inProject('backend/dist/package.json'), JSON.stringify(manifest, null, 2));
