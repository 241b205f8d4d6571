import { deepEqual, equal, ok, rejects } from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { doc, getDocFromServer } from 'firebase/firestore';
import { ALL_PERMISSIONS } from '@porchlight/core/permissions';
import { queryActiveAdmins } from '@porchlight/core/queries/family';
import { collectRefusals, getMember, listLogEntries } from '../support/admin.js';
import { bareClient } from '../support/client.js';
import { joinFamily, lettersTo, makeFamily, refused, serverContext, stranger } from '../support/world.js';
import { endMembership } from '../../backend/models/membership.js';

const setRole = (admin, person, role) => admin.act('member.setRole', { memberId: person.uid, role });
const readFamily = (client, family) => getDocFromServer(doc(client.db, `families/${family.id}`));

async function createTwoAdmins() {
  const fixture = await makeFamily({ Dan: null, Eve: null });
  await setRole(fixture.dan, fixture.eve, 'admin');
  return fixture;
}

let ann, ben, cat, family;
before(async () => {
  ({ ann, ben, cat, family } = await makeFamily({ Ann: null, Ben: 'north', Cat: 'north' }));
});

describe('access', () => {
  const adminActions = [
    'family.rename',
    'member.remove',
    'member.setRole',
    'member.setPermission',
    'invite.send',
    'invite.revoke',
    'household.create',
    'household.rename',
    'household.delete',
    'household.assign',
    'household.cancelRequest',
  ];
  for (const action of adminActions) {
    test(`${action} refuses a non-admin`, () => refused(ben.act(action), 'adminOnly'));
  }

  test('an unknown member id is refused', () =>
    refused(setRole(ann, { uid: 'unknown' }, 'admin'), 'memberInactive'));
});

describe('family.rename', () => {
  before(() => ann.act('family.rename', { name: '  The  Brights ' }));

  test('stores the normalized name', async () => equal((await family.get()).name, 'The Brights'));

  test('is logged with its actor', async () => {
    const [entry] = await listLogEntries(family, 'familyRenamed');
    deepEqual([entry.actorId, entry.name], [ann.uid, 'The Brights']);
  });
});

describe('invite.send', () => {
  const email = `${randomUUID()}@example.com`;
  let invite;
  before(async () => {
    invite = await ann.act('invite.create');
    await ann.act('invite.send', { inviteId: invite.id, address: email });
  });

  test('mails the link', async () => ok((await lettersTo(email))[0].text.includes(`/join/${invite.code}`)));

  test('does not store the address', async () => {
    ok(!JSON.stringify(await family.get(`invites/${invite.id}`)).includes(email));
  });

  test('texts a phone number', async () => {
    const lineNumber = randomInt(1000, 9999);
    await ann.act('invite.send', { inviteId: invite.id, address: `(303) 555-${lineNumber}`, region: 'US' });
    equal((await lettersTo(`+1303555${lineNumber}`))[0].channel, 'sms');
  });

  test('refuses a revoked invite', async () => {
    await ann.act('invite.revoke', { inviteId: invite.id });
    await refused(ann.act('invite.send', { inviteId: invite.id, address: email }), 'inviteRevoked');
  });
});

describe('member.setPermission', () => {
  before(() => ann.act('member.setPermission', { memberId: ben.uid, permission: 'post', isAllowed: false }));

  test('changes only that permission', async () => {
    deepEqual((await getMember(ben)).permissions, { ...ALL_PERMISSIONS, post: false });
  });

  test('applies to the next call with the existing token', () => {
    const file = {
      id: `${ben.newId()}.image`,
      holder: `posts/${ben.newId()}`,
      contentType: 'image/jpeg',
      bytes: 1,
    };
    return refused(ben.act('media.reserve', file), 'withheld');
  });
});

describe('the only admin', () => {
  test('cannot step down', () => refused(setRole(ann, ann, 'member'), 'lastAdmin'));
  test('cannot remove themselves', () =>
    refused(ann.act('member.remove', { memberId: ann.uid }), 'cannotRemoveSelf'));
  test('cannot leave while other members remain', () =>
    refused(endMembership(serverContext({ familyId: family.id }), ann.uid, 'left'), 'lastAdmin'));
});

test("a demotion revokes the former admin's open invites", async () => {
  await setRole(ann, ben, 'admin');
  const { code } = await ben.act('invite.create');
  await setRole(ann, ben, 'member');
  await refused(stranger().act('invite.preview', { code }), 'inviteRevoked');
});

describe('member.remove', () => {
  let client, sharedInvite, personalInvite;
  before(async () => {
    client = await bareClient(cat);
    sharedInvite = await ann.act('invite.create', { shared: true });
    personalInvite = await ann.act('invite.create');
    await ann.act('member.remove', { memberId: cat.uid });
  });

  test('marks the member removed', async () => equal((await getMember(cat)).status, 'removed'));
  test("clears the account's familyId", async () => {
    equal((await serverContext().root.get(`accounts/${cat.uid}`)).familyId, null);
  });
  test('removes them from their household', async () => {
    deepEqual((await family.get('households/north')).memberIds, [ben.uid]);
  });
  test('denies a read with the old token', () =>
    rejects(readFamily(client, family), { code: 'permission-denied' }));
  test('refuses an action with the old token', () => refused(cat.act('media.usage'), 'notMember'));
  test('revokes shared invites', () =>
    refused(stranger().act('invite.preview', { code: sharedInvite.code }), 'inviteRevoked'));
  test('bars their return through an earlier personal invite', () =>
    refused(
      cat.act('invite.redeem', { code: personalInvite.code, displayName: 'Cat' }),
      'needsPersonalInvite',
    ));
  test('allows their return through a new personal invite', async () => {
    await joinFamily(ann, cat);
    equal((await getMember(cat)).status, 'active');
  });
});

test("removing an admin revokes the other admins' personal invites", async () => {
  const { dan, eve } = await createTwoAdmins();
  const { code } = await dan.act('invite.create');
  await dan.act('member.remove', { memberId: eve.uid });
  await refused(stranger().act('invite.preview', { code }), 'inviteRevoked');
});

describe('session.revokeAll', () => {
  let client;
  before(async () => {
    client = await bareClient(ben);
    await ben.act('session.revokeAll');
  });

  test('refuses an action with an earlier token', () => refused(ben.act('media.usage'), 'signInAgain'));
  test('denies a read with an earlier token', () =>
    rejects(readFamily(client, family), { code: 'permission-denied' }));
  test('accepts a later sign-in', async () => {
    ben.authTime = (await getMember(ben)).validSince;
    equal((await ben.act('media.usage')).usedBytes, 0);
  });
});

describe('two admins acting at once', { concurrency: true }, () => {
  const races = {
    'demote each other': (actor, other) => setRole(actor, other, 'member'),
    'both step down': (actor) => setRole(actor, actor, 'member'),
    'remove each other': (actor, other) => actor.act('member.remove', { memberId: other.uid }),
  };
  for (const [description, runAction] of Object.entries(races)) {
    test(`one admin remains when they ${description}`, async () => {
      const { dan, eve, family: racedFamily } = await createTwoAdmins();
      await collectRefusals([runAction(dan, eve), runAction(eve, dan)]);
      equal(await racedFamily.count(queryActiveAdmins()), 1);
    });
  }
});
