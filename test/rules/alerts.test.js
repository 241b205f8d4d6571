import { test } from 'node:test';
import { ALERT_KINDS, DEFAULT_NOTIFICATION_SETTINGS } from '@porchlight/core/alerts';
import { DEFAULT_DIGEST_SETTINGS } from '@porchlight/core/digest';
import { allowed, denied, familyWith } from './support/harness.js';

const { as } = await familyWith({
  'members/removed/alerts/a': { kind: 'chat' },
  'digests/removed_1': { memberId: 'removed' },
});

const VALID_SETTINGS = [
  ['notifications', DEFAULT_NOTIFICATION_SETTINGS],
  ['notifications', { quietStartMinute: 0, quietEndMinute: 1439 }],
  ['timeZone', { timeZone: 'America/Argentina/Buenos_Aires' }],
  ['digest', DEFAULT_DIGEST_SETTINGS],
  ['digest', { digestFrequency: 'weekly' }],
];

const INVALID_SETTINGS = [
  ...ALERT_KINDS.map((kind) => ['notifications', { [kind]: 'sometimes' }]),
  ['notifications', { digest: 'digest' }],
  ['notifications', { unknownKind: 'off' }],
  ['notifications', { quietHoursEnabled: 'yes' }],
  ['notifications', { quietStartMinute: -1 }],
  ['notifications', { quietStartMinute: 1.5 }],
  ['notifications', { quietEndMinute: 1440 }],
  ['timeZone', { timeZone: '' }],
  ['timeZone', { timeZone: 'a'.repeat(65) }],
  ['timeZone', { timeZone: 'UTC', offset: 0 }],
  ['digest', { digestFrequency: 'hourly' }],
  ['digest', { aiDigestConsent: 'yes' }],
  ['digest', { emailEnabled: 'yes' }],
  ['digest', { emailAddress: 'other@example.com' }],
];

const writeSettings = (name, fields) => as('owner').set(`members/owner/settings/${name}`, fields);

for (const [name, fields] of VALID_SETTINGS) {
  test(`settings/${name} accepts ${JSON.stringify(fields)}`, () => allowed(writeSettings(name, fields)));
}

for (const [name, fields] of INVALID_SETTINGS) {
  test(`settings/${name} rejects ${JSON.stringify(fields)}`, () => denied(writeSettings(name, fields)));
}

test('a removed member cannot read their own alerts', () =>
  denied(as('removed').get('members/removed/alerts/a')));

test('a removed member cannot read their own digests', () => denied(as('removed').get('digests/removed_1')));
