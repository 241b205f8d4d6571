import { deepEqual, equal, partialDeepStrictEqual } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { ACTIVE_SHARES_MAX, getPositionPath, getSharePath } from '@porchlight/core/location';
import { queryPlaceWatchers } from '@porchlight/core/queries/location';
import { DAY, MINUTE } from '@porchlight/core/time';
import { evaluateGeofences } from '../../backend/models/geofences.js';
import { endShare, endShareIfExpired } from '../../backend/models/locationShares.js';
import { SCHOOL, saveSchool, startShare, writePosition } from '../support/location.js';
import {
  listAlerts,
  makeFamily,
  refused,
  serverContext,
  stranger,
  sweep,
  waitUntil,
} from '../support/world.js';

const waitForFields = (family, path, expected) =>
  waitUntil(async () => partialDeepStrictEqual(await family.get(path), expected));

const listAlertTitles = async (person) =>
  (await listAlerts(person, 'place')).map(({ title }) => title).sort();

/** Creates a family in which Ben shares with Ann from 500 m outside SCHOOL. */
async function createSharingFamily(shareOptions) {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const share = await startShare(ben, [ann], shareOptions);
  await writePosition(ben, share, { distanceM: 500 });
  return { ann, ben, family, share };
}

/** Also gives Ann a place at SCHOOL, and waits for its baseline. */
async function createWatchingFamily() {
  const fixture = await createSharingFamily({ mode: 'h1' });
  const placePath = await saveSchool(fixture.ann, fixture.ben);
  await waitForFields(fixture.family, placePath, { lastInside: false });
  return { ...fixture, placePath };
}

async function waitForShareEnd({ family, share }) {
  await waitForFields(family, getSharePath(share.id), { status: 'ended' });
  await waitUntil(async () => equal(await family.get(getPositionPath(share.id)), null));
}

/** Runs the position trigger's evaluation in this process, for a position at the centre of SCHOOL. */
function evaluateArrival({ family, share }, capturedAt = Date.now()) {
  const position = {
    lastLat: SCHOOL.lat,
    lastLng: SCHOOL.lng,
    accuracyM: 15,
    lastAt: capturedAt,
    receivedAt: capturedAt,
  };
  return evaluateGeofences(serverContext({ familyId: family.id }), share, position);
}

describe('share actions', async () => {
  const { ann, ben, cat, dan, family } = await makeFamily({ Ann: null, Ben: null, Cat: null, Dan: null });
  const { channelId } = await ben.act('channel.openDirect', { memberId: cat.uid });
  await family.ref(`members/${dan.uid}/blocks/${ben.uid}`).set({ blockedId: ben.uid });

  test('the server clock sets endsAt', async () => {
    const now = Date.now();
    const share = await startShare(ben, [cat], { now });
    equal((await family.get(getSharePath(share.id))).endsAt, now + 15 * MINUTE);
  });

  test('viewers exclude the sharer, duplicates, non-members and blocks', async () => {
    const share = await startShare(ben, [ben, cat, cat, dan, { uid: 'unknown' }]);
    deepEqual(share.viewerIds, [cat.uid]);
  });

  test('a share needs a viewer', () => refused(startShare(ben, []), 'noViewers'));

  test('a chat share takes the members of the channel as viewers', async () => {
    const share = await ben.act('location.startInChannel', { channelId, mode: 'h1' });
    deepEqual(share.viewerIds, [cat.uid]);
  });

  test('a chat share must be timed', () =>
    refused(ben.act('location.startInChannel', { channelId, mode: 'always' }), 'badInput'));

  test('only a member of the channel can share in it', () =>
    refused(ann.act('location.startInChannel', { channelId, mode: 'h1' }), 'notFound'));

  test('the sharer can replace the viewers', async () => {
    const share = await startShare(ben, [cat]);
    await ben.act('location.setViewers', { shareId: share.id, viewerIds: [ann.uid] });
    deepEqual((await family.get(getSharePath(share.id))).viewerIds, [ann.uid]);
  });

  test('an admin cannot change the viewers', async () => {
    const share = await startShare(ben, [cat]);
    await refused(ann.act('location.setViewers', { shareId: share.id, viewerIds: [dan.uid] }), 'notFound');
  });

  test('the viewers of an expired share cannot be changed', async () => {
    const share = await startShare(ben, [cat], { now: Date.now() - 16 * MINUTE });
    await refused(ben.act('location.setViewers', { shareId: share.id, viewerIds: [ann.uid] }), 'shareEnded');
  });

  test('a member can run at most ACTIVE_SHARES_MAX shares', async () => {
    for (let index = 0; index < ACTIVE_SHARES_MAX; index += 1) await startShare(cat, [ann]);
    await refused(startShare(cat, [ann]), 'tooManyShares');
  });
});

describe('the end of a share', { concurrency: true }, () => {
  test('the sweep ends an expired share and deletes its coordinates', async () => {
    const fixture = await createSharingFamily();
    await sweep('endExpiredShares', fixture.family, { now: fixture.share.endsAt });
    await waitForShareEnd(fixture);
  });

  test('a Stop that leaves the coordinates has them deleted', async () => {
    const fixture = await createSharingFamily();
    await fixture.family.ref(getSharePath(fixture.share.id)).update({ status: 'ended' });
    await waitForShareEnd(fixture);
  });

  test('an ended share is deleted after a day', async () => {
    const { family, share } = await createSharingFamily();
    await sweep('endExpiredShares', family, { now: share.endsAt });
    await sweep('deleteEndedShares', family, { now: share.endsAt + DAY });
    equal(await family.get(getSharePath(share.id)), null);
  });

  test('a whileOpen share ends when its device stops reporting', async () => {
    const fixture = await createSharingFamily({ mode: 'whileOpen' });
    await sweep('endExpiredShares', fixture.family, { now: Date.now() + 2 * MINUTE });
    await waitForShareEnd(fixture);
  });

  test('a renewed lease survives a sweep that queried it earlier', async () => {
    const { family, share } = await createSharingFamily({ mode: 'whileOpen', now: Date.now() - MINUTE });
    const { receivedAt } = await family.get(getPositionPath(share.id));
    await waitForFields(family, getSharePath(share.id), { endsAt: receivedAt + 2 * MINUTE });
    await endShareIfExpired(serverContext({ familyId: family.id, now: share.endsAt }), share.id);
    equal((await family.get(getSharePath(share.id))).status, 'active');
  });

  for (const [description, memberFields] of Object.entries({
    removal: { status: 'removed' },
    'signing out everywhere': { validSince: Math.ceil(Date.now() / 1000) + 600 },
  })) {
    test(`${description} ends the member’s shares`, async () => {
      const fixture = await createSharingFamily({ mode: 'always' });
      await fixture.family.ref(`members/${fixture.ben.uid}`).update(memberFields);
      await waitForShareEnd(fixture);
    });
  }

  test('a block by the only viewer ends the share', async () => {
    const { ann, ben, family, share } = await createSharingFamily();
    await family.ref(`members/${ann.uid}/blocks/${ben.uid}`).set({ blockedId: ben.uid });
    await waitForShareEnd({ family, share });
  });
});

describe('place alerts', { concurrency: true }, () => {
  test('concurrent deliveries of one position alert once', async () => {
    const fixture = await createWatchingFamily();
    const capturedAt = Date.now();
    await Promise.all([evaluateArrival(fixture, capturedAt), evaluateArrival(fixture, capturedAt)]);
    deepEqual(await listAlertTitles(fixture.ann), ['Ben arrived at School']);
  });

  test('the sweep sends the correction when the debounce ends', async () => {
    const { ann, ben, family, share, placePath } = await createWatchingFamily();
    await evaluateArrival({ family, share });
    await writePosition(ben, share, { distanceM: 500 });
    await waitForFields(family, placePath, { lastInside: false, reportedInside: true });
    await sweep('sendPlaceCorrections', family, { now: Date.now() + 10 * MINUTE });
    deepEqual(await listAlertTitles(ann), ['Ben arrived at School', 'Ben left School']);
  });

  test('a position that is processed after Stop does not alert', async () => {
    const fixture = await createWatchingFamily();
    await endShare(serverContext({ familyId: fixture.family.id }), fixture.share.id);
    await evaluateArrival(fixture);
    deepEqual(await listAlertTitles(fixture.ann), []);
  });

  test('an owner without the viewLocation permission is not alerted', async () => {
    const fixture = await createWatchingFamily();
    await fixture.family.ref(`members/${fixture.ann.uid}`).update({ 'permissions.viewLocation': false });
    await evaluateArrival(fixture);
    deepEqual(await listAlertTitles(fixture.ann), []);
  });

  test('the place of an admin who is not a viewer records nothing', async () => {
    const { ann, ben, cat, family } = await makeFamily({ Ann: null, Ben: null, Cat: null });
    const placePath = await saveSchool(ann, ben);
    await evaluateArrival({ family, share: await startShare(ben, [cat]) });
    equal((await family.get(placePath)).lastInside, undefined);
  });

  test('the end of a share clears lastInside', async () => {
    const { family, share, placePath } = await createWatchingFamily();
    await family.ref(getSharePath(share.id)).update({ status: 'ended' });
    await waitForFields(family, placePath, { lastInside: null });
  });

  test('removing the watched member deletes the place and its watcher record', async () => {
    const { ann, ben, family, placePath } = await createWatchingFamily();
    await waitForFields(family, `members/${ben.uid}/placeWatchers/${ann.uid}`, { placeCount: 1 });
    await family.ref(`members/${ben.uid}`).update({ status: 'removed' });
    await waitUntil(async () => deepEqual(await family.list(queryPlaceWatchers(ben.uid)), []));
    equal(await family.get(placePath), null);
  });
});

describe('a Stop from a signed-out device', () => {
  let fixture;

  const getStopToken = async ({ uid }) =>
    (await serverContext().root.get(`accounts/${uid}`)).locationStopToken;
  const sendStop = (sharer, token) =>
    stranger().act('location.stopWithToken', { sharerId: sharer.uid, shareId: fixture.share.id, token });

  before(async () => {
    fixture = await createSharingFamily();
  });

  test('is refused with another account’s token', async () => {
    await refused(sendStop(fixture.ben, await getStopToken(fixture.ann)), 'notAllowed');
  });

  test('is refused for another member’s share', async () => {
    await refused(sendStop(fixture.ann, await getStopToken(fixture.ann)), 'notAllowed');
  });

  test('ends the share with the sharer’s token', async () => {
    await sendStop(fixture.ben, await getStopToken(fixture.ben));
    await waitForShareEnd(fixture);
  });
});
