import '../support/testStack.js';
import { globSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { isEquivalent } from './equivalentMutants.js';
import { createMutants } from './mutants.js';
import { clearResults, isFileCompleted, listSurvivors, recordCompletedFile } from './results.js';
import { LOOPBACK_ONLY } from '../../dev/stack/current.js';
import { main } from '../../dev/stack/lifetime.js';
import { inProject } from '../../scripts/paths.js';
import { provide } from '../support/needs.js';

// Usage: node test/mutation/run.js [--resume] [TEST_FILE…]
// Fails if the rules suite does not detect a loosened `allow`. `--resume` keeps the results of earlier runs.

const TABLE_TEST_FILE = 'test/rules/table.test.js';

// The table makes the most requests, so it runs last, when the fewest mutants survive.
function listPendingFiles() {
  const testFiles = globSync('test/rules/*.test.js', { cwd: inProject(), exclude: [TABLE_TEST_FILE] });
  return [...testFiles.sort(), TABLE_TEST_FILE].filter((testFile) => !isFileCompleted(testFile));
}

/** Returns true if `testFile` passes. Prints its output if it does not. */
async function runTestFile(testFile) {
  const { failed, all, durationMs } = await execa('node', ['--test', '--test-force-exit', testFile], {
    cwd: inProject(),
    env: { ...LOOPBACK_ONLY, MUTATE_RULES: '1' },
    all: true,
    reject: false,
  });
  console.log(`${testFile}: ${failed ? 'FAILED' : 'ok'} in ${Math.round(durationMs / 1000)} s`);
  if (failed) console.error(all);
  return !failed;
}

await main(async () => {
  const { values, positionals } = parseArgs({
    options: { resume: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (!values.resume) clearResults();
  await provide(['backend']);

  let failedFileCount = 0;
  for (const testFile of positionals.length > 0 ? positionals : listPendingFiles()) {
    if (await runTestFile(testFile)) recordCompletedFile(testFile);
    else failedFileCount += 1;
  }

  const { mutants } = await createMutants();
  const survivors = listSurvivors(mutants);
  const equivalentCount = mutants.filter(isEquivalent).length;
  const detectedCount = mutants.length - equivalentCount - survivors.length;
  survivors.forEach(({ name }) => console.log(`SURVIVED ${name}`));
  console.log(
    `${mutants.length} mutants: ${detectedCount} detected, ${equivalentCount} equivalent, ${survivors.length} survived`,
  );
  return survivors.length + failedFileCount > 0 ? 1 : 0;
});
