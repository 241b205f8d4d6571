import { deepEqual, equal, throws } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readAddress } from '@porchlight/core/address';
import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  inviteLink,
  nameField,
  readInviteCode,
  spellInviteCode,
} from '@porchlight/core/family';
import { codeField } from '@porchlight/core/signIn';
import { excerpt } from '@porchlight/core/text';
import { holds } from '../support/property.js';

for (const input of [
  ' Rosa@Example.COM ',
  'mailto:rosa@example.com',
  'Rosa <rosa@example.com>',
  '\u200brosa＠example.com\r\n',
]) {
  test(`readAddress normalizes the email ${JSON.stringify(input)}`, () => {
    deepEqual(readAddress(input), { kind: 'email', value: 'rosa@example.com' });
  });
}

for (const input of [
  '07700 900123',
  '+44 (0)7700 900-123',
  '(+44) 7700.900.123',
  '0044 7700 900123',
  '\u202a+44\u00a07700\u00a0900123\u202c',
]) {
  test(`readAddress normalizes the phone number ${JSON.stringify(input)}`, () => {
    deepEqual(readAddress(input, 'GB'), { kind: 'phone', value: '+447700900123' });
  });
}

for (const [input, reason] of [
  ['rosa@', 'badEmail'],
  ['12345', 'badPhone'],
  ['Rosa', 'badAddress'],
]) {
  test(`readAddress refuses "${input}" with ${reason}`, () =>
    throws(() => readAddress(input, 'GB'), { reason }));
}

const inviteCodes = fc.string({
  unit: fc.constantFrom(...INVITE_ALPHABET),
  minLength: INVITE_LENGTH,
  maxLength: INVITE_LENGTH,
});

const INVITE_CODE_FORMATS = {
  'in lower case with its hyphen': (code) => ` ${spellInviteCode(code).toLowerCase()} `,
  'inside a pasted message': (code) => `Join us: ${inviteLink('https://porchlight.example', code)}. See you!`,
  'with letters typed for 0 and 1': (code) => code.replaceAll('0', 'O').replaceAll('1', 'l'),
};

for (const [description, formatCode] of Object.entries(INVITE_CODE_FORMATS)) {
  test(`readInviteCode accepts a code ${description}`, () => {
    holds(fc.property(inviteCodes, (code) => readInviteCode(formatCode(code)) === code));
  });
}

test('codeField ignores spaces and accepts full-width digits', () =>
  equal(codeField.parse(' １２３ 456\n'), '123456'));

test('nameField normalizes Unicode and whitespace', () => {
  equal(nameField.parse(' Toma\u0301s\u00a0 Alvarez\u200b\n'), 'Tomás Alvarez');
});

test('excerpt never splits a surrogate pair', () => {
  holds(fc.property(fc.string({ unit: 'grapheme' }), (text) => excerpt(text, 4).isWellFormed()));
});
