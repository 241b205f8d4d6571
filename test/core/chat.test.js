import { deepEqual, equal, ok } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  WAVEFORM_BAR_COUNT,
  buildMessagePreview,
  getDirectChannelId,
  isChannelMember,
} from '@porchlight/core/chat';
import { buildThreadRows } from '@porchlight/core/threadRows';
import { DAY, MINUTE } from '@porchlight/core/time';
import { UNREAD_COUNT_MAX, getUnreadCount, updateRecentSentTimes } from '@porchlight/core/unread';
import { convertDecibelsToLevel, decodeWaveform, encodeWaveform } from '@porchlight/core/waveform';
import { holds } from '../support/property.js';

const MIDNIGHT = new Date(2026, 2, 11).getTime();

const buildText = (id, fields) => ({ id, senderId: 'ann', text: 'Hi', sentAt: MIDNIGHT, ...fields });
const buildPhoto = (id, fields) => buildText(id, { text: '', mediaId: `${id}.image`, ...fields });
const describeRows = (rows) => rows.map((row) => row.messages?.map(({ id }) => id).join('+') ?? row.type);
const recordMessages = (messages) =>
  messages.reduce((times, message) => updateRecentSentTimes(times, message, true), {});

const messagesArbitrary = fc
  .uniqueArray(
    fc.record({ senderId: fc.constantFrom('ann', 'ben'), sentAt: fc.nat(3 * DAY), isPhoto: fc.boolean() }),
    { selector: ({ sentAt }) => sentAt, maxLength: 150, size: 'max' },
  )
  .map((records) =>
    records
      .toSorted((a, b) => a.sentAt - b.sentAt)
      .map(({ isPhoto, ...fields }, index) => (isPhoto ? buildPhoto : buildText)(`m${index}`, fields)),
  );

test('a pair has the same direct channel id in either order', () => {
  equal(getDirectChannelId('ann', 'ben'), getDirectChannelId('ben', 'ann'));
});

test('a member who moved out is not in the household channel, even while it lists them', () => {
  const channel = { householdId: 'north', memberIds: ['ann'] };
  equal(isChannelMember(channel, { id: 'ann', status: 'active', householdId: 'south' }), false);
});

test('the preview of a file without a caption shows its name', () => {
  const message = buildText('a', { text: '', mediaId: 'a.file', media: { name: 'recipe.pdf' } });
  equal(buildMessagePreview(message).text, 'recipe.pdf');
});

test('recent sent times do not depend on the order or repetition of updates', () => {
  holds(
    fc.property(messagesArbitrary, (messages) => {
      deepEqual(recordMessages([...messages.toReversed(), ...messages]), recordMessages(messages));
    }),
  );
});

test('the unread count is exact up to UNREAD_COUNT_MAX', () => {
  holds(
    fc.property(messagesArbitrary, fc.nat(3 * DAY), (messages, afterMs) => {
      const channel = { recentSentTimes: recordMessages(messages) };
      const expected = Math.min(UNREAD_COUNT_MAX, messages.filter(({ sentAt }) => sentAt > afterMs).length);
      equal(getUnreadCount(channel, { afterMs, ignoredSenderIds: [] }), expected);
    }),
  );
});

test('the unread count excludes ignored senders', () => {
  const channel = { recentSentTimes: { ann: [1, 2], ben: [3] } };
  equal(getUnreadCount(channel, { afterMs: 0, ignoredSenderIds: ['ann'] }), 1);
});

test('a message that is no longer counted leaves the recent sent times', () => {
  deepEqual(updateRecentSentTimes({ ann: [2, 1] }, { senderId: 'ann', sentAt: 2 }, false), { ann: [1] });
});

test('thread rows hold every message once, in order', () => {
  holds(
    fc.property(messagesArbitrary, (messages) => {
      deepEqual(
        buildThreadRows(messages).flatMap((row) => row.messages ?? []),
        messages,
      );
    }),
  );
});

test('thread row keys are unique when a wrong device clock repeats a day', () => {
  const rows = buildThreadRows([buildText('a'), buildText('b', { sentAt: MIDNIGHT + DAY }), buildText('c')]);
  equal(new Set(rows.map(({ key }) => key)).size, rows.length);
});

test('consecutive photos form one grid for each day', () => {
  const sentAt = MIDNIGHT - MINUTE;
  const messages = [
    buildPhoto('a', { sentAt }),
    buildPhoto('b', { sentAt }),
    buildPhoto('c'),
    buildPhoto('d'),
  ];
  deepEqual(describeRows(buildThreadRows(messages)), ['day', 'a+b', 'day', 'c+d']);
});

for (const [description, fields] of Object.entries({
  'a caption': { text: 'Look' },
  'a reaction': { reactions: { ben: '👍' } },
  'another sender': { senderId: 'ben' },
})) {
  test(`a photo with ${description} stays out of the grid`, () => {
    deepEqual(describeRows(buildThreadRows([buildPhoto('a'), buildPhoto('b', fields)])), ['day', 'a', 'b']);
  });
}

test('the unread divider precedes the first unread message', () => {
  const rows = buildThreadRows([buildPhoto('a'), buildPhoto('b')], { firstUnreadId: 'b' });
  deepEqual(describeRows(rows), ['day', 'a', 'unread', 'b']);
});

test('the oldest loaded day has no separator while earlier pages exist', () => {
  deepEqual(describeRows(buildThreadRows([buildText('a')], { hasEarlier: true })), ['a']);
});

test('any microphone readings encode to WAVEFORM_BAR_COUNT digits', () => {
  holds(
    fc.property(
      fc.array(fc.option(fc.integer({ min: -160, max: 10 })), { maxLength: 500, size: 'max' }),
      (readings) => {
        const waveform = encodeWaveform(readings.map(convertDecibelsToLevel));
        ok(new RegExp(`^\\d{${WAVEFORM_BAR_COUNT}}$`).test(waveform));
      },
    ),
  );
});

test('a malformed waveform digit decodes to silence', () => {
  deepEqual(decodeWaveform('9x').slice(0, 3), [1, 0, 0]);
});
