import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { inProject } from './paths.js';

/** Builds the support desk from `entryDirectory`/index.js into `outputDirectory`, inlining the `env` values. */
export async function buildSupportDesk(entryDirectory, outputDirectory, env = {}) {
  const definitions = Object.entries(env).map(([name, value]) => [
    `process.env.${name}`,
    JSON.stringify(value),
  ]);
  await build({
    entryPoints: [inProject(entryDirectory, 'index.js')],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    sourcemap: true,
    format: 'esm',
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    define: Object.fromEntries(definitions),
  });
  await copyFile(inProject('support/index.html'), join(outputDirectory, 'index.html'));
  await copyFile(inProject('mobile/assets/logo.png'), join(outputDirectory, 'logo.png'));
}
