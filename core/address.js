import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { Refusal } from './refusal.js';

/**
 * Reads an email address or phone number as people type or paste it. `region` is the country (such as "GB")
 * that a number without a calling code belongs to.
 */
export function readAddress(typed, region) {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (text.includes('@')) {
    const email = text.replace(/^mailto:|^.*<|>$|\s/gi, '').toLowerCase();
    if (z.email().max(254).safeParse(email).success) return { kind: 'email', value: email };
    throw new Refusal('badEmail');
  }
  const phone = parsePhoneNumberFromString(text.replace(/^\(\+/, '+('), region ?? undefined);
  if (phone?.isPossible()) return { kind: 'phone', value: phone.number };
  if (text.startsWith('00')) return readAddress(text.replace(/^00/, '+'));
  throw new Refusal(/\d{3}/.test(text) ? 'badPhone' : 'badAddress');
}
