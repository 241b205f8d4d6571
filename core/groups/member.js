import { readAddress } from '../address.js';
import { Refusal } from '../refusal.js';
import { excerpt } from '../text.js';
import { LONGEST_NAME } from './limits.js';

const NUMBER = /^[+(]*\p{Nd}[\p{Nd} ()./-]{6,}$/u;

/** Without direction marks and odd spaces. Joiners stay, as emoji and Persian names need them. */
export const tidy = (text) =>
  text
    .replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2012]/g, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** WhatsApp puts a tilde before the name of someone who is not a contact. */
export const tidyName = (text) => tidy(text).replace(/^~ ?/, '');

function addressOrNull(text, region) {
  try {
    return readAddress(text, region);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

function readWritten(text, region) {
  // A spreadsheet that shows a number as 4.477E+11 has lost its last digits.
  if (/^[\d.,]+e\+?\d+$/i.test(text)) return null;
  // It also drops the plus from an international number.
  return addressOrNull(text, region) ?? (/^[1-9]\d{10,14}$/.test(text) ? addressOrNull(`+${text}`) : null);
}

/**
 * `{name, phone, email}`, with the first readable address of each kind. An address that would otherwise be
 * lost comes along as `unread`, for the admin to correct.
 */
export function toMember({ name, addresses = [] }, region) {
  const label = tidyName(name ?? '');
  const isAddress = NUMBER.test(label) || /^[^\s@]+@[^\s@]+\.\w+$/.test(label);
  const member = { name: (!isAddress && excerpt(label, LONGEST_NAME)) || null, phone: null, email: null };
  const unread = [];
  for (const text of [...addresses.map(tidy), isAddress && label].filter(Boolean)) {
    const address = readWritten(text, region);
    if (address) member[address.kind] ??= address.value;
    else if (/[\p{Nd}@]/u.test(text)) unread.push(text);
  }
  const lost = unread.find((text) => !member[text.includes('@') ? 'email' : 'phone']);
  return lost ? { ...member, unread: excerpt(lost) } : member;
}
