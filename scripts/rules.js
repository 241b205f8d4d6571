import { readFile, readdir } from 'node:fs/promises';
import { inProject } from './paths.js';

const CORE_VALUE = /\{\{([\w/]+)\.(\w+)\}\}/g;

// `{{wall.POST_TEXT_MAX}}` stands for that export of core/wall.js, so a limit is written once.
async function withCoreValues(text) {
  for (const [mark, file, name] of [...text.matchAll(CORE_VALUE)]) {
    const value = (await import(`@porchlight/core/${file}`))[name];
    if (value === undefined) throw new Error(`The rules use ${mark}, which core does not export.`);
    text = text.replace(mark, () => JSON.stringify(value));
  }
  return text;
}

async function section(folder, depth) {
  const names = (await readdir(inProject('rules', folder))).sort();
  const parts = await Promise.all(names.map((name) => readFile(inProject('rules', folder, name), 'utf8')));
  return (await withCoreValues(parts.join('\n'))).replace(/^(?=.)/gm, '  '.repeat(depth));
}

/** The text of firestore.rules, joined from its parts in rules/. */
export const assembleRules = async () => `// Made from rules/ by \`npm run generate\`.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
${await section('root', 2)}
    match /families/{familyId} {
${await section('family', 3)}    }
  }
}
`;
