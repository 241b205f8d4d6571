import '../support/testStack.js';
import { deepEqual, doesNotMatch, equal, ok, partialDeepStrictEqual } from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { Refusal } from '@porchlight/core/refusal';
import { MINUTE } from '@porchlight/core/time';
import { PRIVATE_TEXT, createPopulatedFamily } from './support/populatedFamily.js';
import { buildSampleInput, hasIdField, listFields, replaceField } from './support/sampleInput.js';
import { route } from '../../backend/lib/router.js';
import actions from '../../backend/routes/index.js';
import { inProject } from '../../scripts/paths.js';
import { addPlan, createAgent, makeFamily, serverContext, stranger } from '../support/world.js';

const MALFORMED_VALUES = [
  null,
  true,
  -1.5,
  1e308,
  '',
  '../a/b',
  '__id__',
  'posts/__id__',
  '\0\ud800',
  [[]],
  { a: {} },
];
const OVERSIZED_VALUES = { string: 'x'.repeat(1_400_000), array: Array(60_000).fill('x') };
// An invalid `region` is ignored by design.
const IGNORED_FIELDS = ['region'];

// These succeed for an id that the caller's family lacks: they create a document with it, or have nothing to change.
const ACTIONS_ACCEPTING_UNKNOWN_IDS = [
  'alert.markRead',
  'ask.deleteConversation',
  'ask.sendQuestion',
  'call.decline',
  'call.heartbeat',
  'call.leave',
  'groupImport.create',
  'media.urls',
  'tree.addPerson',
];
// A successful call ends the caller's session or membership, so each call needs a new caller.
const ACTIONS_ENDING_ACCESS = ['account.delete', 'family.leave', 'session.revokeAll'];

const dictionaryText = globSync(inProject('mobile/src/i18n/en/*.js'))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

/** Returns an admin who passes every role, plan and consent check. */
async function createCaller() {
  const { zoe } = await makeFamily({ Zoe: null });
  await addPlan(zoe, 'ultra');
  await zoe.act('ask.setConsent', { hasConsented: true });
  return zoe;
}

const [otherFamily, sharedCaller, agent] = await Promise.all([
  createPopulatedFamily(),
  createCaller(),
  createAgent('Sam'),
]);
const initialDocuments = await otherFamily.family.getAll(otherFamily.paths);
const baseContext = serverContext();
let requestCount = 0;

const buildInput = (action) =>
  buildSampleInput(action.input, {
    ...otherFamily.idsByField,
    address: `${sharedCaller.newId()}@example.com`,
    answerId: sharedCaller.newId(),
    editId: sharedCaller.newId(),
    ...(action === actions['signIn.checkCode'] && { code: '123456' }),
    profile: { givenName: 'Ada' },
    edited: { givenName: 'Ada' },
    relative: { profile: { givenName: 'Ada' } },
    relatives: [{ profile: { givenName: 'Ada' } }],
  });

/** Runs the action as a caller who has access to it. */
async function callAction(name, input) {
  if (actions[name].access === 'agent') return agent.act(name, input, { familyId: sharedCaller.familyId });
  if (actions[name].access === 'anyone') return stranger().act(name, input);
  const caller = ACTIONS_ENDING_ACCESS.includes(name) ? await createCaller() : sharedCaller;
  return caller.act(name, input);
}

/** Runs only the router's input validation, which needs no database. Advancing `now` avoids its per-minute limit. */
function validateInput(name, input) {
  const validator = { access: 'anyone', input: actions[name].input, run: () => null };
  requestCount += 1;
  return route(
    { [name]: validator },
    { ...baseContext, now: requestCount * MINUTE },
    { data: { action: name, input } },
  );
}

const validateAndCall = (name, input) => validateInput(name, input).then(() => callAction(name, input));

/** Returns the refusal reason of `request`, or null if it succeeds. Fails on a crash or a reason with no sentence. */
async function getRefusalReason(request, label = 'The request') {
  const [{ status, value, reason: error }] = await Promise.allSettled([request]);
  doesNotMatch(JSON.stringify(value ?? error?.values ?? null), new RegExp(PRIVATE_TEXT));
  if (status === 'fulfilled') return null;
  ok(error instanceof Refusal, `${label} crashed: ${error.stack}`);
  ok(
    new RegExp(`'refusal\\.${error.reason}['_]`).test(dictionaryText),
    `refusal.${error.reason} has no sentence.`,
  );
  return error.reason;
}

for (const [name, action] of Object.entries(actions)) {
  describe(name, () => {
    const input = buildInput(action);
    const fields = listFields(action.input, input).filter(
      ({ path }) => !IGNORED_FIELDS.includes(path.at(-1)),
    );

    test('has a valid sample input in `buildInput`', () => {
      deepEqual(action.input.safeParse(input).error?.issues, undefined);
    });

    test('refuses an input that is not an object', async () => {
      ok(await getRefusalReason(validateAndCall(name, 'text')));
    });

    test('does not crash on a malformed field', async () => {
      for (const { path } of fields) {
        for (const value of MALFORMED_VALUES) {
          const request = validateAndCall(name, replaceField(buildInput(action), path, value));
          await getRefusalReason(request, `${path.join('.')} = ${JSON.stringify(value)}`);
        }
      }
    });

    test('refuses an oversized field', async () => {
      for (const { path, type } of fields.filter((field) => field.type in OVERSIZED_VALUES)) {
        const request = validateAndCall(name, replaceField(input, path, OVERSIZED_VALUES[type]));
        ok(await getRefusalReason(request), `An oversized ${path.join('.')} was accepted.`);
      }
    });

    if (action.access !== 'anyone') {
      test('refuses a signed-out caller', async () => {
        equal(await getRefusalReason(stranger().act(name, input)), 'signInAgain');
      });
    }

    if (['member', 'admin', 'agent'].includes(action.access)) {
      test('refuses a caller from another family', async () => {
        const request = sharedCaller.act(name, input, { familyId: otherFamily.family.id });
        equal(await getRefusalReason(request), action.access === 'agent' ? 'agentOnly' : 'notMember');
      });
    }

    if (ACTIONS_ACCEPTING_UNKNOWN_IDS.includes(name)) {
      test('returns nothing of another family for its ids', async () => {
        const response = JSON.stringify(await callAction(name, input));
        doesNotMatch(response, new RegExp(`${PRIVATE_TEXT}|${otherFamily.family.id}`));
      });
    } else if (hasIdField(input)) {
      test('refuses ids from another family', async () => {
        ok(await getRefusalReason(callAction(name, input)), 'The request succeeded.');
      });
    }
  });
}

test('no action has changed a document of the other family', async () => {
  partialDeepStrictEqual(await otherFamily.family.getAll(otherFamily.paths), initialDocuments);
});
