import { test } from 'node:test';
import { querySupportReports, querySupportTickets } from '@porchlight/core/queries/help';
import { SERVER_TIME, timeAt } from '@porchlight/core/stored';
import { SIGNED_IN_AT, allowed, denied, familyWith } from './support/harness.js';

const buildAgentDocuments = (uid, account) => ({
  [`/agents/${uid}`]: { displayName: 'Sam' },
  [`/accounts/${uid}`]: { status: 'active', validSince: 0, ...account },
});

const FAMILY_DOCUMENTS = {
  'posts/owner_1': { authorId: 'owner', audienceKey: 'family' },
  'channels/family': { memberIds: ['owner'] },
  'channels/family/messages/owner_1': { senderId: 'owner' },
  'persons/a': { givenName: 'Rosa' },
  'reports/toAdmins': { recipient: 'admins', reviewerIds: ['anotherAdmin'] },
};

const { as } = await familyWith({
  ...buildAgentDocuments('agent'),
  ...buildAgentDocuments('deletedAgent', { status: 'deleted' }),
  ...buildAgentDocuments('revokedSessionAgent', { validSince: SIGNED_IN_AT + 1 }),
  ...FAMILY_DOCUMENTS,
  '/accounts/admin': { status: 'active', validSince: 0 },
  'helpTickets/owner_1': { memberId: 'owner', status: 'open' },
  'reports/toSupport': { recipient: 'support', reviewerIds: [], status: 'open' },
});

test('an agent lists tickets across families', () => allowed(as('agent').list(querySupportTickets('open'))));

test('an agent lists reports addressed to support', () =>
  allowed(as('agent').list(querySupportReports('open'))));

for (const uid of ['signedOut', 'admin', 'deletedAgent', 'revokedSessionAgent']) {
  test(`${uid} cannot list the ticket queue`, () => denied(as(uid).list(querySupportTickets('open'))));
  test(`${uid} cannot list the report queue`, () => denied(as(uid).list(querySupportReports('open'))));
}

for (const path of ['', 'members/owner', ...Object.keys(FAMILY_DOCUMENTS)]) {
  test(`an agent cannot read "${path}"`, () => denied(as('agent').get(path)));
}

test('an agent cannot write a ticket directly', () =>
  denied(as('agent').update('helpTickets/owner_1', { status: 'closed' })));

test('an admin who is not a reviewer cannot read a report', () =>
  denied(as('admin').get('reports/toAdmins')));

test('an admin cannot read a report addressed to support', () =>
  denied(as('admin').get('reports/toSupport')));

const INVALID_BLOCKS = {
  'of oneself': ['owner', { blockedId: 'owner', createdAt: SERVER_TIME }],
  'whose blockedId differs from its id': ['member', { blockedId: 'admin', createdAt: SERVER_TIME }],
  'with a client timestamp': ['member', { blockedId: 'member', createdAt: timeAt(1) }],
  'with an extra field': ['member', { blockedId: 'member', createdAt: SERVER_TIME, note: '' }],
};

for (const [description, [blockedId, data]] of Object.entries(INVALID_BLOCKS)) {
  test(`a block ${description} is denied`, () =>
    denied(as('owner').set(`members/owner/blocks/${blockedId}`, data)));
}
