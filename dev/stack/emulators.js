import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { context } from 'esbuild';
import { execa } from 'execa';
import { backendBundle } from '../../scripts/backendBundle.js';
import { inProject } from '../../scripts/paths.js';
import { LOOPBACK_ONLY, stack } from './current.js';
import { launch, onExit } from './lifetime.js';
import { SetupProblem, requireFirebase } from './prerequisites.js';

/** Bundles the dev backend, and again on every change, which the emulator then reloads. */
async function watchBackend(folder) {
  const bundler = await context({ ...backendBundle('dev/backend', folder), logLevel: 'warning' });
  onExit(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
  await writeFile(join(folder, 'package.json'), await readFile(inProject('dev/backend/package.json')));
}

// The CLI takes ports only from its config file, and that must lie beside the rules.
async function writeConfig(source) {
  const config = JSON.parse(await readFile(inProject('firebase.dev.json'), 'utf8'));
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
    config.emulators[name] = { host: stack.host, port: stack.ports[name] };
  }
  config.emulators.firestore.websocketPort = stack.ports.websocket;
  const path = inProject(`.firebase.${stack.name}.json`);
  await writeFile(path, JSON.stringify({ ...config, functions: { source: relative(inProject(), source) } }));
  onExit(() => rm(path, { force: true }));
  return path;
}

async function cliEnvironment(dataFolder) {
  const configHome = join(dataFolder, 'config');
  const scratch = join(tmpdir(), `porchlight-${stack.ports.web}`);
  await Promise.all(
    [join(configHome, 'configstore'), scratch].map((folder) => mkdir(folder, { recursive: true })),
  );
  // A message of the day that looks fresh keeps the CLI from fetching one.
  await writeFile(
    join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...LOOPBACK_ONLY,
    XDG_CONFIG_HOME: configHome,
    TMPDIR: scratch,
    NODE_COMPILE_CACHE: join(scratch, 'compiled'),
    JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? (stack.name === 'bench' ? '-Xmx6g' : '-Xmx2g'),
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Each request in parallel costs the emulator a process.
    FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '5',
  };
}

/** Resolves once Auth, Firestore and Functions are up. There is no time limit, since a first run downloads one. */
export async function startEmulators(dataFolder, { keepData }) {
  const options = { cwd: dataFolder, env: await cliEnvironment(dataFolder) };
  const source = join(dataFolder, 'backend');
  await Promise.all([requireFirebase(options), watchBackend(source)]);

  const saved = join(dataFolder, 'emulators');
  const projectArgs = ['--project', stack.projectId, '--config', await writeConfig(source)];
  const args = ['emulators:start', '--only', 'auth,firestore,functions', ...projectArgs];
  if (keepData) args.push('--export-on-exit', saved);
  if (existsSync(saved)) args.push('--import', saved);

  const logFile = join(dataFolder, 'emulators.log');
  await writeFile(logFile, '');
  const { ended, stop } = launch('The Firebase emulators', 'firebase', args, { ...options, logFile });

  let log = '';
  while (!log.includes('All emulators ready')) {
    await Promise.race([ended, sleep(250)]);
    const earlier = log;
    log = await readFile(logFile, 'utf8');
    if (/downloading/.test(log.slice(earlier.length)))
      console.log('The Firebase CLI is downloading its emulator, once.');
  }
  if (log.includes('Failed to load function'))
    throw new SetupProblem(`The backend did not load. See ${logFile}`);

  async function saveAndStop() {
    await execa('firebase', ['emulators:export', saved, '--force', ...projectArgs], options);
    await stop();
  }
  return { ended, logFile, saveAndStop };
}
