import { deepEqual } from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { inProject } from '../../scripts/paths.js';

const found = (files, pattern) =>
  globSync(files, { cwd: inProject(), exclude: ['**/dist/**', '**/node_modules/**'] }).flatMap((file) =>
    [...readFileSync(inProject(file), 'utf8').matchAll(pattern)].map((match) => match.findLast(Boolean)),
  );

const entries = found('mobile/src/i18n/en/*.js', /^ {2}'([\w.-]+)':/gm);
const defined = new Set(entries.flatMap((key) => [key, key.replace(/_\w+$/, '')]));
const missing = (keys) => [...new Set(keys).difference(defined)];

test('no string is defined twice', () => {
  deepEqual(
    entries.filter((key, index) => entries.indexOf(key) !== index),
    [],
  );
});

test('every string that the app names is in the dictionary', () => {
  deepEqual(missing(found('mobile/src/**/*.js', /\bt\(\s*'([\w.-]+)'/g)), []);
});

test('every refusal has its sentence', () => {
  const pattern =
    /new Refusal\(\s*'(\w+)'|refuseUnless\((?:[^;()]|\((?:[^;()]|\((?:[^;()]|\([^;()]*\))*\))*\))*?,\s*'(\w+)'\s*(?:,\s*[{)]|\))/g;
  const reasons = found('{mobile/src,backend,core}/**/*.js', pattern);
  deepEqual(missing(reasons.map((reason) => `refusal.${reason}`)), []);
});
