import { deepEqual, partialDeepStrictEqual, rejects, throws } from 'node:assert/strict';
import { test } from 'node:test';
import { createPush } from '../../backend/services/push.js';
import { respondWithJson, respondWithStatus, startLoopbackServer } from '../support/loopbackServer.js';

const NOTIFICATION = {
  kind: 'chat',
  title: 'Ben',
  body: 'Dinner?',
  link: '/chat/family',
  collapseKey: 'key',
};

async function sendThroughGateway(t, platform, respond = respondWithJson({ logs: [] })) {
  const { url, requests } = await startLoopbackServer(t, respond);
  const result = await createPush({ PUSH_URL: url }).send([{ token: 'token', platform }], NOTIFICATION);
  return { ...result, message: JSON.parse(requests[0].body).notifications[0] };
}

test('an iOS push carries the link under the payload key "body"', async (t) => {
  const { message } = await sendThroughGateway(t, 'ios');
  partialDeepStrictEqual(message, {
    platform: 1,
    tokens: ['token'],
    title: 'Ben',
    message: 'Dinner?',
    data: { body: { link: '/chat/family' } },
  });
});

test('an Android push is a data-only message of strings', async (t) => {
  const { message } = await sendThroughGateway(t, 'android');
  deepEqual(message, {
    platform: 2,
    tokens: ['token'],
    priority: 'high',
    android: { priority: 'high' },
    data: {
      title: 'Ben',
      message: 'Dinner?',
      channelId: 'chat',
      tag: 'key',
      body: '{"link":"/chat/family"}',
    },
  });
});

test('only permanently rejected tokens are reported as invalid', async (t) => {
  const logs = [
    { token: 'uninstalled', platform: 'ios', error: 'Unregistered' },
    { token: 'throttled', platform: 'ios', error: 'TooManyRequests' },
  ];
  const { invalidTokens } = await sendThroughGateway(t, 'ios', respondWithJson({ logs }));
  deepEqual(invalidTokens, ['uninstalled']);
});

test('send throws on a gateway error', (t) =>
  rejects(sendThroughGateway(t, 'ios', respondWithStatus(503)), /503/));

test('assertConfigured throws notSetUp without PUSH_URL', () => {
  throws(() => createPush({}).assertConfigured(), { reason: 'notSetUp' });
});
