import { deepEqual, equal, partialDeepStrictEqual } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { DAY } from '@porchlight/core/time';
import { editTree, mergePersons } from '../../backend/models/tree/index.js';
import {
  answerConsentAs,
  buildDraftInput,
  listAiRequests,
  publishStoryAs,
  requestStoryAs,
} from '../support/ai.js';
import { editProfile, seedTree } from '../support/tree.js';
import { addPlan, listAlerts, makeFamily, refused, serverContext, waitUntil } from '../support/world.js';

// Ann's plan covers Ben. Rosa and Tom have no plan.
const { ann, ben, rosa, tom, family } = await makeFamily({
  Ann: 'north',
  Ben: 'north',
  Rosa: 'south',
  Tom: null,
});
await addPlan(ann, 'plus');

// Rosa's dead children. Each test that changes a story takes its own.
const unusedPersonIds = Array.from({ length: 16 }, (_, index) => `child${index}`);
await seedTree(ann, {
  persons: [
    { id: 'rosa', givenName: 'Rosa', memberId: rosa.uid },
    { id: 'tom', givenName: 'Tom', memberId: tom.uid },
    { id: 'ben', givenName: 'Ben', memberId: ben.uid },
    {
      id: 'vera',
      givenName: 'Vera',
      birthDate: '1920',
      birthPlace: 'Oviedo',
      deceased: true,
      notes: 'A baker',
    },
    ...unusedPersonIds.map((id) => ({ id, givenName: id, deceased: true })),
  ],
  relations: [
    { type: 'parent', fromPersonId: 'vera', toPersonId: 'rosa' },
    ...unusedPersonIds.map((id) => ({ type: 'parent', fromPersonId: 'rosa', toPersonId: id })),
  ],
});

const AFTER_LAPSE = { now: Date.now() + 31 * DAY };
const getStory = (storyId) => family.get(`stories/${storyId}`);
const requestOpening = (author, storyId, options) =>
  author.act('story.suggest', { storyId, kind: 'opening' }, options);
const saveText = (author, storyId, fields, options) =>
  author.act('story.saveDraft', buildDraftInput(storyId, fields), options);
const publishText = (author, storyId, options) =>
  author.act('story.publish', buildDraftInput(storyId, { text: 'Once' }), options);
const publishNewStory = (personId = unusedPersonIds.pop(), author = ann) =>
  publishStoryAs(author, { personId, consenter: rosa, text: 'Once' });

async function createGrantedStory(personId = unusedPersonIds.pop()) {
  const storyId = await requestStoryAs(ann, personId);
  await answerConsentAs(rosa, storyId, 'granted');
  return storyId;
}

test('a member without a plan cannot start a story', () =>
  refused(requestStoryAs(tom, 'rosa'), 'aiPlanRequired'));
test('another household cannot start a story', () => refused(requestStoryAs(rosa, 'tom'), 'aiPlanRequired'));

test("a member's own story needs no further consent", async () => {
  equal((await getStory(await requestStoryAs(ben, 'ben'))).consentStatus, 'granted');
});

describe('while consent is pending', () => {
  let storyId;
  before(async () => {
    storyId = await requestStoryAs(ann, 'rosa');
  });

  test('the relative is told who is asking', async () => {
    partialDeepStrictEqual(await listAlerts(rosa, 'request'), [
      { title: 'Ann would like to write your story', link: `/story/${storyId}/consent` },
    ]);
  });

  test('nothing reaches the AI', async () => {
    await refused(requestOpening(ann, storyId), 'storyConsentPending');
    deepEqual(await listAiRequests(ann.uid), []);
  });

  test('publishing is refused', () => refused(publishText(ann, storyId), 'storyConsentPending'));
  test('the author cannot answer, even as an admin', () =>
    refused(answerConsentAs(ann, storyId, 'granted'), 'notFound'));
  test('a repeated request returns the same story', async () =>
    equal(await requestStoryAs(ann, 'rosa'), storyId));
});

describe('after consent is granted', () => {
  const answeredAt = Date.now();
  let storyId;
  before(async () => {
    storyId = await requestStoryAs(ann, 'vera');
    await rosa.act('story.answerConsent', { storyId, status: 'granted' }, { now: answeredAt });
  });

  test('the story records who answered and when', async () => {
    partialDeepStrictEqual(await getStory(storyId), {
      consentStatus: 'granted',
      consenterId: rosa.uid,
      consentAt: answeredAt,
    });
  });

  test('the AI receives exactly the disclosed facts and the draft', async () => {
    await ann.act('story.suggest', { storyId, kind: 'continue', text: 'She baked.' });
    const { messages } = (await listAiRequests(ann.uid)).at(-1);
    const content =
      'Facts:\n- Vera\n- Born 1920 in Oviedo\n- Died\n- Children: Rosa\n- Notes: A baker\nDraft:\nShe baked.';
    deepEqual(messages.slice(1), [{ role: 'user', content }]);
  });

  test('a suggestion leaves the stored draft unchanged', async () => {
    const expected = await getStory(storyId);
    await ann.act('story.suggest', { storyId, kind: 'polish', text: 'she bake' });
    deepEqual(await getStory(storyId), expected);
  });

  test('another author cannot use the consent', () => refused(requestOpening(ben, storyId), 'notFound'));
  test('another member cannot write the draft', () =>
    refused(saveText(ben, storyId, { text: 'Mine' }), 'notFound'));
  test('a lapsed plan locks the AI', () =>
    refused(requestOpening(ann, storyId, AFTER_LAPSE), 'aiPlanRequired'));
  test('a lapsed plan locks publishing', () =>
    refused(publishText(ann, storyId, AFTER_LAPSE), 'aiPlanRequired'));

  test('a draft is still saved after the plan lapses', async () => {
    await saveText(ann, storyId, { text: 'Written offline' }, AFTER_LAPSE);
    equal((await getStory(storyId)).text, 'Written offline');
  });
});

describe('after a member declines', () => {
  let annStoryId;
  let benStoryId;
  before(async () => {
    annStoryId = await requestStoryAs(ann, 'tom');
    benStoryId = await requestStoryAs(ben, 'tom');
    await answerConsentAs(tom, annStoryId, 'declined');
  });

  test('another author cannot draft', () =>
    refused(saveText(ben, benStoryId, { text: 'Tom' }), 'storyDeclined'));
  test('another author cannot use the AI', () => refused(requestOpening(ben, benStoryId), 'storyDeclined'));

  test('deleting the story does not lift the refusal', async () => {
    await ann.act('story.delete', { storyId: annStoryId });
    await refused(requestStoryAs(ann, 'tom'), 'storyDeclined');
  });

  test('unlinking the member and adding a death date does not lift the refusal', async () => {
    await ann.act('tree.unlinkMember', { personId: 'tom' });
    await editProfile(ann, 'tom', { deathDate: '2020' });
    await refused(requestStoryAs(ann, 'tom'), 'storyDeclined');
  });

  test('the member can change the answer', async () => {
    await answerConsentAs(tom, benStoryId, 'granted');
    equal((await getStory(benStoryId)).consentStatus, 'granted');
  });
});

test("withdrawing consent unpublishes every author's story and keeps its text", async () => {
  const personId = unusedPersonIds.pop();
  const storyIds = [await publishNewStory(personId, ann), await publishNewStory(personId, ben)];
  await answerConsentAs(rosa, storyIds[0], 'declined');
  const expected = { status: 'draft', consentStatus: 'declined', text: 'Once' };
  partialDeepStrictEqual(await Promise.all(storyIds.map(getStory)), [expected, expected]);
});

test('a withdrawal that races with publishing leaves the story unpublished', async () => {
  const storyId = await createGrantedStory();
  await Promise.all([
    Promise.allSettled([publishText(ann, storyId)]),
    answerConsentAs(rosa, storyId, 'declined'),
  ]);
  equal((await getStory(storyId)).status, 'draft');
});

test('a draft with an unresolved conflict cannot be published', async () => {
  const storyId = await createGrantedStory();
  await saveText(ann, storyId, { text: 'From the laptop', branchId: 'second-device', editedAt: 1 });
  await saveText(ann, storyId, { text: 'From the phone', editedAt: 2 });
  await refused(publishText(ann, storyId), 'storyConflict');
});

test('deleting a story cancels its unanswered request', async () => {
  const storyId = await requestStoryAs(ann, unusedPersonIds.pop());
  await ann.act('story.delete', { storyId });
  await refused(answerConsentAs(rosa, storyId, 'granted'), 'notFound');
});

test('a blocked author cannot send a request', async (testContext) => {
  const blockRef = family.ref(`members/${rosa.uid}/blocks/${ben.uid}`);
  await blockRef.set({ blockedId: ben.uid });
  testContext.after(() => blockRef.delete());
  await refused(requestStoryAs(ben, 'rosa'), 'storyUnavailable');
});

describe('merging a profile', () => {
  const mergeProfiles = (sourceId, targetId) =>
    editTree(serverContext({ familyId: family.id }), (draft) => mergePersons(draft, { sourceId, targetId }));
  const waitForStory = (storyId, expected) =>
    waitUntil(async () => partialDeepStrictEqual(await getStory(storyId), expected));

  test('into a duplicate moves its published story', async () => {
    const [sourceId, targetId] = unusedPersonIds.splice(-2);
    const storyId = await publishNewStory(sourceId);
    await mergeProfiles(sourceId, targetId);
    await waitForStory(storyId, { personId: targetId, status: 'published' });
  });

  test("into a member's profile unpublishes its story", async () => {
    const sourceId = unusedPersonIds.pop();
    const storyId = await publishNewStory(sourceId);
    await mergeProfiles(sourceId, 'ben');
    await waitForStory(storyId, { personId: 'ben', status: 'draft', consentStatus: 'pending' });
  });

  test('carries its refusal over', async () => {
    const [sourceId, targetId] = unusedPersonIds.splice(-2);
    await answerConsentAs(rosa, await requestStoryAs(ann, sourceId), 'declined');
    await mergeProfiles(sourceId, targetId);
    await refused(requestStoryAs(ben, targetId), 'storyDeclined');
  });
});

describe('deleting an account', () => {
  let ownStoryId;
  let subjectStoryId;
  before(async () => {
    ownStoryId = await publishNewStory(unusedPersonIds.pop(), ben);
    subjectStoryId = await publishStoryAs(ann, { personId: 'ben', consenter: ben, text: 'Once' });
    await family.ref(`members/${ben.uid}`).update({ status: 'deleted' });
  });

  test("deletes the member's stories", () => waitUntil(async () => equal(await getStory(ownStoryId), null)));

  test('unpublishes stories about the member', () =>
    waitUntil(async () => equal((await getStory(subjectStoryId)).status, 'draft')));
});

test('removing a member unpublishes the story about them and keeps its text', async () => {
  const storyId = await publishNewStory('rosa');
  await family.ref(`members/${rosa.uid}`).update({ status: 'removed' });
  const expected = { status: 'draft', consentStatus: 'declined', text: 'Once' };
  await waitUntil(async () => partialDeepStrictEqual(await getStory(storyId), expected));
});
