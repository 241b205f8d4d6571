import { test } from 'node:test';
import { querySharesByViewer } from '@porchlight/core/queries/location';
import { timeAt } from '@porchlight/core/stored';
import { DAY, MINUTE } from '@porchlight/core/time';
import { allowed, denied, familyWith, memberRecord } from './support/harness.js';
import {
  PLACE_PATH,
  POSITION_PATH,
  SHARE_PATH,
  buildPlace,
  buildPosition,
  buildShare,
} from './table/location.js';

const NEW_PLACE_PATH = 'savedPlaces/owner_new';
const BLOCK_PATHS = ['members/owner/blocks/member', 'members/member/blocks/owner'];

const createFamily = (documents) =>
  familyWith({
    [SHARE_PATH]: buildShare(),
    [POSITION_PATH]: buildPosition(),
    [PLACE_PATH]: buildPlace(),
    ...documents,
  });

// Shared by the tests that need no other documents.
const owner = (await createFamily()).as('owner');

const INACTIVE_SHARES = {
  stopped: buildShare({ status: 'ended' }),
  'expired but not yet swept': buildShare({ endsAt: timeAt(Date.now() - MINUTE) }),
};

for (const [description, share] of Object.entries(INACTIVE_SHARES)) {
  test(`a viewer cannot read the position of a share that is ${description}`, async () => {
    const { as } = await createFamily({ [SHARE_PATH]: share });
    await denied(as('member').get(POSITION_PATH));
  });

  test(`the sharer cannot write a position to a share that is ${description}`, async () => {
    const { as } = await createFamily({ [SHARE_PATH]: share });
    await denied(as('owner').set(POSITION_PATH, buildPosition()));
  });
}

test('a viewer can read that a share has stopped', async () => {
  const { as } = await createFamily({ [SHARE_PATH]: INACTIVE_SHARES.stopped });
  await allowed(as('member').get(SHARE_PATH));
});

test('a Stop can be repeated', async () => {
  const { as } = await createFamily({ [SHARE_PATH]: INACTIVE_SHARES.stopped, [POSITION_PATH]: null });
  await allowed(as('owner').update(SHARE_PATH, { status: 'ended' }));
  await allowed(as('owner').remove(POSITION_PATH));
});

test('a stopped share cannot be reactivated', async () => {
  const { as } = await createFamily({ [SHARE_PATH]: INACTIVE_SHARES.stopped });
  await denied(as('owner').update(SHARE_PATH, { status: 'active' }));
});

test('the sharer cannot write endsAt', () =>
  denied(owner.update(SHARE_PATH, { status: 'ended', endsAt: timeAt(Date.now() + 2 * DAY) })));

test('a dropped viewer cannot read the position', async () => {
  const { as } = await createFamily({ [SHARE_PATH]: buildShare({ viewerIds: ['admin'] }) });
  await denied(as('member').get(POSITION_PATH));
});

test('a viewer needs the viewLocation permission', async () => {
  const { as, withhold } = await createFamily();
  await withhold('member', 'viewLocation');
  await denied(as('member').get(POSITION_PATH));
  await denied(as('member').list(querySharesByViewer('member')));
});

test('a sharer does not need the viewLocation permission', async () => {
  const { as, withhold } = await createFamily();
  await withhold('owner', 'viewLocation');
  await allowed(as('owner').set(POSITION_PATH, buildPosition()));
});

test('a removed sharer cannot write a position', async () => {
  const { as } = await createFamily({ 'members/owner': memberRecord('owner', { status: 'removed' }) });
  await denied(as('owner').set(POSITION_PATH, buildPosition()));
});

for (const blockPath of BLOCK_PATHS) {
  test(`${blockPath} hides the position`, async () => {
    const { as } = await createFamily({ [blockPath]: {} });
    await denied(as('member').get(POSITION_PATH));
  });

  test(`${blockPath} prevents a new place`, async () => {
    const { as } = await createFamily({ [blockPath]: {} });
    await denied(as('owner').set(NEW_PLACE_PATH, buildPlace()));
  });
}

for (const fields of [
  { sharerId: 'member' },
  { lastLat: 90.1 },
  { lastLat: '51' },
  { lastLng: -180.1 },
  { accuracyM: -1 },
  { lastAt: 5 },
  { receivedAt: timeAt(0) },
  { trail: [] },
]) {
  test(`a position with ${JSON.stringify(fields)} is refused`, () =>
    denied(owner.set(POSITION_PATH, buildPosition(fields))));
}

for (const radiusM of [50, 1000]) {
  test(`a place can have a radius of ${radiusM} m`, () =>
    allowed(owner.set(`savedPlaces/owner_${radiusM}`, buildPlace({ radiusM }))));
}

for (const fields of [
  { radiusM: 49 },
  { radiusM: 1001 },
  { radiusM: 99.5 },
  { name: '' },
  { name: 'a'.repeat(61) },
  { lat: 91 },
  { ownerId: 'admin' },
  { watchedMemberId: 'owner' },
  { watchedMemberId: 'removed' },
  { lastInside: true },
]) {
  test(`a place with ${JSON.stringify(fields)} is refused`, async () => {
    await denied(owner.set(NEW_PLACE_PATH, buildPlace(fields)));
    await denied(owner.update(PLACE_PATH, fields));
  });
}

test('a place id must begin with its owner’s uid', () =>
  denied(owner.set('savedPlaces/member_1', buildPlace())));

test('writing a place needs the viewLocation permission', async () => {
  const { as, withhold } = await createFamily();
  await withhold('owner', 'viewLocation');
  await denied(as('owner').set(NEW_PLACE_PATH, buildPlace()));
  await denied(as('owner').update(PLACE_PATH, { name: 'College' }));
});
