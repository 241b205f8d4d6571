import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { deriveIndexes, readCatalogue } from './indexes.js';
import { inProject } from './paths.js';
import { assembleRules } from './rules.js';

const files = {
  'firestore.rules': await assembleRules(),
  'firestore.indexes.json': `${JSON.stringify(deriveIndexes(await readCatalogue()), null, 2)}\n`,
};

for (const [name, text] of Object.entries(files)) {
  const path = inProject(name);
  // Running emulators reload the rules whenever the file is touched.
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
}
