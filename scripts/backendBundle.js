import { inProject } from './paths.js';

export const BACKEND_EXTERNALS = ['firebase-admin', 'firebase-functions'];

/** esbuild's options for a backend entry. A deploy cannot see workspaces, and one file also starts sooner. */
export const backendBundle = (folder, outdir) => ({
  entryPoints: [inProject(folder, 'index.js')],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  external: BACKEND_EXTERNALS,
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
});
