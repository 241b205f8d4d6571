import * as logger from 'firebase-functions/logger';
import { splitIntoChunks } from '../lib/batches.js';
import { expectSuccess, settingsFor } from './settings.js';

const DEFAULT_APNS_TOPIC = 'app.porchlight.family';
const REQUEST_TIMEOUT_MS = 10_000;
const TOKENS_PER_MESSAGE_MAX = 500;
const PLATFORM_CODES = { ios: 1, android: 2 };
const INVALID_TOKEN_ERROR = /Unregistered|NotRegistered|BadDeviceToken|Requested entity was not found/i;

// expo-notifications reads custom data from the payload's top-level `body` key.
const buildIosFields = ({ kind, title, body, link, collapseKey }, topic) => ({
  topic,
  title,
  message: body,
  sound: 'default',
  push_type: 'alert',
  collapse_id: collapseKey,
  'thread-id': kind,
  data: { body: { link } },
});

// A data-only message, which expo-notifications presents itself. FCM requires every value to be a string.
const buildAndroidFields = ({ kind, title, body, link, collapseKey }) => ({
  android: { priority: 'high' },
  data: { title, message: body, channelId: kind, tag: collapseKey, body: JSON.stringify({ link }) },
});

function buildMessages(devices, notification, topic) {
  const fields = { ios: buildIosFields(notification, topic), android: buildAndroidFields(notification) };
  return [...Map.groupBy(devices, ({ platform }) => platform)].flatMap(([platform, platformDevices]) =>
    splitIntoChunks(platformDevices, TOKENS_PER_MESSAGE_MAX).map((chunk) => ({
      platform: PLATFORM_CODES[platform],
      tokens: chunk.map(({ token }) => token),
      priority: 'high',
      ...fields[platform],
    })),
  );
}

/**
 * Push, through a self-hosted gateway that implements Gorush's `POST /api/push`.
 * - `assertConfigured()` throws the refusal `notSetUp` if `PUSH_URL` is missing.
 * - `send(devices, {kind, title, body, link, collapseKey})` takes `[{token, platform}]` and returns
 *   `{invalidTokens}`, the tokens that APNs or FCM no longer accept.
 */
export function createPush(env) {
  const getUrl = () => settingsFor('push', env, ['PUSH_URL'])[0];

  return {
    assertConfigured() {
      getUrl();
    },

    async send(devices, notification) {
      const notifications = buildMessages(devices, notification, env.PUSH_APNS_TOPIC || DEFAULT_APNS_TOPIC);
      const response = await fetch(getUrl(), {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(env.PUSH_TOKEN && { authorization: `Bearer ${env.PUSH_TOKEN}` }),
        },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const { logs } = await expectSuccess('push gateway', response).json();
      const invalidTokens = [];
      for (const { token, platform, error } of logs ?? []) {
        if (INVALID_TOKEN_ERROR.test(error)) invalidTokens.push(token);
        else logger.warn(`The push gateway could not deliver to platform "${platform}": ${error}`);
      }
      return { invalidTokens };
    },
  };
}
