import { deepEqual, doesNotMatch, equal, rejects } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { INVITE_DAYS } from '@porchlight/core/family';
import { queryGroupImportById, queryGroupImportsByMember } from '@porchlight/core/queries/imports';
import { DAY } from '@porchlight/core/time';
import { findPerson, listGivenNames, makeFamilyWithTree } from '../support/imports.js';
import { createPerson, lettersTo, refused, serverContext, sweep, waitUntil } from '../support/world.js';
import { purgeImportsByMember } from '../../backend/models/imports/purge.js';

let family, ann, ben;
before(async () => ({ family, ann, ben } = await makeFamilyWithTree({ Ann: null, Ben: null })));

const createAddress = () => `${randomUUID()}@example.com`;

/** Imports one person as Ann. Returns the stored invitee with its `importId`. */
async function importInvitee(person, importId = ann.newId()) {
  await ann.act('groupImport.create', { importId, people: [person], region: 'GB' });
  const { invitees } = await family.get(queryGroupImportById(ann.uid, importId).doc);
  return { ...invitees[0], importId };
}

for (const action of ['create', 'sendInvite']) {
  test(`groupImport.${action} requires an admin`, () =>
    refused(ben.act(`groupImport.${action}`), 'adminOnly'));
}

test('an invitee is linked to their person on joining', async () => {
  const { inviteId, personId } = await importInvitee({ name: 'Cleo Lee' });
  const { code } = await family.get(`invites/${inviteId}`);
  const cleo = await createPerson('Cleo');
  await cleo.act('invite.redeem', { code, displayName: 'Auntie' });
  await waitUntil(async () => equal((await family.get(`persons/${personId}`)).memberId, cleo.uid));
});

test('an import sends nothing', async () => {
  const { address } = await importInvitee({ name: 'Dan', address: createAddress() });
  deepEqual(await lettersTo(address), []);
});

test('sending an invite twice delivers it once', async () => {
  const { importId, inviteId, address } = await importInvitee({ name: 'Eve', address: createAddress() });
  await ann.act('groupImport.sendInvite', { importId, inviteId });
  await ann.act('groupImport.sendInvite', { importId, inviteId });
  equal((await lettersTo(address)).length, 1);
});

test('an invite can be sent again after a failed delivery', async () => {
  const { importId, inviteId, address } = await importInvitee({ name: 'Fay', address: createAddress() });
  const mail = { send: () => Promise.reject(new Error('Simulated outage')) };
  await rejects(ann.act('groupImport.sendInvite', { importId, inviteId }, { services: { mail } }));
  await ann.act('groupImport.sendInvite', { importId, inviteId });
  equal((await lettersTo(address)).length, 1);
});

test('the address is on neither the person nor the invite', async () => {
  const { inviteId, personId } = await importInvitee({ name: 'Gus', address: '07700 900123' });
  doesNotMatch(
    JSON.stringify(await family.getAll([`invites/${inviteId}`, `persons/${personId}`])),
    /7700 ?900123/,
  );
});

test('a phone number is refused as a name', () =>
  refused(importInvitee({ name: '+44 7700 900123' }), 'nameHasAddress'));

test('a repeated request creates one person', async () => {
  const { importId } = await importInvitee({ name: 'Hal' });
  await importInvitee({ name: 'Hal' }, importId);
  equal((await listGivenNames(ann)).filter((name) => name === 'Hal').length, 1);
});

test("an existing person's open invite is reused", async () => {
  const { inviteId, personId } = await importInvitee({ name: 'Ida' });
  equal((await importInvitee({ name: 'Ida', personId })).inviteId, inviteId);
});

test('one unavailable person cancels the whole list', async () => {
  const people = [{ name: 'Jo' }, { name: 'Ben', personId: (await findPerson(ann, 'Ben')).id }];
  await refused(ann.act('groupImport.create', { importId: ann.newId(), people }), 'inviteeUnavailable');
  equal(await findPerson(ann, 'Jo'), undefined);
});

test('the addresses are deleted when the invites expire', async () => {
  await importInvitee({ name: 'Kim' });
  await sweep('expiredGroupImports', family, { now: Date.now() + INVITE_DAYS * DAY });
  equal(await family.count(queryGroupImportsByMember(ann.uid)), 0);
});

test("purgeImportsByMember deletes the member's addresses", async () => {
  await importInvitee({ name: 'Lou' });
  await purgeImportsByMember(serverContext({ familyId: family.id }), ann.uid);
  equal(await family.count(queryGroupImportsByMember(ann.uid)), 0);
});
