import { equal } from 'node:assert/strict';
import { before, test } from 'node:test';
import { signInWithCustomToken } from 'firebase/auth';
import { bareClient } from '../support/client.js';
import { createPerson, refused, stranger } from '../support/world.js';
import { HANDOFF_LIFETIME_MS } from '../../backend/models/handoffCodes.js';

let ann;
before(async () => (ann = await createPerson('Ann')));

const openCode = ({ code }, options) => stranger().act('handoff.open', { code }, options);
const redeemCode = ({ code }, options) => stranger().act('handoff.redeem', { code }, options);

test('creating a code requires a signed-in account', () =>
  refused(stranger().act('handoff.create'), 'signInAgain'));

test('an opened code signs in as its creator', async () => {
  const { token } = await redeemCode(await openCode(await ann.act('handoff.create')));
  const { user } = await signInWithCustomToken((await bareClient()).auth, token);
  equal(user.uid, ann.uid);
});

test('opening a code invalidates it', async () => {
  const handoff = await ann.act('handoff.create');
  await openCode(handoff);
  await refused(redeemCode(handoff), 'handoffExpired');
});

test('only one of two simultaneous redemptions succeeds', async () => {
  const handoff = await ann.act('handoff.create');
  const results = await Promise.allSettled([redeemCode(handoff), redeemCode(handoff)]);
  equal(results.filter(({ status }) => status === 'fulfilled').length, 1);
});

test('opening a code does not extend its lifetime', async () => {
  const now = Date.now();
  const handoff = await ann.act('handoff.create', {}, { now });
  const opened = await openCode(handoff, { now: now + HANDOFF_LIFETIME_MS - 1 });
  await refused(redeemCode(opened, { now: now + HANDOFF_LIFETIME_MS }), 'handoffExpired');
});

test('signing out everywhere invalidates a code', async () => {
  const ben = await createPerson('Ben');
  const handoff = await ben.act('handoff.create');
  await ben.act('session.revokeAll');
  await refused(redeemCode(handoff), 'handoffExpired');
});
