import { deepEqual, equal, partialDeepStrictEqual } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { isUnread } from '@porchlight/core/alerts';
import { queryInbox, queryPushTokensByMembers } from '@porchlight/core/queries/alerts';
import { DAY, HOUR } from '@porchlight/core/time';
import { listPushes, registerDevice, setSettings } from '../support/alerts.js';
import {
  listAlerts,
  makeFamily,
  refused,
  serverContext,
  stranger,
  sweep,
  waitUntil,
} from '../support/world.js';
import { deleteAlertsBySource, notifyMembers } from '../../backend/models/alerts.js';
import { DEVICES_PER_MEMBER_MAX } from '../../backend/models/pushTokens.js';

const { ann, ben, cat, dan, eve, family } = await makeFamily({
  Ann: null,
  Ben: null,
  Cat: null,
  Dan: null,
  Eve: null,
});

const getContext = (options) => serverContext({ familyId: family.id, ...options });

function buildEvent(recipients, fields) {
  const id = randomUUID();
  const recipientIds = recipients.map(({ uid }) => uid);
  return {
    id,
    kind: 'request',
    recipientIds,
    actorId: ann.uid,
    title: 'Ann',
    body: 'Hi',
    link: `/${id}`,
    ...fields,
  };
}

async function sendEvent(recipients, fields, contextOptions) {
  const event = buildEvent(recipients, fields);
  await notifyMembers(getContext(contextOptions), event);
  return event;
}

async function listInboxRows(person, { link }) {
  const alerts = await family.list(queryInbox(person.uid));
  return alerts.filter((alert) => alert.link === link);
}

const countDevices = (person) => getContext().root.count(queryPushTokensByMembers(family.id, [person.uid]));

describe('recipients', () => {
  test('an alert reaches the inbox', async () => {
    const event = await sendEvent([ben]);
    partialDeepStrictEqual(await listInboxRows(ben, event), [{ title: 'Ann', body: 'Hi', unreadCount: 1 }]);
  });

  test('an alert is pushed with its link', async () => {
    const token = await registerDevice(ben);
    const { link } = await sendEvent([ben]);
    partialDeepStrictEqual(await listPushes(token), [{ title: 'Ann', body: 'Hi', link }]);
  });

  test('the actor is not alerted', async () => {
    deepEqual(await listInboxRows(ann, await sendEvent([ann, ben])), []);
  });

  test('a member who blocked the actor is not alerted', async () => {
    await family.ref(`members/${ben.uid}/blocks/${eve.uid}`).set({ blockedId: eve.uid });
    deepEqual(await listInboxRows(ben, await sendEvent([ben], { actorId: eve.uid })), []);
  });

  test('a push gateway failure leaves the alert in the inbox', async () => {
    await registerDevice(ben);
    const push = { send: () => Promise.reject(new Error('Gateway unavailable.')) };
    equal((await listInboxRows(ben, await sendEvent([ben], {}, { services: { push } }))).length, 1);
  });
});

describe('deduplication', () => {
  test('concurrent runs of one event push once', async () => {
    const token = await registerDevice(ben);
    const event = buildEvent([ben]);
    await Promise.all([notifyMembers(getContext(), event), notifyMembers(getContext(), event)]);
    equal((await listPushes(token)).length, 1);
  });

  test('a repeated event alerts only the recipients added since', async () => {
    const event = await sendEvent([ben]);
    deepEqual(await notifyMembers(getContext(), { ...event, recipientIds: [ben.uid, dan.uid] }), [dan.uid]);
  });

  test('a repeated event does not restore a deleted alert', async () => {
    const event = await sendEvent([ben], { sourcePath: 'channels/a/messages/1' });
    await deleteAlertsBySource(getContext(), event.sourcePath);
    await notifyMembers(getContext(), event);
    deepEqual(await listInboxRows(ben, event), []);
  });
});

describe('the inbox', () => {
  test('messages of one chat share one row', async () => {
    const link = '/chat/busy';
    for (const body of ['One', 'Two', 'Three']) await sendEvent([ben], { kind: 'chat', link, body });
    const rows = await listInboxRows(ben, { link });
    deepEqual(
      rows.map(({ body, unreadCount }) => [body, unreadCount]),
      [['Three', 3]],
    );
  });

  test('alert.markRead marks a row read', async () => {
    const event = await sendEvent([ben]);
    await ben.act('alert.markRead', { marks: await listInboxRows(ben, event) });
    deepEqual((await listInboxRows(ben, event)).map(isUnread), [false]);
  });

  test('a stale read mark leaves a newer message unread', async () => {
    const chatFields = { kind: 'chat', link: '/chat/stale' };
    const marks = await listInboxRows(ben, await sendEvent([ben], chatFields));
    await sendEvent([ben], chatFields);
    await ben.act('alert.markRead', { marks });
    deepEqual((await listInboxRows(ben, chatFields)).map(isUnread), [true]);
  });

  test('deleteAlertsBySource can be limited to some members', async () => {
    const event = await sendEvent([ben, dan], { sourcePath: 'channels/b/messages/1' });
    await deleteAlertsBySource(getContext(), 'channels/b', [ben.uid]);
    deepEqual([(await listInboxRows(ben, event)).length, (await listInboxRows(dan, event)).length], [0, 1]);
  });

  for (const [ageDays, expectedCount] of [
    [29, 1],
    [31, 0],
  ]) {
    test(`the expiry job leaves ${expectedCount} of an alert aged ${ageDays} days`, async () => {
      const event = await sendEvent([ben], {}, { now: Date.now() - ageDays * DAY });
      await sweep('expiredAlerts', family);
      equal((await listInboxRows(ben, event)).length, expectedCount);
    });
  }
});

describe('notification settings', () => {
  for (const mode of ['digest', 'off']) {
    test(`mode "${mode}" produces no inbox row and no push`, async () => {
      await setSettings(cat, 'notifications', { request: mode });
      const token = await registerDevice(cat);
      const event = await sendEvent([cat]);
      deepEqual([await listInboxRows(cat, event), await listPushes(token)], [[], []]);
    });
  }

  test('Wall activity waits for the digest by default', async () => {
    deepEqual(await listInboxRows(ben, await sendEvent([ben], { kind: 'wall' })), []);
  });
});

describe('quiet hours from 22:00 to 07:00 in Tokyo', () => {
  // 14:00 UTC tomorrow, which is 23:00 in Tokyo.
  const nightMs = Math.ceil(Date.now() / DAY) * DAY + 14 * HOUR;
  const morningMs = nightMs + 8 * HOUR;

  before(async () => {
    await setSettings(cat, 'timeZone', { timeZone: 'Asia/Tokyo' });
    await setSettings(cat, 'notifications', { quietHoursEnabled: true });
  });

  test('an alert at night reaches the inbox without a push', async () => {
    const token = await registerDevice(cat);
    const event = await sendEvent([cat], {}, { now: nightMs });
    deepEqual([(await listInboxRows(cat, event)).length, await listPushes(token)], [1, []]);
  });

  test('an alert at 07:00 is pushed', async () => {
    const token = await registerDevice(cat);
    await sendEvent([cat], {}, { now: morningMs });
    equal((await listPushes(token)).length, 1);
  });

  test('one summary is pushed when quiet hours end', async () => {
    const token = await registerDevice(cat);
    await sendEvent([cat], {}, { now: nightMs });
    await sendEvent([cat], {}, { now: nightMs + HOUR });
    await sweep('deferredPushes', family, { now: morningMs });
    await sweep('deferredPushes', family, { now: morningMs });
    deepEqual(
      (await listPushes(token)).map(({ link }) => link),
      ['/alerts'],
    );
  });
});

describe('alert.send', () => {
  test("an alert to another member carries the sender's name", async () => {
    await ben.act('alert.send', { memberId: ann.uid, title: 'Your bank', body: 'Call me' });
    partialDeepStrictEqual(await listAlerts(ann, 'request'), [{ title: 'Ben', body: 'Call me' }]);
  });

  test('a recipient outside the family is refused', () =>
    refused(ben.act('alert.send', { memberId: 'outsider', body: 'Hi' }), 'notFound'));

  test('a sender without the chat permission is refused', async () => {
    await family.ref(`members/${eve.uid}`).update({ 'permissions.chat': false });
    await refused(eve.act('alert.send', { memberId: ann.uid, body: 'Hi' }), 'withheld');
  });
});

describe('push tokens', () => {
  test('a signed-out device can unregister its token', async () => {
    const token = await registerDevice(ben);
    await stranger().act('pushToken.unregister', { token });
    await sendEvent([ben]);
    deepEqual(await listPushes(token), []);
  });

  test('a token registered by a second account stops receiving for the first', async () => {
    const token = await registerDevice(ben);
    await registerDevice(ann, token);
    await sendEvent([ben]);
    deepEqual(await listPushes(token), []);
  });

  test('the number of devices per member is capped', async () => {
    for (let index = 0; index <= DEVICES_PER_MEMBER_MAX; index += 1) await registerDevice(ann);
    equal(await countDevices(ann), DEVICES_PER_MEMBER_MAX);
  });

  const SESSION_ENDINGS = [
    ['sign-out-everywhere', dan, { validSince: dan.authTime + 1 }],
    ['removal', eve, { status: 'removed' }],
  ];
  for (const [description, person, memberFields] of SESSION_ENDINGS) {
    describe(`after ${description}`, () => {
      let token;
      before(async () => {
        token = await registerDevice(person);
        await family.ref(`members/${person.uid}`).update(memberFields);
      });

      test('nothing is pushed', async () => {
        await sendEvent([person]);
        deepEqual(await listPushes(token), []);
      });

      test('the token is deleted', () => waitUntil(async () => equal(await countDevices(person), 0)));
    });
  }
});
