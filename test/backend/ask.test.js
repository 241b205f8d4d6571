import { deepEqual, doesNotMatch, equal, match } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { CONVERSATION_RETENTION_MS, DAILY_LIMITS, RECORDING_BYTES_MAX } from '@porchlight/core/ask/limits';
import { DAY, HOUR } from '@porchlight/core/time';
import { runWithinDailyLimit } from '../../backend/models/aiAccess.js';
import { createEventAs, createTaskAs } from '../../dev/plan.js';
import {
  askQuestionAs,
  getLastPromptText,
  grantAskConsent,
  listAiRequests,
  setAiBehavior,
} from '../support/ai.js';
import { openDirectChat, sendMessageAs } from '../support/chat.js';
import { SCHOOL, startShare, writePosition } from '../support/location.js';
import { seedTree } from '../support/tree.js';
import { addPlan, makeFamily, postAs, refused, serverContext, sweep, waitUntil } from '../support/world.js';

// Ann's Ultra plan covers Ben. Cy pays for Plus, which covers Eve. Dee has no plan.
const { ann, ben, cy, dee, eve, family } = await makeFamily({
  Ann: 'north',
  Ben: 'north',
  Cy: 'south',
  Dee: 'east',
  Eve: 'south',
});
await addPlan(ann, 'ultra');
await addPlan(cy, 'plus');
await Promise.all([ann, cy, dee, eve].map(grantAskConsent));

const getAnswer = ({ id }) => family.get(`answers/${id}`);
const waitForRedaction = (answer) => waitUntil(async () => equal((await getAnswer(answer)).text, ''));
const transcribeAs = (person, audio = Buffer.from('audio')) =>
  person.act('ask.transcribe', { audioBase64: audio.toString('base64'), contentType: 'audio/mp4' });

async function setAiBehaviorForTest(testContext, behavior) {
  await setAiBehavior(ann.uid, behavior);
  testContext.after(() => setAiBehavior(ann.uid, {}));
}

describe("an admin's AI request", () => {
  let promptText;

  before(async () => {
    await seedTree(ann, {
      persons: [
        { id: 'ann', givenName: 'Ann', memberId: ann.uid },
        { id: 'vera', givenName: 'Vera', sex: 'f', birthDate: '1950-03-02' },
      ],
      relations: [{ type: 'parent', fromPersonId: 'vera', toPersonId: 'ann' }],
    });
    await postAs(cy, { text: 'a family post' });
    await postAs(ben, { text: 'a post of her household', audience: 'household' });
    await postAs(cy, { text: 'a post of another household', audience: 'household' });
    await postAs(ben, { text: 'a private post', audience: 'self' });
    await postAs(dee, { text: 'a post by a blocked member' });
    await family.ref(`members/${ann.uid}/blocks/${dee.uid}`).set({ blockedId: dee.uid });
    await createEventAs(cy, { title: 'an event with her', invitees: [ann] });
    await createEventAs(cy, { title: 'an event without her', invitees: [ben] });
    await createTaskAs(cy, { title: 'a task of hers', assignee: ann });
    await createTaskAs(cy, { title: 'a task of others', assignee: ben });
    await sendMessageAs(ben, await openDirectChat(ann, ben), { text: 'a chat message' });
    await writePosition(ben, await startShare(ben, [ann]), { distanceM: 0 });

    await askQuestionAs(ann, 'How am I related to Vera?');
    promptText = await getLastPromptText(ann);
  });

  for (const text of ['a family post', 'a post of her household', 'an event with her', 'a task of hers']) {
    test(`includes ${text}`, () => match(promptText, new RegExp(text)));
  }

  for (const text of [
    'a post of another household',
    'a private post',
    'a post by a blocked member',
    'an event without her',
    'a task of others',
    'a chat message',
  ]) {
    test(`omits ${text}`, () => doesNotMatch(promptText, new RegExp(text)));
  }

  test('omits a position shared with her', () => equal(promptText.includes(String(SCHOOL.lat)), false));
  test('omits email addresses', () => doesNotMatch(promptText, /@example\.com/));
  test('includes the computed kinship', () => match(promptText, /Vera is your mother/));
  test('includes the computed birthday', () => match(promptText, /Vera turns \d+ on \w+day 2 March/));
});

describe('access', () => {
  test('a member of a household without a plan is refused', () =>
    refused(askQuestionAs(dee, 'Hi'), 'aiPlanRequired'));

  test('a payer is refused after the plan lapses', () =>
    refused(askQuestionAs(ann, 'Hi', { now: Date.now() + 31 * DAY }), 'aiPlanRequired'));

  test('nothing reaches the AI before consent', async () => {
    await refused(askQuestionAs(ben, 'Hi'), 'askConsentRequired');
    await refused(transcribeAs(ben), 'askConsentRequired');
    deepEqual(await listAiRequests(ben.uid), []);
  });

  test("another member's answer cannot be fetched by its id", async () => {
    const answer = await askQuestionAs(ann, 'Hi');
    await refused(askQuestionAs(cy, 'Hi', { answerId: answer.id }), 'notAllowed');
  });

  test("another member's conversation id brings in none of their history", async () => {
    const answer = await askQuestionAs(ann, 'A confidential question');
    await askQuestionAs(cy, 'Hi', { conversationId: answer.id });
    doesNotMatch(await getLastPromptText(cy), /confidential/);
  });
});

describe('a conversation', () => {
  test('links an answer to its source', async () => {
    const event = await createEventAs(ben, { title: 'Reunion', invitees: [ann] });
    const { sources } = await askQuestionAs(ann, 'When is the reunion?');
    deepEqual(sources[0], { kind: 'event', title: 'Reunion', link: `/event/${event.id}` });
  });

  test('sends the earlier turn with a follow-up', async () => {
    const answer = await askQuestionAs(ann, 'Who is Vera?');
    await askQuestionAs(ann, 'When was she born?', { conversationId: answer.id });
    const { messages } = (await listAiRequests(ann.uid)).at(-1);
    deepEqual(messages.slice(1, 3), [
      { role: 'user', content: 'Who is Vera?' },
      { role: 'assistant', content: answer.text },
    ]);
  });

  test('answers a retry from storage', async (testContext) => {
    const answer = await askQuestionAs(ann, 'Hi');
    await setAiBehaviorForTest(testContext, { mode: 'fail' });
    deepEqual(await askQuestionAs(ann, 'Hi', { answerId: answer.id }), answer);
  });

  test('stores nothing when the AI fails', async (testContext) => {
    const answerId = ann.newId();
    await setAiBehaviorForTest(testContext, { mode: 'fail' });
    await refused(askQuestionAs(ann, 'Hi', { answerId }), 'aiUnavailable');
    equal(await getAnswer({ id: answerId }), null);
  });

  test('can be deleted', async () => {
    const answer = await askQuestionAs(ann, 'Hi');
    await ann.act('ask.deleteConversation', { conversationId: answer.id });
    equal(await getAnswer(answer), null);
  });

  test('expires', async () => {
    const answer = await askQuestionAs(ann, 'Hi');
    await sweep('expiredAnswers', family, { now: Date.now() + CONVERSATION_RETENTION_MS + HOUR });
    equal(await getAnswer(answer), null);
  });
});

describe('voice', () => {
  test('Ultra gets the transcript', async () => {
    deepEqual(await transcribeAs(ann), { text: 'What is coming up this week?' });
  });

  test('Plus is refused', () => refused(transcribeAs(cy), 'voicePlanRequired'));
  test('a member without a plan is refused', () => refused(transcribeAs(dee), 'aiPlanRequired'));

  test('an oversized recording is refused', () =>
    refused(transcribeAs(ann, Buffer.alloc(RECORDING_BYTES_MAX + 1)), 'voiceTooLong'));

  for (const transcript of ['', '[BLANK_AUDIO]']) {
    test(`the transcript "${transcript}" counts as silence`, async (testContext) => {
      await setAiBehaviorForTest(testContext, { transcript });
      await refused(transcribeAs(ann), 'voiceSilent');
    });
  }
});

describe('a stored answer', () => {
  test('is cleared when its post is narrowed', async () => {
    const post = await postAs(ben, { text: 'Narrowed later' });
    const answer = await askQuestionAs(eve, 'What did I miss?');
    await ben.act('post.setAudience', { postId: post.id, audience: 'household' });
    await waitForRedaction(answer);
  });

  test('is cleared when its post is narrowed during the AI request', async () => {
    const post = await postAs(ben, { text: 'Narrowed meanwhile' });
    async function write() {
      await ben.act('post.setAudience', { postId: post.id, audience: 'self' });
      return 'Narrowed meanwhile';
    }
    equal((await askQuestionAs(eve, 'What did I miss?', { services: { ai: { write } } })).text, '');
  });

  test('is not sent as history once its post is hidden', async () => {
    const post = await postAs(ben, { text: 'Hidden before the follow-up' });
    const answer = await askQuestionAs(eve, 'What did I miss?');
    await ben.act('post.setAudience', { postId: post.id, audience: 'self' });
    await askQuestionAs(eve, 'Tell me more', { conversationId: answer.id });
    doesNotMatch(await getLastPromptText(eve), /Hidden before/);
  });

  test('is cleared when its member is uninvited from an event', async () => {
    const event = await createEventAs(ben, { title: 'Picnic', invitees: [eve] });
    const answer = await askQuestionAs(eve, 'When is the picnic?');
    await family.ref(event.path).update({ inviteeIds: [ben.uid] });
    await waitForRedaction(answer);
  });

  test('is cleared when its task is reassigned', async () => {
    const task = await createTaskAs(ben, { title: 'Bake', assignee: eve });
    const answer = await askQuestionAs(eve, 'What are my tasks?');
    await family.ref(task.path).update({ assigneeId: ben.uid });
    await waitForRedaction(answer);
  });

  test('is cleared when its member moves out of the household', async () => {
    await postAs(cy, { text: 'For the south household', audience: 'household' });
    const answer = await askQuestionAs(eve, 'What did I miss?');
    await family.ref(`members/${eve.uid}`).update({ householdId: 'north' });
    await waitForRedaction(answer);
  });

  test('is deleted when its member is removed', async () => {
    const answer = await askQuestionAs(eve, 'Hi');
    await family.ref(`members/${eve.uid}`).update({ status: 'removed' });
    await waitUntil(async () => equal(await getAnswer(answer), null));
  });
});

describe('after the daily limit is reached', () => {
  const limitReachedAt = Date.now() + 2 * DAY;

  before(async () => {
    const ctx = { ...serverContext({ now: limitReachedAt }), uid: cy.uid };
    for (let count = 0; count < DAILY_LIMITS.question; count += 1)
      await runWithinDailyLimit(ctx, 'question', () => null);
  });

  test('the member is refused', () =>
    refused(askQuestionAs(cy, 'Hi', { now: limitReachedAt }), 'aiDailyLimit'));

  test('another member can still ask', async () => {
    match((await askQuestionAs(ann, 'Hi', { now: limitReachedAt })).text, /^In short/);
  });

  test('the member can ask again a day later', async () => {
    match((await askQuestionAs(cy, 'Hi', { now: limitReachedAt + DAY })).text, /^In short/);
  });
});
