import { deepEqual, equal } from 'node:assert/strict';
import { test } from 'node:test';
import { activeMembers } from '@porchlight/core/queries/family';
import { DAY } from '@porchlight/core/time';
import { createPerson, makeFamily, refused, serverContext, stranger } from '../support/world.js';

const redeem = (person, code, options) =>
  person.act('invite.redeem', { code, displayName: person.name }, options);

test('an invite shows the family, admits a member and sets their claim', async () => {
  const { ann, family } = await makeFamily({ Ann: null });
  const { code } = await ann.act('invite.create');
  equal(
    (await stranger().act('invite.preview', { code: `https://porchlight.example/join/${code}` })).familyName,
    'The Lamplighters',
  );
  const ben = await createPerson('Ben');
  await redeem(ben, ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());
  equal((await family.get(`members/${ben.uid}`)).role, 'member');
  deepEqual((await serverContext().auth.getUser(ben.uid)).customClaims, { familyId: family.id });
});

test('two people racing for a single-use invite yield one member', async () => {
  const { ann, family } = await makeFamily({ Ann: null });
  const { code } = await ann.act('invite.create');
  const racers = await Promise.all([createPerson('Ben'), createPerson('Cat')]);
  const results = await Promise.allSettled(racers.map((person) => redeem(person, code)));
  deepEqual(
    results.flatMap(({ reason }) => reason?.reason ?? []),
    ['inviteUsed'],
  );
  equal(await family.count(activeMembers()), 2);
});

test('an expired or revoked invite admits nobody', async () => {
  const { ann } = await makeFamily({ Ann: null });
  const { id, code } = await ann.act('invite.create', { shared: true });
  const ben = await createPerson('Ben');
  await refused(redeem(ben, code, { now: Date.now() + 15 * DAY }), 'inviteExpired');
  await ann.act('invite.revoke', { inviteId: id });
  await refused(redeem(ben, code), 'inviteRevoked');
});

test('only an admin of this family invites, and an account is in one family', async () => {
  const [{ ann, ben }, { zoe }] = await Promise.all([
    makeFamily({ Ann: null, Ben: null }),
    makeFamily({ Zoe: null }),
  ]);
  await refused(ben.act('invite.create'), 'adminOnly');
  await refused(zoe.act('invite.create', {}, { familyId: ann.familyId }), 'notMember');
  await refused(stranger().act('invite.create'), 'signInAgain');
  await refused(redeem(zoe, (await ann.act('invite.create')).code), 'alreadyInFamily');
});

test('guessing is stopped after twenty wrong codes', async () => {
  const guesser = stranger();
  for (let guess = 10; guess < 30; guess += 1)
    await refused(guesser.act('invite.preview', { code: `AAAAAA${guess}` }), 'inviteUnknown');
  await refused(guesser.act('invite.preview', { code: 'AAAAAA99' }), 'tooFast');
});

test('a member who leaves and rejoins keeps their withheld permissions', async () => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const { code } = await ann.act('invite.create', { shared: true });
  await family.ref(`members/${ben.uid}`).update({ 'permissions.viewLocation': false });
  await ben.act('family.leave', { isFamilyDeletionConfirmed: false });
  await redeem(ben, code);
  equal((await family.get(`members/${ben.uid}`)).permissions.viewLocation, false);
});
