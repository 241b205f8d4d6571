import { deepEqual, equal } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { getHouseholdChannelId } from '@porchlight/core/chat';
import { collectRefusals, getMember } from '../support/admin.js';
import { sendMessageAs, syncChannels } from '../support/chat.js';
import { listAlerts, makeFamily, postAs, refused } from '../support/world.js';

let ann, ben, cat, family;
before(async () => {
  ({ ann, ben, cat, family } = await makeFamily({ Ann: null, Ben: null, Cat: null }));
});

const assignMember = (person, householdId) =>
  ann.act('household.assign', { memberId: person.uid, householdId });
const answerRequest = (actor, person, isAccepted) =>
  actor.act('household.answerRequest', { memberId: person.uid, isAccepted });
const getHousehold = (householdId) => family.get(`households/${householdId}`);
const getHouseholdId = async (person) => (await getMember(person)).householdId;

async function createHousehold(resident) {
  const { householdId } = await ann.act('household.create', { name: 'North' });
  await assignMember(resident, householdId);
  return householdId;
}

async function createHouseholdWithPost(resident) {
  const householdId = await createHousehold(resident);
  await postAs(resident, { text: 'Private', audience: 'household' });
  return householdId;
}

describe('a household without content', () => {
  let householdId;
  before(async () => {
    householdId = await createHousehold(ben);
  });

  test('admits a member at once', async () => {
    await assignMember(cat, householdId);
    equal(await getHouseholdId(cat), householdId);
  });

  test('lists a member once after a repeated assignment', async () => {
    await assignMember(ben, householdId);
    equal((await getHousehold(householdId)).memberIds.filter((id) => id === ben.uid).length, 1);
  });

  test('can be renamed', async () => {
    await ann.act('household.rename', { householdId, name: 'South' });
    equal((await getHousehold(householdId)).name, 'South');
  });

  describe('after deletion', () => {
    before(() => ann.act('household.delete', { householdId }));

    test('has no document', async () => equal(await getHousehold(householdId), null));
    test('leaves its members unassigned', async () => equal(await getHouseholdId(ben), null));
  });
});

describe('an outside admin who asks to join a household with a post', () => {
  let householdId;
  before(async () => {
    householdId = await createHouseholdWithPost(ben);
    await assignMember(ann, householdId);
  });

  test('is not moved', async () => equal(await getHouseholdId(ann), null));
  test('cannot accept their own request', () => refused(answerRequest(ann, ann, true), 'notAllowed'));
  test('cannot be accepted by another outsider', () => refused(answerRequest(cat, ann, true), 'notAllowed'));

  test('alerts the household once, however often they ask', async () => {
    await assignMember(ann, householdId);
    equal((await listAlerts(ben, 'request')).length, 1);
  });

  test('is moved when a member of the household accepts', async () => {
    await answerRequest(ben, ann, true);
    equal(await getHouseholdId(ann), householdId);
  });
});

test('an admin inside a household with content adds a member at once', async () => {
  deepEqual(await assignMember(cat, await createHouseholdWithPost(ann)), { status: 'moved' });
});

test('an album makes consent necessary', async () => {
  const householdId = await createHousehold(ben);
  const album = {
    authorId: ben.uid,
    title: 'Ours',
    audience: 'household',
    audienceKey: `household:${householdId}`,
  };
  await family.ref(`albums/${ben.newId()}`).set({ ...album, createdAt: new Date() });
  deepEqual(await assignMember(cat, householdId), { status: 'requested' });
});

test('a chat message makes consent necessary', async () => {
  const householdId = await createHousehold(ben);
  await sendMessageAs(ben, getHouseholdChannelId(householdId), { text: 'Private' });
  deepEqual(await assignMember(cat, householdId), { status: 'requested' });
});

describe('a pending request', () => {
  let householdId;
  before(async () => {
    householdId = await createHouseholdWithPost(ben);
  });

  test('cannot be accepted after a decline', async () => {
    await assignMember(cat, householdId);
    await answerRequest(ben, cat, false);
    await refused(answerRequest(ben, cat, true), 'householdRequestClosed');
  });

  test('cannot be accepted after a cancellation', async () => {
    await assignMember(cat, householdId);
    await ann.act('household.cancelRequest', { memberId: cat.uid });
    await refused(answerRequest(ben, cat, true), 'householdRequestClosed');
  });

  test('takes only one of two concurrent answers', async () => {
    await assignMember(cat, householdId);
    const refusals = await collectRefusals([answerRequest(ben, cat, true), answerRequest(ben, cat, false)]);
    deepEqual(refusals, ['householdRequestClosed']);
  });
});

describe('a household with content that is emptied', () => {
  let householdId;
  before(async () => {
    householdId = await createHouseholdWithPost(ben);
    await assignMember(cat, householdId);
    await assignMember(ben, null);
  });

  test('is archived', async () => equal((await getHousehold(householdId)).archived, true));
  test('is never refilled', () => refused(assignMember(ann, householdId), 'householdArchived'));
  test('loses its pending requests', async () =>
    equal(await family.get(`householdRequests/${cat.uid}`), null));
});

test('deleting a household with content archives it', async () => {
  const householdId = await createHouseholdWithPost(ben);
  await ann.act('household.delete', { householdId });
  equal((await getHousehold(householdId)).archived, true);
});

test('an admin cannot enter a household by emptying and joining it at once', async () => {
  const householdId = await createHouseholdWithPost(ben);
  await collectRefusals([assignMember(ben, null), assignMember(ann, householdId)]);
  deepEqual((await getHousehold(householdId)).memberIds, []);
});

test('removing the last member of a household with content archives it', async () => {
  const householdId = await createHouseholdWithPost(cat);
  await ann.act('member.remove', { memberId: cat.uid });
  equal((await getHousehold(householdId)).archived, true);
});

test('a move removes the member from the household channel in the same commit', async () => {
  const householdId = await createHousehold(ben);
  await syncChannels(ben);
  await assignMember(ben, null);
  const { updateTime } = await family.ref(`members/${ben.uid}`).get();
  const readChannel = (tx) => family.get(`channels/${getHouseholdChannelId(householdId)}`, tx);
  const channel = await family
    .ref()
    .firestore.runTransaction(readChannel, { readOnly: true, readTime: updateTime });
  deepEqual(channel.memberIds, []);
});
