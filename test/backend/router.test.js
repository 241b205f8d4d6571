import '../support/testStack.js';
import { rejects } from 'node:assert/strict';
import { test } from 'node:test';
import { createBackend } from '../../backend/app.js';
import { REQUEST_BYTES_MAX, REQUEST_DEPTH_MAX } from '../../backend/lib/router.js';
import { bareClient } from '../support/client.js';
import { refused, stranger } from '../support/world.js';

const TOKEN = 'x'.repeat(16);

const buildNestedArray = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const sendWithExtraField = (extra) => stranger().act('pushToken.unregister', { token: TOKEN, extra });

// The request and its `input` are the first two levels.
test('a request nested REQUEST_DEPTH_MAX levels deep is accepted', () =>
  sendWithExtraField(buildNestedArray(REQUEST_DEPTH_MAX - 2)));

test('a request nested one level deeper is refused', () =>
  refused(sendWithExtraField(buildNestedArray(REQUEST_DEPTH_MAX - 1)), 'badInput'));

test('nesting deep enough to overflow the stack is refused', () =>
  refused(sendWithExtraField(buildNestedArray(100_000)), 'badInput'));

test('a request just under REQUEST_BYTES_MAX is accepted', () =>
  sendWithExtraField('x'.repeat(REQUEST_BYTES_MAX - 200)));

test('a request over REQUEST_BYTES_MAX is refused over HTTP, with the limit', async () => {
  const { act } = await bareClient();
  const request = act('pushToken.unregister', { token: 'é'.repeat(REQUEST_BYTES_MAX / 2) });
  await rejects(request, { details: { reason: 'requestTooLarge', values: { limit: 8 } } });
});

test('an inherited property name is not an action', () =>
  refused(stranger().act('constructor'), 'unknownAction'));

test('an unexpected error is reported as serverError, without its message', async () => {
  const { act } = createBackend(() => {
    throw new Error('Internal detail.');
  });
  const request = act.run({ data: {}, rawRequest: { headers: {} } });
  await rejects(request, { message: 'serverError', details: { reason: 'serverError' } });
});
