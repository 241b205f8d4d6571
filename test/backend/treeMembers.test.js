import { deepEqual, equal, notEqual, ok, partialDeepStrictEqual } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { queryPersonByMember } from '@porchlight/core/queries/tree';
import { childrenOf } from '@porchlight/core/tree';
import { editProfile, readTree, runTreeEdit } from '../support/tree.js';
import {
  createPerson,
  listAlerts,
  makeFamily,
  refused,
  scene,
  uploadAs,
  waitUntil,
} from '../support/world.js';

const { ann, family } = await makeFamily({ Ann: null });

const getPerson = (personId) => family.get(`persons/${personId}`);
const addPerson = async (profile) => (await runTreeEdit(ann, 'addPerson', { profile })).personId;
const hasAlert = async (member, text) =>
  (await listAlerts(member, 'request')).some(({ body }) => body.includes(text));

function waitForLinkedPerson(member) {
  return waitUntil(async () => {
    const [person] = await family.list(queryPersonByMember(member.uid));
    ok(person);
    return person;
  });
}

/** Adds a member by an invite with `inviteFields`, and returns them with the `personId` that the trigger linked. */
async function addMember(displayName, inviteFields) {
  const member = await createPerson(displayName);
  const { code } = await ann.act('invite.create', inviteFields);
  Object.assign(member, await member.act('invite.redeem', { code, displayName }));
  return Object.assign(member, { personId: (await waitForLinkedPerson(member)).id });
}

await waitForLinkedPerson(ann);
const ben = await addMember('Ben de Roy');

describe('joining', () => {
  test('a new member gets a person with their name', async () => {
    partialDeepStrictEqual(await getPerson(ben.personId), { givenName: 'Ben de', surname: 'Roy' });
  });

  test('addSelf returns the member’s existing person', async () => {
    deepEqual(await ben.act('tree.addSelf'), { personId: ben.personId });
  });

  test('a personal invite links its person', async () => {
    const personId = await addPerson({ givenName: 'Invited' });
    equal((await addMember('Ivy', { personId })).personId, personId);
  });

  test('a personal invite does not take over a linked person', async () => {
    notEqual((await addMember('Joe', { personId: ben.personId })).personId, ben.personId);
  });
});

describe('a pending claim', () => {
  let personId;
  before(async () => {
    personId = await addPerson({ givenName: 'Pending' });
    await ben.act('tree.claim', { personId });
  });

  test('does not link the member', async () => equal((await getPerson(personId)).memberId, undefined));
  test('alerts the admins', async () => ok(await hasAlert(ann, 'says they are Pending')));
  test('cannot be approved by the claimant', () =>
    refused(ben.act('tree.answerClaim', { memberId: ben.uid, personId, isApproved: true }), 'adminOnly'));

  test('is deleted when an admin declines it', async () => {
    await ann.act('tree.answerClaim', { memberId: ben.uid, personId, isApproved: false });
    equal(await family.get(`treeClaims/${ben.uid}`), null);
  });
});

test('a claim that would give a person four birth parents is refused', async () => {
  const member = await addMember('Kim');
  const personId = await addPerson({ givenName: 'Kimberly' });
  const relatives = ['Mum', 'Dad'].map((givenName) => ({ profile: { givenName } }));
  await runTreeEdit(ann, 'addParents', { personId, relatives });
  await runTreeEdit(member, 'addParents', { personId: member.personId, relatives });
  await member.act('tree.claim', { personId });
  const approval = ann.act('tree.answerClaim', { memberId: member.uid, personId, isApproved: true });
  await refused(approval, 'tooManyBirthParents');
});

describe('an approved claim', () => {
  let cat;
  let personId;
  before(async () => {
    cat = await addMember('Cat');
    await runTreeEdit(cat, 'addChild', {
      personId: cat.personId,
      relative: { profile: { givenName: 'Kit' } },
    });
    const photoId = await uploadAs(cat, `persons/${cat.personId}`, await scene('lake', 0, 64));
    await editProfile(cat, cat.personId, { birthPlace: 'Lyon', photoId });
    personId = await addPerson({ givenName: 'Catherine' });
    await cat.act('tree.claim', { personId });
    await ann.act('tree.answerClaim', { memberId: cat.uid, personId, isApproved: true });
  });

  test('links the member', async () => equal((await getPerson(personId)).memberId, cat.uid));
  test('deletes the member’s previous person', async () => equal(await getPerson(cat.personId), null));

  test('fills only the empty fields from the previous person', async () => {
    partialDeepStrictEqual(await getPerson(personId), { givenName: 'Catherine', birthPlace: 'Lyon' });
  });

  test('keeps the previous person’s photo readable', async () => {
    const file = { holder: `persons/${personId}`, name: (await getPerson(personId)).photoId };
    const { urls } = await ann.act('media.urls', { files: [file] });
    equal((await fetch(urls[0])).status, 200);
  });

  test('moves the previous person’s relations', async () => {
    const children = childrenOf((await readTree(ann)).tree, personId);
    deepEqual(
      children.map(({ person }) => person.givenName),
      ['Kit'],
    );
  });
});

test('a linked person cannot be claimed', () =>
  refused(ann.act('tree.claim', { personId: ben.personId }), 'personNotClaimable'));

test('a member cannot unlink another member', async () => {
  await refused(
    ben.act('tree.unlinkMember', { personId: (await waitForLinkedPerson(ann)).id }),
    'notAllowed',
  );
});

test('deathEnteredBy survives an undo', async () => {
  const personId = await addPerson({ givenName: 'Gran' });
  await ben.act('tree.undo', await editProfile(ben, personId, { deathDate: '1990' }));
  partialDeepStrictEqual(await getPerson(personId), { deceased: false, deathEnteredBy: [ben.uid] });
});

describe('a person that an admin unlinked', () => {
  let dan;
  before(async () => {
    dan = await addMember('Dan');
    await ann.act('tree.unlinkMember', { personId: dan.personId });
  });

  test('keeps the member in linkedMemberIds', async () => {
    partialDeepStrictEqual(await getPerson(dan.personId), { memberId: null, linkedMemberIds: [dan.uid] });
  });

  test('alerts the member', async () => ok(await hasAlert(dan, 'unlinked your account')));
  test('cannot be deleted', () =>
    refused(runTreeEdit(ann, 'deletePerson', { personId: dan.personId }), 'memberPersonKept'));
  test('cannot be marked dead by a member', () =>
    refused(editProfile(ben, dan.personId, { deceased: true }), 'memberDeathAdminOnly'));

  test('is not linked by the admin’s own claim', async () => {
    deepEqual(await ann.act('tree.claim', { personId: dan.personId }), { status: 'pending' });
  });

  test('alerts the member when an admin marks it dead', async () => {
    await editProfile(ann, dan.personId, { deceased: true });
    ok(await hasAlert(dan, 'as having died'));
  });
});

test('a deleted member’s person stays, unlinked', async () => {
  const eve = await addMember('Eve');
  await family.ref(`members/${eve.uid}`).update({ status: 'deleted' });
  await waitUntil(async () =>
    partialDeepStrictEqual(await getPerson(eve.personId), { memberId: null, linkedMemberIds: [eve.uid] }),
  );
});
