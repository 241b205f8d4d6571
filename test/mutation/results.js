import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { isEquivalent } from './equivalentMutants.js';
import { inProject } from '../../scripts/paths.js';

// Each test file runs in its own process, so results are shared through files.
const OUTPUT_DIRECTORY = inProject('test-results/mutation');

function readRecords(fileName) {
  const path = join(OUTPUT_DIRECTORY, fileName);
  const lines = existsSync(path) ? readFileSync(path, 'utf8').trim().split('\n') : [];
  return lines.map((line) => JSON.parse(line));
}

function appendRecord(fileName, record) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  appendFileSync(join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(record)}\n`);
}

export const clearResults = () => rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
export const recordCompletedFile = (testFile) => appendRecord('completed.jsonl', testFile);
export const isFileCompleted = (testFile) => readRecords('completed.jsonl').includes(testFile);
export const recordDetection = ({ name }, request) => appendRecord('detected.jsonl', { name, request });

/** Returns the `mutants` that are neither detected nor equivalent to the original rule. */
export function listSurvivors(mutants) {
  const detectedNames = new Set(readRecords('detected.jsonl').map(({ name }) => name));
  return mutants.filter((mutant) => !detectedNames.has(mutant.name) && !isEquivalent(mutant));
}
