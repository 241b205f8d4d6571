import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { GROUP_MAX_BYTES, GROUP_MAX_PEOPLE, readGroupList } from '@porchlight/core/groups';
import { mutationsOf, unlessRefused } from '../../fixtures/import/mutations.js';
import { holds } from '../../support/property.js';

const rows = (input, options) =>
  readGroupList(input, '', options).members.map((member) => Object.values(member).join('|'));

const CHAT = {
  id: 7,
  name: 'Pikes',
  type: 'private_group',
  messages: [
    { actor: 'Ada', actor_id: 'user1', action: 'create_group', members: ['Ada', 'Sam', 'Cy', null] },
    { from: 'Sam', from_id: 'user2' },
    { from: 'Sam', from_id: 'user3' },
    { from: 'News', from_id: 'channel4' },
    { actor: 'Ada', actor_id: 'user1', action: 'remove_members', members: ['Cy'] },
  ],
};
const MESSENGER = JSON.stringify({
  title: 'Pikes',
  participants: [{ name: 'ZoÃ«' }, { name: 'Facebook user' }],
});
const VCARDS = [
  'BEGIN:VCARD\r\nVERSION:2.1\r\nN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Pike;Zo=C3=\r\n=AB;;;',
  'TEL;HOME:020 7946 0000\r\nTEL;CELL:07700 900001\r\nEND:VCARD',
  'BEGIN:VCARD\r\nVERSION:4.0\r\nFN:Ben Pi\r\n ke\\, Jr.\r\nitem1.EMAIL:Ben@example.org\r\nEND:VCARD',
].join('\r\n');
const TABLE =
  'Reunion list\n\nFirst name;Surname;Mobile;E-mail\nZoë;Pike;447700900001;zoe@example.org\n;;;\nBen;;4.477E+11;';

test('reads Telegram, and asks which chat of a whole account', () => {
  assert.deepEqual(rows(JSON.stringify(CHAT)), ['Ada||', 'Sam||', 'Sam||']);
  const account = JSON.stringify({ chats: { list: [{ ...CHAT, id: 6, messages: [] }, CHAT] } });
  assert.throws(() => rows(account), { reason: 'groupSeveralChats' });
  assert.equal(rows(account, { chatId: '7' }).length, 3);
});

test('reads both shapes of a Messenger export', () => {
  assert.deepEqual(rows(MESSENGER), ['Zoë||']);
  assert.deepEqual(rows(JSON.stringify({ threadName: 'Pikes', participants: ['Zoë'] })), ['Zoë||']);
});

test('reads vCards, and hands back a number that it cannot place', () => {
  assert.deepEqual(rows(VCARDS, { region: 'GB' }), [
    'Zoë Pike|+447700900001|',
    'Ben Pike, Jr.||ben@example.org',
  ]);
  assert.equal(readGroupList(VCARDS).members[0].unread, '07700 900001');
});

test('reads tables as spreadsheets save them', () => {
  for (const input of [TABLE, Buffer.from(`\ufeff${TABLE.replaceAll(';', '\t')}`, 'utf16le')]) {
    assert.deepEqual(rows(input), ['Zoë Pike|+447700900001|zoe@example.org', 'Ben|||4.477E+11']);
  }
  assert.deepEqual(rows('Country Code,Phone Number,Name\n44,7700900001,"Pike, Ada"'), [
    'Pike, Ada|+447700900001|',
  ]);
});

test('reads pasted names and numbers', () => {
  const pasted =
    '1. Ada Pike - 07700 900001\n• Ben <ben@example.org>\nPike, Cy\t+1 (202) 555-0143\nDot (07700 900002)\nNan';
  assert.deepEqual(rows(pasted, { region: 'GB' }), [
    'Ada Pike|+447700900001|',
    'Ben||ben@example.org',
    'Pike, Cy|+12025550143|',
    'Dot|+447700900002|',
    'Nan||',
  ]);
  assert.deepEqual(rows('Sam, Sam, +44 7700 900001, You'), ['Sam||', 'Sam||', '|+447700900001|']);
  for (const separator of [', ', '\n']) {
    assert.deepEqual(rows(['Ada', '+447700900001', 'Ben', '+447700900002'].join(separator)), [
      'Ada|+447700900001|',
      'Ben|+447700900002|',
    ]);
  }
});

test('refuses a file by its cause', () => {
  for (const [reason, input] of Object.entries({
    groupNobodyFound: ' \n',
    groupUnreadable: '%PDF-1.7',
    groupHtmlExport: '<!DOCTYPE html>',
    groupCutShort: MESSENGER.slice(0, 30),
    groupUnclosedQuote: 'Name,Phone\n"Ada,1\nBen,2',
    groupNotUtf8: Buffer.from(TABLE, 'latin1'),
    groupTooManyPeople: 'Ada\n'.repeat(GROUP_MAX_PEOPLE + 1),
    groupTooLarge: new Uint8Array(GROUP_MAX_BYTES + 1),
    groupNotInZip: zipSync({ 'photo.jpg': new Uint8Array(1) }),
    groupDamagedZip: Buffer.from('PK\x03\x04'),
  }))
    assert.throws(() => rows(input), { reason });
});

test('a damaged file gives a list or a refusal', () => {
  const whatsApp = Buffer.from(
    '3/2/25, 9:04 - Ada added Ben, Cy and +44 7700 900001\n3/2/25, 9:05 - Ben: hi\n',
  );
  const samples = [
    JSON.stringify(CHAT),
    MESSENGER,
    VCARDS,
    TABLE,
    whatsApp,
    zipSync({ '_chat.txt': whatsApp }, { mtime: '2020-01-01T12:00' }),
  ];
  const survives = (bytes) => {
    for (const { name, phone, email, unread } of unlessRefused(() => readGroupList(bytes))?.members ?? []) {
      assert.ok(name || phone || email || unread);
      if (phone !== null) assert.match(phone, /^\+\d+$/);
    }
  };
  holds(fc.property(fc.oneof(...samples.map((sample) => mutationsOf(Buffer.from(sample)))), survives), {
    numRuns: 1000,
  });
});

for (const text of [
  'Your name,Phone number\nZoë Pike,+447700900001',
  'Who,Phone\nZoë Pike,+447700900001',
  'Prénom;Nom;Téléphone\nZoë;Pike;+447700900001',
  '```csv\nName,Phone\nZoë Pike,+447700900001\n```',
]) {
  test(`reads one named member from ${JSON.stringify(text)}`, () => {
    assert.deepEqual(rows(text), ['Zoë Pike|+447700900001|']);
  });
}

test('reads a Messenger export that was saved with decomposed accents', () => {
  assert.deepEqual(rows(MESSENGER.normalize('NFD')), ['Zoë||']);
});
