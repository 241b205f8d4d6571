import { test } from 'node:test';
import { SIGNAL_PAYLOAD_MAX } from '@porchlight/core/calls';
import { allowed, denied, familyWith } from './support/harness.js';
import { CALL_PATH, SIGNAL_PATH, buildCall, buildChannel, buildSignal } from './table/calls.js';

const DOCUMENTS = { ...buildChannel(['owner', 'member']), [CALL_PATH]: buildCall() };
const { as } = await familyWith(DOCUMENTS);

const writeSignal = (senderId, recipientId) =>
  as(senderId).set(`${CALL_PATH}/signals/${senderId}_${recipientId}`, buildSignal({ senderId, recipientId }));

test('a member without a seat cannot signal', () => denied(writeSignal('admin', 'owner')));

test('a member without a seat cannot be signalled', () => denied(writeSignal('owner', 'admin')));

test('a signal cannot name another sender', () =>
  denied(as('owner').set(SIGNAL_PATH, buildSignal({ senderId: 'member' }))));

test('a signal id must match its sender and recipient', () =>
  denied(as('owner').set(`${CALL_PATH}/signals/owner_extra`, buildSignal())));

test('a signal has no other fields', () => denied(as('owner').set(SIGNAL_PATH, buildSignal({ extra: 1 }))));

test('a payload at the size limit is accepted', () =>
  allowed(as('owner').set(SIGNAL_PATH, buildSignal({ payload: 'x'.repeat(SIGNAL_PAYLOAD_MAX) }))));

test('a payload over the size limit is refused', () =>
  denied(as('owner').set(SIGNAL_PATH, buildSignal({ payload: 'x'.repeat(SIGNAL_PAYLOAD_MAX + 1) }))));

test('a participant cannot seat another member', () =>
  denied(as('owner').update(CALL_PATH, { participants: ['owner', 'member', 'admin'] })));

test('a seated member whose call permission is withheld cannot signal', async () => {
  const family = await familyWith(DOCUMENTS);
  await family.withhold('owner', 'call');
  await denied(family.as('owner').set(SIGNAL_PATH, buildSignal()));
});

test('an invited member outside the channel reads the call after it stops ringing', async () => {
  const family = await familyWith({ ...DOCUMENTS, [CALL_PATH]: buildCall({ invitedIds: ['admin'] }) });
  await allowed(family.as('admin').get(CALL_PATH));
});
