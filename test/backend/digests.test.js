import { deepEqual, doesNotMatch, equal, match, ok, partialDeepStrictEqual } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { getNextDigestTime } from '@porchlight/core/digest';
import { queryPostResponsesSince } from '@porchlight/core/queries/digests';
import { DAY, HOUR } from '@porchlight/core/time';
import {
  createAiStandIn,
  listAiRequests,
  listDigests,
  runDigestJob,
  setAiBehavior,
  setSettings,
} from '../support/alerts.js';
import { openDirectChat, sendMessageAs } from '../support/chat.js';
import {
  addPlan,
  lettersTo,
  listAlerts,
  makeFamily,
  postAs,
  serverContext,
  sweep,
  waitUntil,
} from '../support/world.js';
import digestJobs from '../../backend/jobs/digests.js';
import { notifyMembers } from '../../backend/models/alerts.js';
import { revokeSource } from '../../backend/models/digests/redaction.js';
import { listActiveChannels } from '../../backend/models/unreadCounts.js';
import { createEventAs, createTaskAs } from '../../dev/plan.js';

const getLatestDigest = async (person) => (await listDigests(person))[0];

/** Returns a simulated calendar for `family`: `addPost` posts on the current day, and `advanceDays` runs the job. */
function createCalendar(family) {
  let nowMs = Date.now();
  return {
    getNow: () => nowMs,
    addPost: (person, text, audience) => postAs(person, { text, audience, createdAt: nowMs + HOUR }),
    advanceDays(dayCount, services) {
      nowMs += dayCount * DAY + HOUR;
      return runDigestJob(family, nowMs, services);
    },
  };
}

// Ann has consent and a plan, Ben has a plan without consent, and Cat has consent without a plan.
const { ann, ben, cat, dan, family } = await makeFamily({
  Ann: 'north',
  Ben: 'north',
  Cat: 'south',
  Dan: 'south',
});
await addPlan(ann, 'plus');
await setSettings(ann, 'digest', { aiDigestConsent: true, emailEnabled: true });
await setSettings(ann, 'notifications', { place: 'digest' });
await setSettings(cat, 'digest', { aiDigestConsent: true });
const calendar = createCalendar(family);

describe('a day with every kind of activity', () => {
  let householdPost;
  let publicPost;

  before(async () => {
    publicPost = await calendar.addPost(dan, 'Pears are ripe');
    householdPost = await calendar.addPost(dan, 'Surprise party', 'household');
    for (const { id, path } of [publicPost, householdPost]) {
      const comment = { postId: id, authorId: cat.uid, text: 'Hi', createdAt: new Date() };
      await family.ref(`${path}/comments/${cat.newId()}`).set(comment);
    }
    await createEventAs(dan, { title: 'Reunion', invitees: [ann] });
    await createTaskAs(dan, { title: 'Book the hall', assignee: ann });
    await sendMessageAs(dan, await openDirectChat(dan, ann), { text: 'Private message' });
    await notifyMembers(serverContext({ familyId: family.id }), {
      id: 'arrival',
      kind: 'place',
      recipientIds: [ann.uid],
      actorId: dan.uid,
      title: 'Dan arrived at School',
      link: '/location',
    });
    await waitUntil(async () => equal(await family.count(queryPostResponsesSince(0)), 2));
    await waitUntil(async () =>
      ok(
        (await listActiveChannels(serverContext({ familyId: family.id }), 0)).some(
          ({ type }) => type === 'direct',
        ),
      ),
    );
    await waitUntil(async () => equal((await listAlerts(ann, 'chat')).length, 1));
    await calendar.advanceDays(1);
  });

  test('the digest has a section for each kind', async () => {
    const { sections } = await getLatestDigest(ann);
    deepEqual(
      sections.map(({ kind }) => kind),
      ['posts', 'comments', 'chats', 'events', 'tasks', 'members', 'alerts'],
    );
  });

  test("a household post is in a housemate's digest", async () => {
    match((await getLatestDigest(cat)).body, /Surprise party/);
  });

  test("a household post reaches neither an outsider's digest nor the AI request made for it", async () => {
    const outputs = [await getLatestDigest(ann), await listAiRequests(ann.uid), await lettersTo(ann.email)];
    for (const output of outputs) {
      match(JSON.stringify(output), /Pears are ripe/);
      doesNotMatch(JSON.stringify(output), new RegExp(`Surprise|${householdPost.id}`));
    }
  });

  test('chats and place alerts do not reach the AI', async () => {
    doesNotMatch(JSON.stringify(await listAiRequests(ann.uid)), /Private message|unread|School/);
  });

  test('with consent and a plan, the body is AI-written', async () => {
    const { aiWritten, body } = await getLatestDigest(ann);
    equal(aiWritten, true);
    match(body, /^In short:/);
  });

  for (const [description, person] of [
    ['consent', ben],
    ['a plan that covers the member', cat],
  ]) {
    test(`without ${description}, nothing goes to the AI`, async () => {
      deepEqual(await listAiRequests(person.uid), []);
      equal((await getLatestDigest(person)).aiWritten, false);
    });
  }

  test('one alert announces the digest', async () => {
    const { id } = await getLatestDigest(ben);
    deepEqual(
      (await listAlerts(ben, 'digest')).map(({ link }) => link),
      [`/digests/${id}`],
    );
  });

  test('the mail links to each item', async () => {
    match((await lettersTo(ann.email))[0].text, new RegExp(`http\\S+/post/${publicPost.id}`));
  });

  test('no mail is sent by default', async () => {
    deepEqual(await lettersTo(ben.email), []);
  });
});

describe('periods', () => {
  test('an empty period sends nothing', async () => {
    const expected = await listDigests(ben);
    await calendar.advanceDays(1);
    deepEqual(await listDigests(ben), expected);
  });

  test('after empty and missed days, a digest starts where the last one ended', async () => {
    const post = await calendar.addPost(dan, 'While the job was down');
    await calendar.advanceDays(3);
    const [latest, previous] = await listDigests(ben);
    deepEqual([latest.periodStart, latest.itemIds], [previous.periodEnd, [post.path]]);
  });

  test('a second sweep that read the same due schedules creates no digest', async () => {
    await calendar.addPost(dan, 'Once');
    const staleSchedules = await family.list({ from: 'digestSchedules' });
    await calendar.advanceDays(1);
    const expected = await listDigests(ben);
    await digestJobs.digests.run(
      serverContext({ familyId: family.id, now: calendar.getNow() + 1 }),
      staleSchedules,
    );
    deepEqual(await listDigests(ben), expected);
  });
});

describe('failures', () => {
  for (const mode of ['fail', 'hang', 'empty']) {
    test(`the plain digest is announced when the AI is in mode "${mode}"`, async (t) => {
      await setAiBehavior(ann.uid, { mode });
      t.after(() => setAiBehavior(ann.uid, {}));
      await calendar.addPost(dan, mode);
      await calendar.advanceDays(1, { ai: createAiStandIn({ timeoutMs: 200 }) });
      const digest = await getLatestDigest(ann);
      partialDeepStrictEqual(digest, { aiWritten: false, body: `• 1 new post\n  - Dan: ${mode}` });
      partialDeepStrictEqual(await listAlerts(ann, 'digest'), [{ link: `/digests/${digest.id}` }]);
    });
  }

  describe("when one member's mail fails", () => {
    before(async () => {
      await calendar.addPost(dan, 'Mail outage');
      await calendar.advanceDays(1, { mail: { send: () => Promise.reject(new Error('SMTP unavailable.')) } });
    });

    test('other members receive their digests', async () => {
      const digest = await getLatestDigest(ben);
      match(digest.body, /Mail outage/);
      partialDeepStrictEqual(await listAlerts(ben, 'digest'), [{ link: `/digests/${digest.id}` }]);
    });

    test('the retry job sends the mail once', async () => {
      await sweep('undeliveredDigests', family, { now: calendar.getNow() + HOUR });
      await sweep('undeliveredDigests', family, { now: calendar.getNow() + 2 * HOUR });
      equal((await lettersTo(ann.email)).filter(({ text }) => text.includes('Mail outage')).length, 1);
    });
  });
});

describe('stored digests follow access', () => {
  const waitForRedaction = (person, pattern) =>
    waitUntil(async () => doesNotMatch(JSON.stringify(await listDigests(person)), pattern));

  test('narrowing a post removes it and the AI text from the digests of those who lost access', async () => {
    await calendar.addPost(dan, 'Kept');
    const post = await calendar.addPost(dan, 'Overshared');
    await calendar.advanceDays(1);
    equal((await getLatestDigest(ann)).aiWritten, true);
    await dan.act('post.setAudience', { postId: post.id, audience: 'household' });
    await waitForRedaction(ann, /Overshared/);
    partialDeepStrictEqual(await getLatestDigest(ann), {
      aiWritten: false,
      body: '• 1 new post\n  - Dan: Kept',
    });
  });

  test('editing a post replaces its text in stored digests', async () => {
    const post = await calendar.addPost(dan, 'The door code is 4821');
    await calendar.advanceDays(1);
    await family.ref(post.path).update({ text: 'Ask me for the code' });
    await waitForRedaction(ann, /door code/);
    equal((await getLatestDigest(ann)).body, '• 1 new post\n  - Dan: Ask me for the code');
  });

  test('a post that is deleted after the sweep has read it is not left in a digest', async () => {
    const post = await calendar.addPost(dan, 'Deleted mid-sweep');
    const ctx = serverContext({ familyId: family.id, now: calendar.getNow() + 2 * HOUR });
    async function listThenDeletePost(query) {
      const documents = await family.list(query);
      if (!documents.some(({ id }) => id === post.id)) return documents;
      await family.ref(post.path).delete();
      await waitUntil(async () => ok(await family.get(`revocations/posts_${post.id}`)));
      // The trigger recorded the real time, so the revocation is repeated on the simulated clock.
      await revokeSource(ctx, post.path);
      return documents;
    }
    const schedule = await family.get(`digestSchedules/${cat.uid}`);
    await digestJobs.digests.run({ ...ctx, family: { ...family, list: listThenDeletePost } }, [schedule]);
    doesNotMatch(JSON.stringify(await listDigests(cat)), /Deleted mid-sweep/);
  });

  test('uninviting a member removes the event from their digests', async () => {
    const event = await createEventAs(dan, {
      title: 'Picnic',
      invitees: [ben],
      createdAt: calendar.getNow(),
    });
    await calendar.advanceDays(1);
    match((await getLatestDigest(ben)).body, /Picnic/);
    await family.ref(event.path).update({ inviteeIds: [dan.uid] });
    await waitForRedaction(ben, /Picnic/);
  });

  test("moving household removes its posts from the member's digests", async () => {
    await family.ref(`members/${cat.uid}`).update({ householdId: null });
    await waitForRedaction(cat, /Surprise party/);
  });

  test("removal deletes the member's digests and schedule", async () => {
    await family.ref(`members/${cat.uid}`).update({ status: 'removed' });
    await waitUntil(async () => deepEqual(await listDigests(cat), []));
    equal(await family.get(`digestSchedules/${cat.uid}`), null);
  });
});

test('changing the frequency and time zone moves the schedule', async () => {
  await setSettings(dan, 'digest', { digestFrequency: 'weekly' });
  await setSettings(dan, 'timeZone', { timeZone: 'Asia/Tokyo' });
  await waitUntil(async () => {
    const { dueAt } = await family.get(`digestSchedules/${dan.uid}`);
    equal(dueAt, getNextDigestTime('weekly', 'Asia/Tokyo', Date.now()));
  });
});
