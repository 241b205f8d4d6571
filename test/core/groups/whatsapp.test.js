import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { readGroupList } from '@porchlight/core/groups';

const android = (...lines) => lines.map((line) => `3/2/25, 9:04\u202fAM - ${line}\n`).join('');
const ios = (...lines) => lines.map((line) => `[02.03.25, 09:04:11] ${line}\r\n`).join('');

function summary(input, fileName) {
  const { groupName, members } = readGroupList(input, fileName);
  return [groupName, ...members.map(({ name, phone }) => name ?? phone).sort()];
}

test('finds senders whatever the phone’s language', () => {
  for (const stamp of [
    '14.08.2024, 18:05 -',
    '2024. 8. 14. 오후 6:05 -',
    '2024/8/14 下午6:05 -',
    '14/08/24 18.05 -',
    '14.8.2024 klo 18.05 -',
    '2024-08-14, 6:05 p.m. -',
    '۱۴۰۳/۵/۲۴،\u200f ۱۸:۰۵ -',
    '14/08/2024 à 18 h 05 -',
    '18:05, 14/08/2024 -',
    '[6:05 PM, 8/14/2024]',
    '\u200e[14/08/2024, 18:05:59]',
  ]) {
    assert.deepEqual(
      summary(`${stamp} Ada: soup - or\nSalad: me\n${stamp} 민준: 3 - 2: won`),
      [null, 'Ada', '민준'],
      stamp,
    );
  }
});

test('replays joins, leaves, renames and number changes in three languages', () => {
  const [old, fresh] = ['+44 7700 900001', '+44 7700 900002'];
  for (const lines of [
    [
      'Ada created group "Us"',
      `You added Ben, Cy, Ida and ${old}`,
      'Ada added you',
      'Ben left',
      'Ada removed Cy',
      "Eve joined using this group's invite link",
      `${old} changed to ${fresh}`,
      'Ada changed the subject from "Us" to "Trip: Rome"',
    ],
    [
      'Ada creó el grupo "Us"',
      `Añadiste a Ben, Cy, ${old} e Ida`,
      'Ada te añadió',
      'Ben salió del grupo',
      'Ada eliminó a Cy',
      'Eve se unió usando el enlace de invitación de este grupo',
      `${old} cambió a ${fresh}`,
      'Ada cambió el asunto de "Us" a "Trip: Rome"',
    ],
    [
      'Ada hat die Gruppe „Us“ erstellt.',
      `Du hast Ben, Cy, Ida und ${old} hinzugefügt.`,
      'Ada hat dich hinzugefügt.',
      'Ben hat die Gruppe verlassen.',
      'Ada hat Cy entfernt.',
      'Eve ist der Gruppe mit dem Einladungslink beigetreten.',
      `${old} hat zu ${fresh} gewechselt.`,
      'Ada hat den Betreff von „Us“ zu „Trip: Rome“ geändert.',
    ],
  ])
    assert.deepEqual(summary(android(...lines)), ['Trip: Rome', '+447700900002', 'Ada', 'Eve', 'Ida']);
});

test('keeps a writer’s name whole in a list, and takes no typed message for a system line', () => {
  const chat = android('You added Mum and Dad and Ben', 'Mum and Dad: Ben left');
  assert.deepEqual(summary(chat), [null, 'Ben', 'Mum and Dad']);
});

test('on iOS the group sends system lines, and is no member', () => {
  const chat = ios(
    'Pikes: \u200eLes messages et les appels sont chiffrés de bout en bout.',
    '~\u202fAda: hello',
    'Ben: \u200eimage omitted',
    'Cy: \u200e~\u202fAda added Cy',
    'Dot: \u200eDot left',
    '\u202a+1\u00a0(202)\u00a0555\u20110143\u202c: hi',
  );
  assert.deepEqual(summary(chat), ['Pikes', '+12025550143', 'Ada', 'Ben', 'Cy']);
});

test('reads the chat in an archive, and not its attachments', () => {
  const archive = zipSync({
    'Plumber.vcf': Buffer.from('BEGIN:VCARD\nFN:Plumber\nEND:VCARD'),
    '_chat.txt': Buffer.from(ios('Ada: hello')),
  });
  assert.deepEqual(summary(archive, 'WhatsApp Chat - Pikes (1).zip'), ['Pikes', 'Ada']);
});
