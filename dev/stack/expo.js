import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { inProject } from '../../scripts/paths.js';
import { LOOPBACK_ONLY, stack } from './current.js';
import { launch } from './lifetime.js';
import { isFree } from './prerequisites.js';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const cwd = inProject('dev/app');

// Expo serves only a public folder inside the project that it runs.
const copyPublic = () => cp(inProject('mobile/public'), inProject('dev/app/public'), { recursive: true });

/** Serves the dev app with live reload. Resolves once its web bundle is built. */
export async function serveApp() {
  await copyPublic();
  const { host, ports, urls } = stack;
  const reach = host === '127.0.0.1' ? '--localhost' : '--lan';
  const args = ['--dns-result-order=ipv4first', CLI, 'start', reach, '--port', ports.web];
  const { ended } = launch('Expo', process.execPath, args, {
    cwd,
    env: { ...LOOPBACK_ONLY, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
  do await Promise.race([ended, sleep(1000)]);
  while (await isFree(host, ports.web));
  const page = await (await fetch(urls.web)).text();
  await (await fetch(new URL(page.match(/<script src="([^"]+)"/)[1], urls.web))).arrayBuffer();
  return { ended };
}

/** Builds the dev app for the browser as a release would be built. */
export async function exportApp(folder, flags = []) {
  await copyPublic();
  await execa(process.execPath, [CLI, 'export', '--platform', 'web', '--output-dir', folder, ...flags], {
    cwd,
    env: LOOPBACK_ONLY,
  });
}
