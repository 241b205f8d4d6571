import './support/testStack.js';
import { execa } from 'execa';
import { LOOPBACK_ONLY } from '../dev/stack/current.js';
import { main } from '../dev/stack/lifetime.js';
import { warnOfOldNode } from '../dev/stack/prerequisites.js';
import { inProject } from '../scripts/paths.js';
import { provide } from './support/needs.js';

// Usage: node test/run.js SUITE[,SUITE…] [arguments for the suite's runner]

const nodeTests = (folder) => (args) => {
  const files = args.some((arg) => arg.endsWith('.js')) ? [] : [`test/${folder}/**/*.test.js`];
  return [
    'node',
    '--test',
    '--test-concurrency=2',
    '--test-timeout=180000',
    '--test-force-exit',
    ...args,
    ...files,
  ];
};
const playwright = (args) => ['playwright', 'test', '--config', 'test/e2e/playwright.config.js', ...args];

const SUITES = {
  core: { needs: [], command: nodeTests('core') },
  native: { needs: [], command: (args) => ['jest', '--config', 'test/native/jest.config.js', ...args] },
  integration: { needs: [], command: nodeTests('integration') },
  rules: { needs: ['backend'], command: nodeTests('rules') },
  backend: { needs: ['backend'], command: nodeTests('backend') },
  checks: { needs: ['backend', 'web'], command: (args) => playwright(['--grep', '@check-', ...args]) },
  e2e: { needs: ['backend', 'web'], command: playwright },
  faults: {
    needs: ['backend', 'web'],
    command: (args) => playwright(['--grep', '@faults', '--workers', '1', ...args]),
    env: { FAULTS_COUNT: process.env.FAULTS_COUNT ?? '1000', FAULTS_RESTART: '1' },
  },
};

await main(async () => {
  warnOfOldNode();
  const [names, ...args] = process.argv.slice(2);
  if (names === 'stack') {
    await provide(['backend']);
    console.log('The test emulators are ready, and test commands will use them until Ctrl-C.');
    return new Promise(() => {});
  }

  // Servers start while earlier suites run. A start-up failure is thrown by the `provide` call in the loop.
  Promise.allSettled(names.split(',').map((name) => provide(SUITES[name].needs)));
  const failed = [];
  for (const name of names.split(',')) {
    await provide(SUITES[name].needs);
    const [command, ...rest] = SUITES[name].command(args);
    const result = await execa(command, rest, {
      cwd: inProject(),
      env: { ...LOOPBACK_ONLY, ...SUITES[name].env },
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    });
    console.log(`${name}: ${result.failed ? 'FAILED' : 'ok'} in ${Math.round(result.durationMs / 1000)} s\n`);
    if (result.failed) failed.push(name);
  }
  if (failed.length > 0) console.error(`Failed suites: ${failed.join(', ')}`);
  return failed.length > 0 ? 1 : 0;
});
