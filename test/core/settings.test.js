import { deepEqual } from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { REQUIRED_SETTINGS_BY_FEATURE, logMissingSettings } from '../../backend/services/settings.js';
import { inProject } from '../../scripts/paths.js';

const requiredNames = Object.values(REQUIRED_SETTINGS_BY_FEATURE).flat();
const completeEnv = Object.fromEntries(requiredNames.map((name) => [name, 'value']));

function collectWarnings(env) {
  const warnings = [];
  logMissingSettings(env, (message) => warnings.push(message));
  return warnings;
}

test('a complete environment logs no warning', () => {
  deepEqual(collectWarnings(completeEnv), []);
});

test('missing settings are logged by feature', () => {
  const env = { ...completeEnv, SMTP_URL: undefined, MAIL_FROM: undefined, TURN_SECRET: undefined };
  deepEqual(collectWarnings(env), [
    'Missing settings for "mail": SMTP_URL, MAIL_FROM.',
    'Missing settings for "relay": TURN_SECRET.',
  ]);
});

test('an empty setting is logged as missing', () => {
  deepEqual(collectWarnings({ ...completeEnv, PUSH_URL: '' }), ['Missing settings for "push": PUSH_URL.']);
});

test('backend/.env.example declares exactly the required settings', () => {
  const exampleEnv = parseEnv(readFileSync(inProject('backend/.env.example'), 'utf8'));
  deepEqual(new Set(Object.keys(exampleEnv)), new Set(requiredNames));
});
