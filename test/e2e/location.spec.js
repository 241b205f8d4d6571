import { getPositionPath, getSharePath } from '@porchlight/core/location';
import { queryPlacesByOwner, querySharesBySharer } from '@porchlight/core/queries/location';
import { MINUTE } from '@porchlight/core/time';
import { getPointNorthOfSchool, saveSchool, startShare, writePosition } from '../support/location.js';
import {
  button,
  expect,
  field,
  inspect,
  listAlerts,
  makeFamily,
  matchName,
  shown,
  sweep,
  test,
} from './support/journey.js';

function buildGeolocation(distanceM) {
  const { lat, lng } = getPointNorthOfSchool(distanceM);
  return { latitude: lat, longitude: lng, accuracy: 15 };
}

const VIEWER_DEVICE = { path: '/location' };
const SHARER_DEVICE = { path: '/location', permissions: ['geolocation'], geolocation: buildGeolocation(500) };

const getBannerStop = (page) => button(page, 'Stop all location sharing');
const getMemberPins = (page) => page.getByTestId('map-pin-member');

async function fillShareSheet(page, { mode, viewerNames }) {
  await button(page, 'Share my location').click();
  await page.getByRole('radio', { name: matchName(mode) }).click();
  for (const name of viewerNames) await page.getByRole('checkbox', { name }).click();
}

async function shareLocation(page, options) {
  await fillShareSheet(page, options);
  await button(page, 'Start sharing').click();
  await expect(getMemberPins(page)).toHaveCount(1);
}

const getOnlyShare = async (family, person) => (await family.list(querySharesBySharer(person.uid)))[0];

test('a 15-minute share ends after 15 minutes, and the viewer sees it stopped @check-5', async ({
  device,
}) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const [annPage, benPage] = await Promise.all([device(ann, VIEWER_DEVICE), device(ben, SHARER_DEVICE)]);
  await Promise.all([annPage.clock.install(), benPage.clock.install()]);
  await shareLocation(benPage, { mode: '15 minutes', viewerNames: ['Ann'] });
  await expect(getMemberPins(annPage)).toContainText('within 15 m');

  // No job has run yet.
  await Promise.all([annPage.clock.fastForward(15 * MINUTE), benPage.clock.fastForward(15 * MINUTE)]);
  await expect(shown(annPage, 'Stopped sharing')).toBeVisible();
  await expect(getMemberPins(annPage)).toHaveCount(0);
  await expect(getBannerStop(benPage)).toBeHidden();

  const share = await getOnlyShare(family, ben);
  await sweep('endExpiredShares', family, { now: share.startedAt + 15 * MINUTE });
  expect(await family.get(getSharePath(share.id))).toMatchObject({ status: 'ended' });
  expect(await family.get(getPositionPath(share.id))).toBeNull();
});

test('moving into a 100 m place alerts the watcher once @check-6', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const placePath = await saveSchool(ann, ben);
  const [annPage, benPage] = await Promise.all([device(ann), device(ben, SHARER_DEVICE)]);
  await shareLocation(benPage, { mode: '1 hour', viewerNames: ['Ann'] });
  await expect.poll(() => family.get(placePath)).toMatchObject({ lastInside: false });

  await benPage.context().setGeolocation(buildGeolocation(60));
  await button(annPage, 'Alerts').click();
  await expect(button(annPage, /Ben arrived at School/)).toHaveCount(1);

  const { lastFixAt } = await family.get(placePath);
  await benPage.context().setGeolocation(buildGeolocation(-60));
  await expect.poll(async () => (await family.get(placePath)).lastFixAt).toBeGreaterThan(lastFixAt);
  expect(await listAlerts(ann, 'place')).toHaveLength(1);
});

test('a share shows on every tab until an offline Stop, which reaches the viewer later @location', async ({
  device,
}) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  await saveSchool(ann, ben);
  const [annPage, benPage] = await Promise.all([device(ann, VIEWER_DEVICE), device(ben, SHARER_DEVICE)]);
  await shareLocation(benPage, { mode: '8 hours', viewerNames: ['Ann'] });
  await expect(getMemberPins(annPage)).toHaveCount(1);
  await expect(shown(benPage, '1 place, only while you share with them')).toBeVisible();
  await inspect(annPage, 'location-viewer');
  await inspect(benPage, 'location-sharer');

  await button(benPage, 'Back').click();
  await benPage.getByRole('tablist').waitFor();
  for (const tab of await benPage.getByRole('tab').all()) {
    await tab.click();
    await expect(getBannerStop(benPage)).toBeVisible();
  }

  await benPage.context().setOffline(true);
  await getBannerStop(benPage).click();
  await expect(getBannerStop(benPage)).toBeHidden();
  const requestBodies = [];
  benPage.on('request', (request) => requestBodies.push(request.postData()));
  await benPage.context().setGeolocation({ latitude: 48.858844, longitude: 2.294351 });
  await benPage.context().setOffline(false);
  await expect(shown(annPage, 'Stopped sharing')).toBeVisible();
  expect(await family.count({ from: 'locationPositions' })).toBe(0);
  expect(requestBodies.join()).toContain('ended');
  expect(requestBodies.join()).not.toContain('48.858844');
});

test('a dropped viewer loses the pin at once @location', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null, Cat: null });
  const [annPage, benPage] = await Promise.all([device(ann, VIEWER_DEVICE), device(ben, SHARER_DEVICE)]);
  await shareLocation(benPage, { mode: '1 hour', viewerNames: ['Ann', 'Cat'] });
  await expect(getMemberPins(annPage)).toHaveCount(1);

  await button(benPage, /^Sharing with Ann, Cat/).click();
  await benPage.getByRole('checkbox', { name: 'Ann' }).click();
  await inspect(benPage, 'location-edit-share');
  await button(benPage, 'Save').click();
  await expect(shown(annPage, 'Nobody is sharing with you')).toBeVisible();
  await expect(getMemberPins(annPage)).toHaveCount(0);
  await inspect(annPage, 'location-empty');
});

test('a share while open is renewed in the foreground and ends in the background @location', async ({
  device,
}) => {
  const { ben, family } = await makeFamily({ Ann: null, Ben: null });
  const page = await device(ben, SHARER_DEVICE);
  await shareLocation(page, { mode: 'While the app is open', viewerNames: ['Ann'] });
  const sharePath = getSharePath((await getOnlyShare(family, ben)).id);
  const shortenedEndsAt = Date.now() + MINUTE;
  await family.ref(sharePath).update({ endsAt: new Date(shortenedEndsAt) });
  await page.context().setGeolocation(buildGeolocation(0));
  await expect.poll(async () => (await family.get(sharePath)).endsAt).toBeGreaterThan(shortenedEndsAt);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => family.get(sharePath)).toMatchObject({ status: 'ended' });
});

test('a second share from a stationary browser gets a position @location', async ({ device }) => {
  const { ben, family } = await makeFamily({ Ann: null, Ben: null });
  const page = await device(ben, SHARER_DEVICE);
  await page.clock.install();
  await shareLocation(page, { mode: '1 hour', viewerNames: ['Ann'] });
  await page.clock.fastForward(5 * MINUTE);
  await button(page, 'Share with someone else').click();
  await page.getByRole('checkbox', { name: 'Ann' }).click();
  await button(page, 'Start sharing').click();
  await expect.poll(() => family.count({ from: 'locationPositions' })).toBe(2);
});

test('signing out ends a share that was resumed after a reload @location', async ({ device }) => {
  const { ben, family } = await makeFamily({ Ann: null, Ben: null });
  const page = await device(ben, SHARER_DEVICE);
  await shareLocation(page, { mode: '8 hours', viewerNames: ['Ann'] });
  await page.goto('/settings');
  await expect(getBannerStop(page)).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), /sign out/i).click();
  await expect.poll(() => getOnlyShare(family, ben)).toMatchObject({ status: 'ended' });
  expect(await family.count({ from: 'locationPositions' })).toBe(0);
});

test('an offline sign-out ends the share once the signed-out app is online @location', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  await startShare(ben, [ann], { mode: 'always' });
  const page = await device(ben, { path: '/settings' });
  await expect(getBannerStop(page)).toBeVisible();
  await page.context().setOffline(true);
  await getBannerStop(page).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('can still see your last position');
  await button(page.getByRole('dialog'), /sign out/i).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.context().setOffline(false);
  await expect.poll(() => getOnlyShare(family, ben)).toMatchObject({ status: 'ended' });
});

test('the Share sheet says why it cannot start, and creates no share @location', async ({ device }) => {
  const { ben, family } = await makeFamily({ Ann: null, Ben: null });
  const page = await device(ben, { path: '/location', permissions: [] });
  await fillShareSheet(page, { mode: '15 minutes', viewerNames: [] });
  await expect(button(page, 'Start sharing')).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Always, Needs the phone app' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Ann' }).click();
  await inspect(page, 'location-share-sheet');

  await button(page, 'Start sharing').click();
  await expect(shown(page, /Allow Location in this site’s settings/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, /A connection is needed/)).toBeVisible();
  expect(await family.count(querySharesBySharer(ben.uid))).toBe(0);
});

test('live location in a chat is a bubble that the sharer can stop @location', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null });
  const { channelId } = await ben.act('channel.openDirect', { memberId: ann.uid });
  const path = `/chat/${channelId}`;
  const [annPage, benPage] = await Promise.all([
    device(ann, { path }),
    device(ben, { ...SHARER_DEVICE, path }),
  ]);
  await button(benPage, 'Attach').click();
  await button(benPage, 'Live location').click();
  await button(benPage, 'Start sharing').waitFor();
  await inspect(benPage, 'location-chat-sheet');
  await button(benPage, 'Start sharing').click();
  await expect(shown(annPage, /within 15 m/)).toBeVisible();
  await inspect(benPage, 'location-chat-bubble');

  await button(benPage, 'Stop sharing').click();
  await expect(shown(annPage, 'Stopped sharing')).toBeVisible();
});

test('a place is pinned on the map, edited and deleted @location', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  await writePosition(ben, await startShare(ben, [ann]), { distanceM: 0 });
  const listPlaces = () => family.list(queryPlacesByOwner(ann.uid));
  const page = await device(ann, VIEWER_DEVICE);
  await expect(getMemberPins(page)).toHaveCount(1);
  await button(page, 'Saved places').click();
  await expect(shown(page, 'No saved places yet')).toBeVisible();
  await inspect(page, 'location-places-empty');

  await button(page, 'Add a place').click();
  await field(page, 'Name').fill('School');
  await page.getByRole('group', { name: 'Map' }).click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await field(page, 'Radius in metres').fill('20');
  await button(page, 'Save place').click();
  await expect(shown(page, 'The radius must be at least 50 metres.')).toBeVisible();
  await page.getByRole('radio', { name: '100 m' }).click();
  await field(page, 'Name').focus();
  await inspect(page, 'location-place-form');
  await button(page, 'Back').click();
  await inspect(page, 'location-place-discard');
  await button(page, 'Cancel').click();
  await button(page, 'Save place').click();
  await expect(shown(page, 'There now')).toBeVisible();
  await inspect(page, 'location-places');

  await button(page, 'School').click();
  await field(page, 'Name').fill('College');
  await button(page, 'Save place').click();
  await expect.poll(listPlaces).toMatchObject([{ name: 'College', radiusM: 100 }]);

  await button(page, 'College').click();
  await button(page, 'Delete place').click();
  await inspect(page, 'location-place-delete');
  await button(page, 'Delete').click();
  await expect(shown(page, 'No saved places yet')).toBeVisible();
  await expect.poll(listPlaces).toEqual([]);
});
