import { before, describe, test } from 'node:test';
import { NAME_MAX } from '@porchlight/core/family';
import { SIGNED_IN_AT, allowed, denied, familyWith, memberRecord } from './support/harness.js';

const FIRST_STEPS_PATH = 'members/owner/settings/firstSteps';

let fixture;
before(async () => {
  fixture = await familyWith({
    'usage/storage': { usedBytes: 5 },
    'households/home': { name: 'Home', memberIds: ['owner'], archived: false },
  });
});

describe('server-only fields', () => {
  const memberChanges = [
    { role: 'changed' },
    { 'permissions.post': false },
    { householdId: 'other' },
    { status: 'left' },
    { validSince: 1 },
  ];
  for (const change of memberChanges) {
    const [fieldName] = Object.keys(change);
    test(`an admin cannot write their own ${fieldName}`, () =>
      denied(fixture.as('admin').update('members/admin', change)));
    test(`an admin cannot write another member's ${fieldName}`, () =>
      denied(fixture.as('admin').update('members/owner', change)));
  }

  const otherChanges = [
    ['', { planTier: 'ultra' }],
    ['', { plans: [{ payerId: 'admin', tier: 'ultra', expiresAt: 9e12 }] }],
    ['usage/storage', { usedBytes: 0 }],
    ['households/home', { memberIds: ['owner', 'admin'] }],
  ];
  for (const [path, change] of otherChanges) {
    test(`an admin cannot write ${Object.keys(change)[0]}`, () =>
      denied(fixture.as('admin').update(path, change)));
  }

  test('a member cannot make themselves admin', () =>
    denied(fixture.as('owner').update('members/owner', { role: 'admin' })));
});

describe('own profile', () => {
  const updateProfile = (change) => fixture.as('owner').update('members/owner', change);

  test('a name of the maximum length is allowed', () =>
    allowed(updateProfile({ displayName: 'a'.repeat(NAME_MAX) })));
  test('a longer name is denied', () => denied(updateProfile({ displayName: 'a'.repeat(NAME_MAX + 1) })));
  test('an empty name is denied', () => denied(updateProfile({ displayName: '' })));
  test('an own image is allowed as the photo', () => allowed(updateProfile({ photoId: 'owner_1.image' })));
  test('removing the photo is allowed', () => allowed(updateProfile({ photoId: null })));
  test("another member's image is denied", () => denied(updateProfile({ photoId: 'member_1.image' })));
  test('a video is denied as the photo', () => denied(updateProfile({ photoId: 'owner_1.video' })));
  test('a removed member reads their own record', () =>
    allowed(fixture.as('removed').get('members/removed')));
  test('a removed member cannot update their own record', () =>
    denied(fixture.as('removed').update('members/removed', { displayName: 'New' })));
});

describe('first-steps setting', () => {
  const saveSetting = (data) => fixture.as('owner').set(FIRST_STEPS_PATH, data);

  test('a boolean isDismissed is allowed', () => allowed(saveSetting({ isDismissed: true })));
  test('a non-boolean isDismissed is denied', () => denied(saveSetting({ isDismissed: 'yes' })));
  test('an extra field is denied', () => denied(saveSetting({ isDismissed: true, role: 'admin' })));
});

describe('validSince', () => {
  before(() => fixture.seed({ 'members/member': memberRecord('member', { validSince: SIGNED_IN_AT + 1 }) }));

  test('an earlier sign-in is denied', () => denied(fixture.as('member').get('')));
  test('a sign-in at validSince is allowed', () =>
    allowed(fixture.as('member', { auth_time: SIGNED_IN_AT + 1 }).get('')));
});
